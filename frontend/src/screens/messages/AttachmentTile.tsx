import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Schemas } from '../../shared/api/types';
import { formatFileSize } from '../../shared/format/fileSize';
import { createStyles } from '../../shared/theme';

interface AttachmentTileProps {
  /** Null after the document was deleted. */
  attachment: Schemas['AttachmentResponse'] | null;
  /** Null until the file has been uploaded. */
  documentId: string | null;
  isOwn: boolean;
}

export function AttachmentTile({ attachment, documentId, isOwn }: AttachmentTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const tileStyle = [styles.tile, isOwn ? styles.own : styles.received];
  const textColor = isOwn ? 'onPrimary' : 'text';

  if (!attachment) {
    return (
      <View style={tileStyle}>
        <Icon name="file-remove-outline" color={textColor} />
        <Text variant="label" color={textColor} style={styles.text}>
          {t('messages.attachment.removed')}
        </Text>
      </View>
    );
  }

  const isPdf = attachment.mimeType === 'application/pdf';
  return (
    <Touchable
      aria-label={t('messages.attachment.open', { title: attachment.title })}
      disabled={documentId === null}
      onPress={() => documentId && navigation.navigate('Document', { documentId })}
      style={tileStyle}
    >
      <Icon name={isPdf ? 'file-pdf-box' : 'image'} color={isOwn ? 'onPrimary' : 'primary'} />
      <View style={styles.text}>
        <Text variant="labelStrong" color={textColor} numberOfLines={2}>
          {attachment.title}
        </Text>
        <Text variant="caption" color={isOwn ? 'onPrimary' : 'textMuted'}>
          {t(`messages.attachment.${isPdf ? 'pdf' : 'image'}`)} ·{' '}
          {formatFileSize(attachment.sizeBytes)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  own: { backgroundColor: colors.primaryInset },
  received: { backgroundColor: colors.surfaceMuted },
  text: { flexShrink: 1 },
}));
