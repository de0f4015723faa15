import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayLabel, formatTime } from '../../shared/format/dateTime';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { isReadByRecipient, type Message } from '../../shared/offline/threadCache';
import { createStyles, useTheme } from '../../shared/theme';
import { AttachmentTile } from './AttachmentTile';
import { MessageBubble } from './MessageBubble';
import type { ThreadRow } from './threadRows';
import { UnsentMessageView } from './UnsentMessageView';

interface MessageRowProps {
  row: ThreadRow;
  patientId: string;
  /** A patient's message does not carry its sender's name. */
  patientName: string | undefined;
  onShowReceipts: (messageId: string) => void;
}

export function MessageRow({ row, patientId, patientName, onShowReceipts }: MessageRowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, row.type === 'received' ? styles.received : styles.own]}>
      {row.dateKey && <DaySeparator dateKey={row.dateKey} />}
      {row.type === 'unsent' && <UnsentMessageView key={row.key} item={row.item} />}
      {row.type === 'received' && (
        <ReceivedMessage message={row.message} senderName={row.message.senderName ?? patientName} />
      )}
      {row.type === 'own' && (
        <OwnMessage
          message={row.message}
          isRead={isReadByRecipient(row.message, patientId)}
          onShowReceipts={() => onShowReceipts(row.message.id)}
        />
      )}
    </View>
  );
}

function DaySeparator({ dateKey }: { dateKey: string }) {
  const styles = useStyles();
  const label = useTimeDependentText(() => formatDayLabel(dateKey));
  return (
    <View style={styles.daySeparator}>
      <Text role="heading" variant="captionStrong" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

function ReceivedMessage({ message, senderName }: { message: Message; senderName?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const role = t(`common.roles.${message.senderRole}`);
  return (
    <>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {senderName ? (
          <>
            <Text variant="captionStrong">{senderName}</Text> · {role}
          </>
        ) : (
          role
        )}
      </Text>
      <StoredMessageBubble message={message} isOwn={false} />
      <View style={styles.caption}>
        <MessageTime message={message} />
      </View>
    </>
  );
}

interface OwnMessageProps {
  message: Message;
  isRead: boolean;
  onShowReceipts: () => void;
}

function OwnMessage({ message, isRead, onShowReceipts }: OwnMessageProps) {
  const { t } = useTranslation();
  const { sizes, typography } = useTheme();
  const styles = useStyles();
  const time = formatTime(message.sentAt);
  return (
    <>
      <StoredMessageBubble message={message} isOwn />
      <Touchable
        aria-label={t(`messages.receipts.${isRead ? 'readLabel' : 'sentLabel'}`, { time })}
        hitSlop={(sizes.touchTarget - typography.caption.lineHeight) / 2}
        onPress={onShowReceipts}
        style={[styles.caption, styles.receipt]}
      >
        <MessageTime message={message} />
        <Icon
          name={isRead ? 'check-all' : 'check'}
          size="xs"
          color={isRead ? 'primary' : 'textMuted'}
        />
      </Touchable>
    </>
  );
}

function StoredMessageBubble({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { body, attachment, attachmentId } = message;
  // An empty body means that the message had an attachment, even if that was deleted since.
  const hadAttachment = attachmentId !== null || body === '';
  return (
    <MessageBubble body={body} isOwn={isOwn}>
      {hadAttachment && (
        <AttachmentTile attachment={attachment} documentId={attachmentId} isOwn={isOwn} />
      )}
    </MessageBubble>
  );
}

function MessageTime({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatTime(message.sentAt);
  return (
    <Text variant="caption" color="textMuted" style={styles.time}>
      {message.senderRole === 'patient' ? time : `${time} · ${t('messages.notMonitored')}`}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { gap: spacing.xs, paddingTop: spacing.md },
  own: { alignItems: 'flex-end' },
  received: { alignItems: 'flex-start' },
  daySeparator: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  receipt: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexShrink: 1 },
}));
