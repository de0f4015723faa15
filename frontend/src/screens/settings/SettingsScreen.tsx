import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAdapters } from '../../shared/adapters';
import { useCurrentUser } from '../../shared/hooks/currentUser';
import { useOpenPage } from '../../shared/hooks/useOpenPage';
import { useSession } from '../../shared/stores/session';
import { LockToggle } from '../lock/LockToggle';
import { AccountSummary } from './AccountSummary';
import { SettingsSection } from './SettingsSection';
import { SignOutButton } from './SignOutButton';

/** A tab for staff and a stack screen for patients. Only its first cards need the server. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPage = useOpenPage();
  const { device } = useAdapters();
  const isPatient = useSession().role === 'patient';
  const userQuery = useCurrentUser();
  const isDeletionPending = Boolean(userQuery.data?.patient?.deletionRequestedAt);

  return (
    <Screen
      header={<ScreenHeader variant={isPatient ? 'back' : 'large'} title={t('settings.title')} />}
      onRefresh={userQuery.refetch}
    >
      <QueryBoundary query={userQuery}>{(user) => <AccountSummary user={user} />}</QueryBoundary>
      <SettingsSection title={t('settings.sections.security')}>
        <LockToggle />
        <ListRow
          icon="cellphone-link"
          title={t('settings.devices.title')}
          subtitle={t('settings.devices.subtitle')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="bell-outline"
          title={t('settings.notifications.title')}
          subtitle={t('settings.notifications.subtitle')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </SettingsSection>
      {isPatient && (
        <SettingsSection title={t('settings.sections.data')}>
          <ListRow
            icon="history"
            title={t('privacy.history.title')}
            subtitle={t('privacy.history.subtitle')}
            onPress={() => navigation.navigate('AccessHistory')}
          />
          <ListRow
            icon="tray-arrow-down"
            title={t('privacy.export.title')}
            subtitle={t('privacy.export.subtitle')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('privacy.deletion.title')}
            subtitle={t(`privacy.deletion.${isDeletionPending ? 'pendingSubtitle' : 'subtitle'}`)}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      )}
      <SettingsSection title={t('settings.sections.help')}>
        <ListRow icon="lifebuoy" title={t('settings.help')} onPress={() => openPage('/help')} />
        <ListRow
          icon="file-document-outline"
          title={t('settings.terms')}
          onPress={() => openPage('/terms')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.privacyNotice')}
          onPress={() => openPage('/privacy')}
        />
      </SettingsSection>
      <SignOutButton variant="secondary" />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
