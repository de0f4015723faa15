import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useAdapters, type CameraHandle, type PickedFile } from '../../shared/adapters';
import { createStyles } from '../../shared/theme';

interface CameraSheetProps {
  onAccept: (photo: PickedFile) => void;
  onClose: () => void;
}

export function CameraSheet({ onAccept, onClose }: CameraSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, files } = useAdapters();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const capture = useMutation({ mutationFn: async () => cameraRef.current?.capturePhoto() });
  const photo = capture.data;

  function discardPhoto() {
    if (photo) void files.deletePickedFile(photo);
    capture.reset();
  }

  function closeSheet() {
    discardPhoto();
    onClose();
  }

  const footer = photo ? (
    <Row>
      <Button
        variant="secondary"
        label={t('documents.camera.retake')}
        onPress={discardPhoto}
        style={styles.action}
      />
      <Button
        label={t('documents.camera.use')}
        onPress={() => onAccept(photo)}
        style={styles.action}
      />
    </Row>
  ) : (
    <Button
      icon="camera-outline"
      label={t('documents.camera.capture')}
      disabled={status !== 'ready'}
      busy={capture.isPending}
      onPress={() => capture.mutate()}
    />
  );

  return (
    <BottomSheet
      visible
      scrollable={false}
      busy={capture.isPending}
      title={t('documents.source.camera')}
      subtitle={t(photo ? 'documents.camera.reviewHint' : 'documents.camera.hint')}
      footer={footer}
      onClose={closeSheet}
    >
      {(status === 'unavailable' || capture.isError) && (
        <Banner tone="danger" message={t('documents.camera.unavailable')} />
      )}
      <View style={styles.viewfinder}>
        {/* The camera stays mounted under the photo, so that Retake is immediate. */}
        <camera.CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onReady={handleReady}
          onError={() => setStatus('unavailable')}
        />
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={t('documents.camera.preview')}
            style={styles.photo}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  action: { flex: 1 },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  photo: { flex: 1, backgroundColor: colors.viewfinder },
}));
