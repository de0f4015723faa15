import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { showToast } from '../../components/Toast';
import type { Schemas } from '../../shared/api/types';
import { formatDateTime } from '../../shared/format/dateTime';
import { useDevicesQuery, useSignOutDeviceMutation } from '../../shared/hooks/settings';
import { i18n } from '../../shared/i18n';
import { createStyles } from '../../shared/theme';

type Device = Schemas['DeviceResponse'];

function getDeviceName(device: Device): string {
  return device.deviceName || i18n.t('settings.devices.unnamed');
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  const [selectedDevice, setSelectedDevice] = useState<Device>();

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader variant="back" title={t('settings.devices.title')} />}
    >
      <QueryBoundary query={query}>
        {(devices) => (
          <CardList
            items={devices}
            keyExtractor={(device) => device.sessionId}
            renderItem={(device) => (
              <DeviceRow device={device} onSignOut={() => setSelectedDevice(device)} />
            )}
            onRefresh={query.refetch}
            header={<Banner icon="shield-check-outline" message={t('settings.devices.intro')} />}
          />
        )}
      </QueryBoundary>
      {selectedDevice && (
        <SignOutDeviceDialog device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
      )}
    </Screen>
  );
}

/** The current device signs out from Settings, which also wipes it. */
function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getDeviceName(device);
  const time = formatDateTime(device.signedInAt);
  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={t('settings.devices.signedIn', { time })}
      accessory={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            variant="secondary"
            label={t('settings.devices.signOutLabel', { name, time })}
            onPress={onSignOut}
          />
        )
      }
    >
      {device.isCurrent && (
        <Row style={styles.status}>
          <StatusBadge tone="success" label={t('settings.devices.current')} />
        </Row>
      )}
    </ListRow>
  );
}

function SignOutDeviceDialog({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const signOutDevice = useSignOutDeviceMutation();

  function handleSuccess() {
    showToast(t('settings.devices.signedOut'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      title={t('settings.devices.confirmTitle', { name: getDeviceName(device) })}
      message={t('settings.devices.confirmMessage')}
      confirmLabel={t('settings.signOut.action')}
      mutation={signOutDevice}
      onConfirm={() => signOutDevice.mutate(device.sessionId, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ status: { paddingTop: spacing.xs } }));
