import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { getErrorMessage } from '../../shared/api/errors';
import { useResolveThreadMutation, useThreadStatusQuery } from '../../shared/hooks/messages';

interface ResolveButtonProps {
  patientId: string;
  /** A message that arrives after this one still needs a reply. */
  lastSentAt: string;
}

export function ResolveButton({ patientId, lastSentAt }: ResolveButtonProps) {
  const { t } = useTranslation();
  const { data: status } = useThreadStatusQuery(patientId);
  const resolveMutation = useResolveThreadMutation(patientId);
  if (!status?.needsReply) return null;

  function resolveThread() {
    resolveMutation.mutate(lastSentAt, {
      onSuccess: () => showToast(t('messages.staffThread.resolved')),
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return (
    <Row justify="space-between">
      <Text variant="label" color="textMuted" style={styles.status}>
        {t('messages.staffThread.awaitingReply')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('messages.staffThread.noReplyNeeded')}
        busy={resolveMutation.isPending}
        requiresConnection
        onPress={resolveThread}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
