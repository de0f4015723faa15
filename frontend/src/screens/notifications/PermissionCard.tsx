import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { useNotificationPermission } from '../../shared/hooks/notifications';
import { useOpenSystemSettings } from '../../shared/hooks/useOpenSystemSettings';

const MESSAGE_KEYS = {
  granted: 'notifications.prompt.message',
  undetermined: 'notifications.permission.offMessage',
  denied: 'notifications.permission.offMessage',
  blocked: 'notifications.permission.blockedMessage',
} as const;

export function PermissionCard() {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined) return null;
  const isGranted = permission === 'granted';

  const action =
    permission === 'blocked'
      ? { label: t('notifications.permission.openSettings'), onPress: openSystemSettings }
      : { label: t('notifications.permission.request'), onPress: () => requestPermission() };

  return (
    <Card>
      <CardHeading
        icon={isGranted ? 'bell-check-outline' : 'bell-off-outline'}
        tone={isGranted ? 'success' : 'warning'}
        title={t(`notifications.permission.${isGranted ? 'onTitle' : 'offTitle'}`)}
        subtitle={t(MESSAGE_KEYS[permission])}
      />
      {!isGranted && <Button {...action} />}
    </Card>
  );
}
