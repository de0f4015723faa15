import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../shared/format/fileSize';
import type { DocumentDraft } from '../../shared/offline/uploadOutbox';
import { createStyles } from '../../shared/theme';

interface AttachmentPreviewProps {
  attachment: DocumentDraft;
  onRemove: () => void;
}

/** The file that the composer will send with the message. */
export function AttachmentPreview({ attachment, onRemove }: AttachmentPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, category, file } = attachment;
  return (
    <Row gap="md" style={styles.preview}>
      <IconTile icon={file.mimeType.startsWith('image/') ? 'image' : 'file-pdf-box'} />
      <Stack fill gap="xxs">
        <Text variant="labelStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`documents.categories.${category}`)} · {formatFileSize(file.sizeBytes)}
        </Text>
      </Stack>
      <IconButton
        icon="close"
        variant="plain"
        label={t('documents.attachment.remove')}
        onPress={onRemove}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
