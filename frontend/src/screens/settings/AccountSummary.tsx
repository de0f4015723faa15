import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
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
      <Card {...editProps}>
        <Row gap="md">
          <Avatar name={user.fullName} />
          <Stack fill gap="xs">
            <Text variant="bodyStrong">{user.fullName}</Text>
            <Text variant="label" color="textMuted">
              {user.email}
            </Text>
            {!patient && <StatusBadge tone="primary" label={t(`common.roles.${user.role}`)} />}
          </Stack>
          {patient && <Icon name="chevron-right" color="textMuted" />}
        </Row>
      </Card>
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
