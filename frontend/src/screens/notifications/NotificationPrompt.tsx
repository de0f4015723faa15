import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Row } from '../../components/Stack';
import { useNotificationPermission, usePromptDismissal } from '../../shared/hooks/notifications';
import { useSession } from '../../shared/stores/session';

/** Explains notifications before the system asks. It appears until the user has answered once. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const isPatient = useSession().role === 'patient';
  const { permission, requestPermission } = useNotificationPermission();
  const { isDismissed, dismissPrompt } = usePromptDismissal();

  // Android reports `denied`, not `undetermined`, while an app that has not asked is switched off.
  const canRequest = permission === 'undetermined' || permission === 'denied';
  if (!canRequest || isDismissed !== false) return null;

  return (
    <Card>
      <CardHeading
        icon="bell-ring-outline"
        title={t(`notifications.prompt.${isPatient ? 'patientTitle' : 'staffTitle'}`)}
        subtitle={t('notifications.prompt.message')}
      />
      <Row wrap justify="flex-end">
        <Button
          variant="text"
          size="small"
          label={t('notifications.prompt.dismiss')}
          onPress={() => dismissPrompt()}
        />
        <Button
          size="small"
          label={t('notifications.turnOn')}
          onPress={() => requestPermission(undefined, { onSuccess: () => dismissPrompt() })}
        />
      </Row>
    </Card>
  );
}
