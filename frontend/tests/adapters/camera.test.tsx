import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../adapters/camera';
import type { CameraHandle } from '../../src/shared/adapters';
import { writeCacheFile } from './support/fileSystem';

test('capturePhoto describes the JPEG that the camera wrote', async () => {
  const { uri } = writeCacheFile('Camera/capture.jpg', '12345');
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri, width: 3, height: 4, format: 'jpg' });
  const ref = createRef<CameraHandle>();
  render(<camera.CameraView ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current?.capturePhoto()).toEqual({
    uri,
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 5,
  });
});
