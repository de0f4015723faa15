import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useMaxFontScale } from '../../components/FontScaleLimit';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAdapters } from '../../shared/adapters';
import { useAttachmentDraft } from '../../shared/hooks/attachmentDraft';
import { useMessageDraft } from '../../shared/hooks/messageDraft';
import { enqueueMessage } from '../../shared/hooks/messages';
import { createStyles, useTheme } from '../../shared/theme';
import { AddDocumentFlow } from '../documents/AddDocumentFlow';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_BODY_LENGTH = 4_000;
const COUNTER_THRESHOLD = 3_500;
const MAX_VISIBLE_LINES = 5;

/** Owns the draft, so that a keystroke renders nothing but this component. */
export function Composer({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const styles = useStyles();
  const [draft, setDraft] = useMessageDraft(patientId);
  const { files } = useAdapters();
  const [attachment, setAttachment] = useAttachmentDraft(patientId);
  const [isAttaching, setIsAttaching] = useState(false);
  const body = draft.trim();
  // The input has no maxLength, which would cut pasted text without notice.
  const isTooLong = body.length > MAX_BODY_LENGTH;
  useAnnouncement(isTooLong ? t('messages.composer.tooLong') : undefined);

  function sendMessage() {
    void impactAsync(ImpactFeedbackStyle.Light);
    enqueueMessage({ patientId, body }, attachment).catch(() =>
      showToast(t('messages.composer.notSaved'), 'error'),
    );
    setDraft('');
    setAttachment(null);
  }

  function removeAttachment() {
    if (attachment) void files.deleteQueuedFile(attachment.file);
    setAttachment(null);
  }

  return (
    <Stack gap="xs">
      {body.length >= COUNTER_THRESHOLD && (
        <Row justify="flex-end">
          {isTooLong && (
            <Text role="alert" variant="captionStrong" color="danger" style={styles.warning}>
              {t('messages.composer.tooLong')}
            </Text>
          )}
          <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
            {t('common.fields.counter', { length: body.length, maxLength: MAX_BODY_LENGTH })}
          </Text>
        </Row>
      )}
      {attachment && <AttachmentPreview attachment={attachment} onRemove={removeAttachment} />}
      {isAttaching && (
        <AddDocumentFlow
          patientId={patientId}
          title={t('documents.attachment.add')}
          submitLabel={t('documents.form.attach')}
          onSubmit={setAttachment}
          onClose={() => setIsAttaching(false)}
        />
      )}
      <Row align="flex-end">
        <IconButton
          icon="paperclip"
          label={t('documents.attachment.add')}
          disabled={attachment !== null}
          onPress={() => setIsAttaching(true)}
        />
        <TextInput
          multiline
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.label')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScale}
          autoComplete="off"
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.composer.send')}
          disabled={(body === '' && !attachment) || isTooLong}
          onPress={sendMessage}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => {
  const verticalPadding = (sizes.touchTarget - typography.body.lineHeight) / 2;
  return {
    warning: { flex: 1 },
    input: {
      ...typography.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINES + verticalPadding * 2,
      paddingHorizontal: spacing.lg,
      // iOS ignores paddingVertical on a multiline input.
      paddingTop: verticalPadding,
      paddingBottom: verticalPadding,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.background,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
