import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusBadge } from '../../components/StatusBadge';
import type { Schemas } from '../../shared/api/types';
import { SettingsSection } from './SettingsSection';

const CARE_TEAM_ROLES = ['doctor', 'coordinator'] as const;

/** Who is signed in and, for a patient, their care team. */
export function AccountSummary({ user }: { user: Schemas['CurrentUserResponse'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patient } = user;
  const editProps = patient && {
    'aria-label': t('settings.profile.editLabel', { name: user.fullName }),
    onPress: () => navigation.navigate('Profile'),
  };

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.fullName} />}
          title={user.fullName}
          subtitle={user.email}
          {...editProps}
        >
          {!patient && <StatusBadge tone="primary" label={t(`common.roles.${user.role}`)} />}
        </ListRow>
      </RowGroup>
      {patient && (
        <SettingsSection title={t('settings.sections.careTeam')}>
          {CARE_TEAM_ROLES.map((role) => {
            const name = patient[role]?.fullName;
            return (
              <ListRow
                key={role}
                icon={name ? undefined : 'account-clock-outline'}
                leading={name && <Avatar name={name} tone="neutral" />}
                title={name ?? t('settings.careTeam.pendingTitle')}
                subtitle={t(`settings.careTeam.${role}`)}
              />
            );
          })}
        </SettingsSection>
      )}
    </>
  );
}
