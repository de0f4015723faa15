import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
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
      <Row gap="md" align="flex-start">
        <IconTile icon="bell-ring-outline" />
        <Stack fill gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {t(isPatient ? 'notifications.prompt.patientTitle' : 'notifications.prompt.staffTitle')}
          </Text>
          <Text variant="label" color="textMuted">
            {t('notifications.prompt.message')}
          </Text>
        </Stack>
      </Row>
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
