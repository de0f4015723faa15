import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { getErrorCodeMessage } from '../../shared/api/errors';
import { useDeleteDocumentMutation, type PatientDocument } from '../../shared/hooks/documents';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { messageOutbox } from '../../shared/offline/messageOutbox';
import type { OutboxItem } from '../../shared/offline/outbox';
import { uploadOutbox, type UnsentUpload } from '../../shared/offline/uploadOutbox';
import { createStyles } from '../../shared/theme';
import { Thumbnail } from './Thumbnail';

/** Refusals of the file itself, which a retry cannot change. */
const FILE_ERROR_CODES = ['file_empty', 'file_too_large', 'unsupported_file_type'];

/** An upload that is still in this phone's queue. */
export function UploadRow({ upload }: { upload: OutboxItem<UnsentUpload> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, status, errorCode, payload } = upload;
  const { title } = payload;
  // An attachment is removed together with its message, in the thread.
  const isAttachment = messageOutbox.useItems().some((message) => message.id === id);
  const hasFailed = status === 'retrying' || status === 'refused';
  const canRetry = hasFailed && !FILE_ERROR_CODES.includes(errorCode ?? '');

  return (
    <ListRow
      leading={<Thumbnail mimeType={payload.file.mimeType} />}
      title={title}
      subtitle={isAttachment ? t('documents.upload.attachment') : undefined}
      accessory={
        !isAttachment && <RemoveButton title={title} onConfirm={() => uploadOutbox.discard(id)} />
      }
    >
      <UploadStatus upload={upload} />
      {canRetry && (
        <Button
          size="small"
          variant="secondary"
          icon="refresh"
          label={t('documents.upload.retry')}
          aria-label={t('documents.upload.retryLabel', { title })}
          onPress={() => void uploadOutbox.retry(id)}
          style={styles.retry}
        />
      )}
    </ListRow>
  );
}

function UploadStatus({ upload }: { upload: OutboxItem<UnsentUpload> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const percent = Math.round(upload.progress * 100);

  if (upload.status === 'refused') {
    const reason = getErrorCodeMessage(upload.errorCode ?? 'unknown');
    return (
      <Text role="alert" variant="label" color="danger">
        {t('documents.upload.refused', { reason })}
      </Text>
    );
  }
  const isWaitingOffline = !isOnline && upload.status !== 'sending';
  return (
    <>
      <Text variant="label" color="textMuted">
        {t(`documents.upload.${isWaitingOffline ? 'offline' : upload.status}`, { percent })}
      </Text>
      {upload.status === 'sending' && (
        <ProgressBar
          percent={percent}
          label={t('documents.upload.progress', { title: upload.payload.title })}
        />
      )}
    </>
  );
}

/** A row that the server holds without its file, and that this phone cannot resume. */
export function UnfinishedDocumentRow({ document }: { document: PatientDocument }) {
  const { t } = useTranslation();
  const deletion = useDeleteDocumentMutation(document);
  const status = document.status === 'failed' ? 'unfinished' : 'pending';
  return (
    <ListRow
      leading={<Thumbnail mimeType={document.mimeType} />}
      title={document.title}
      subtitle={t(`documents.upload.${status}`)}
      accessory={
        <RemoveButton
          title={document.title}
          busy={deletion.isPending || deletion.isSuccess}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
        />
      }
    />
  );
}

interface RemoveButtonProps {
  title: string;
  busy?: boolean;
  error?: unknown;
  /** Removes the row, and with it this button and its dialog. */
  onConfirm: () => unknown;
}

function RemoveButton({ title, ...dialogProps }: RemoveButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="close"
        label={t('documents.upload.removeLabel', { title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialogProps}
        destructive
        visible={isConfirming}
        title={t('documents.upload.removeTitle')}
        message={t('documents.upload.removeMessage')}
        confirmLabel={t('documents.upload.remove')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
