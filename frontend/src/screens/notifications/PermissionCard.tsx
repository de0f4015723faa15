import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../shared/adapters';
import { useNotificationPermission } from '../../shared/hooks/notifications';

const MESSAGE_KEYS = {
  granted: 'notifications.prompt.message',
  undetermined: 'notifications.permission.offMessage',
  denied: 'notifications.permission.offMessage',
  blocked: 'notifications.permission.blockedMessage',
} as const;

export function PermissionCard() {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined) return null;
  const isGranted = permission === 'granted';

  function openSystemSettings() {
    system
      .openSettings()
      .catch(() => showToast(t('notifications.permission.settingsUnavailable'), 'error'));
  }

  const action =
    permission === 'blocked'
      ? { label: t('notifications.permission.openSettings'), onPress: openSystemSettings }
      : { label: t('notifications.permission.request'), onPress: () => requestPermission() };

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile
          icon={isGranted ? 'bell-check-outline' : 'bell-off-outline'}
          tone={isGranted ? 'success' : 'warning'}
        />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">
            {t(
              isGranted ? 'notifications.permission.onTitle' : 'notifications.permission.offTitle',
            )}
          </Text>
          <Text variant="label" color="textMuted">
            {t(MESSAGE_KEYS[permission])}
          </Text>
        </Stack>
      </Row>
      {!isGranted && <Button {...action} />}
    </Card>
  );
}
