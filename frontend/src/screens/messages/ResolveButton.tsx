import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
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
    <Button
      variant="text"
      icon="check"
      label={t('messages.staffThread.noReplyNeeded')}
      busy={resolveMutation.isPending}
      requiresConnection
      onPress={resolveThread}
    />
  );
}
