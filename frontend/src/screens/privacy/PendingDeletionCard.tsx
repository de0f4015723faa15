import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { formatDate } from '../../shared/format/dateTime';
import { useCancelDeletionMutation } from '../../shared/hooks/privacy';

export function PendingDeletionCard({ purgeAt }: { purgeAt: string }) {
  const { t } = useTranslation();
  const cancelDeletion = useCancelDeletionMutation();

  return (
    <Card>
      <StatusBadge tone="warning" icon="clock-outline" label={t('privacy.deletion.requested')} />
      <Text role="heading" variant="heading">
        {t('privacy.deletion.pendingTitle', { date: formatDate(purgeAt, 'long') })}
      </Text>
      <Text color="textMuted">{t('privacy.deletion.pendingMessage')}</Text>
      <ErrorBanner error={cancelDeletion.error} />
      <Button
        label={t('privacy.deletion.keep')}
        busy={cancelDeletion.isPending}
        requiresConnection
        onPress={() => cancelDeletion.mutate()}
      />
    </Card>
  );
}
