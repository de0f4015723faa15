import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getErrorCodeMessage } from '../../shared/api/errors';
import { useMessageDelivery } from '../../shared/hooks/messages';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import type { UnsentMessage } from '../../shared/offline/messageOutbox';
import type { OutboxItem } from '../../shared/offline/outbox';
import { createStyles } from '../../shared/theme';
import { AttachmentTile } from './AttachmentTile';
import { MessageBubble } from './MessageBubble';

export function UnsentMessageView({ item }: { item: OutboxItem<UnsentMessage> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { body, attachment } = item.payload;
  const delivery = useMessageDelivery(item);
  const { status, uploadProgress } = delivery;
  const isSending = status === 'sending' || (status === 'pending' && isOnline);

  return (
    <>
      <MessageBubble body={body} isOwn>
        {attachment && (
          <AttachmentTile attachment={attachment} documentId={attachment.documentId} isOwn />
        )}
      </MessageBubble>
      {isSending ? (
        <Row gap="xs" style={styles.caption}>
          <Text variant="caption" color="textMuted">
            {uploadProgress === null
              ? t('messages.unsent.sending')
              : t('documents.upload.sending', { percent: Math.round(uploadProgress * 100) })}
          </Text>
          <Icon name="clock-outline" size="xs" color="textMuted" />
        </Row>
      ) : (
        <FailureActions delivery={delivery} />
      )}
    </>
  );
}

function FailureActions({ delivery }: { delivery: ReturnType<typeof useMessageDelivery> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {delivery.status === 'refused' && delivery.errorCode && (
        <Text role="alert" variant="caption" color="danger" align="right" style={styles.caption}>
          {getErrorCodeMessage(delivery.errorCode)}
        </Text>
      )}
      <Row wrap gap="md" justify="flex-end" style={styles.actions}>
        <Touchable
          aria-label={t('messages.unsent.discard')}
          onPress={() => setIsConfirming(true)}
          style={[styles.caption, styles.action]}
        >
          <Text variant="captionStrong" color="textMuted">
            {t('common.actions.delete')}
          </Text>
        </Touchable>
        <Touchable onPress={() => void delivery.retry()} style={[styles.caption, styles.action]}>
          <Icon name="refresh" size="xs" color="danger" />
          <Text variant="captionStrong" color="danger">
            {t('messages.unsent.failed')}
          </Text>
        </Touchable>
      </Row>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('messages.unsent.discardTitle')}
        message={t('messages.unsent.discardMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => void delivery.discard()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  caption: { paddingHorizontal: spacing.xs },
  // The actions are full touch targets, and their text lines up with the other captions.
  actions: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
