import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { Schemas } from '../../shared/api/types';
import { formatCompactRelativeTime } from '../../shared/format/dateTime';
import { getFirstName } from '../../shared/format/names';
import { useTimeDependentText } from '../../shared/hooks/useTimeDependentText';
import { i18n } from '../../shared/i18n';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';

function formatPreview(message: Schemas['MessagePreview'] | null, userId: string): string {
  if (!message) return i18n.t('inbox.row.noMessages');
  const attachmentText = message.attachmentTitle
    ? i18n.t('inbox.row.attachment', { title: message.attachmentTitle })
    : i18n.t('inbox.row.removedAttachment');
  const text = message.text.replace(/\s+/g, ' ') || attachmentText;
  if (message.senderId === userId) return i18n.t('inbox.row.fromYou', { text });
  if (message.senderName === null) return text;
  return i18n.t('inbox.row.fromColleague', { name: getFirstName(message.senderName), text });
}

export function InboxRow({ row }: { row: Schemas['InboxRow'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { patientId, fullName, unreadCount, needsReply, lastMessage } = row;

  const isUnread = unreadCount > 0;
  const isDischarged = row.status === 'discharged';
  const preview = formatPreview(lastMessage, userId);
  const time = useTimeDependentText(() =>
    lastMessage ? formatCompactRelativeTime(lastMessage.sentAt) : '',
  );
  const labelParts = [
    fullName,
    isDischarged && t('inbox.row.discharged'),
    isUnread && t('inbox.row.unread', { count: unreadCount }),
    needsReply && t('inbox.row.needsReply'),
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { patientId })}
      style={styles.row}
    >
      {!isLargeText && <Avatar name={fullName} tone={isDischarged ? 'neutral' : 'primary'} />}
      <Stack fill gap="xxs">
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {fullName}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
            style={styles.time}
          >
            {time}
          </Text>
        </Row>
        <Row>
          <Text
            variant="label"
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
          {!isUnread && needsReply && (
            <StatusBadge tone="warning" label={t('inbox.row.needsReply')} />
          )}
          {!isUnread && !needsReply && isDischarged && (
            <StatusBadge tone="neutral" label={t('inbox.row.discharged')} />
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1, minWidth: 0 },
  // Centres the time on the first line of the name.
  time: { lineHeight: typography.bodyStrong.lineHeight },
}));
