import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import type { CameraAdapter, CameraViewProps } from '../src/shared/adapters';
import { toPermissionState } from './permissions';
import { describePickedFile } from './temporaryFiles';

// Keeps printed text legible and a full-resolution photo well under the upload limit.
const JPEG_QUALITY = 0.85;

function CameraView({ ref, style, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!photo) throw new Error('capturePhoto was called while the camera is not mounted');
      return describePickedFile(photo.uri, 'photo.jpg', 'image/jpeg');
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  CameraView,
};
