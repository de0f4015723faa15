import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { usePatientQuery } from '../../shared/hooks/patient';
import type { StaffRole } from '../../shared/hooks/patients';
import { useRouteParams } from '../../shared/navigation';
import { useSession } from '../../shared/stores/session';
import { HandoverSheet } from './HandoverSheet';
import { PatientIdentity } from './PatientIdentity';
import { StatusButton } from './StatusButton';

const STAFF_ROLES = ['doctor', 'coordinator'] as const;

const STATUS_ICONS = {
  registering: { icon: 'account-clock-outline', tone: 'primary' },
  active: { icon: 'account-check-outline', tone: 'success' },
  discharged: { icon: 'account-arrow-right-outline', tone: 'neutral' },
} as const;

export function CareTeamScreen() {
  const { t } = useTranslation();
  const { patientId } = useRouteParams<'CareTeam'>();
  const isCoordinator = useSession().role === 'coordinator';
  const query = usePatientQuery(patientId);
  const [handoverRole, setHandoverRole] = useState<StaffRole>();

  return (
    <Screen
      header={<ScreenHeader variant="back" title={t('patients.careTeam.title')} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(patient) => (
          <>
            <PatientIdentity patientId={patientId} />
            <SectionHeading size="small" title={t('patients.careTeam.members')} />
            <RowGroup>
              {STAFF_ROLES.map((role) => (
                <MemberRow
                  key={role}
                  role={role}
                  member={patient[role]}
                  onChange={isCoordinator ? () => setHandoverRole(role) : undefined}
                />
              ))}
            </RowGroup>
            <SectionHeading size="small" title={t('patients.careTeam.status')} />
            <RowGroup>
              <ListRow
                {...STATUS_ICONS[patient.status]}
                title={t(`patients.careTeam.statuses.${patient.status}`)}
                subtitle={t(`patients.careTeam.statusDescriptions.${patient.status}`)}
              />
            </RowGroup>
            {isCoordinator ? (
              <StatusButton patient={patient} />
            ) : (
              <Text variant="label" color="textMuted" align="center">
                {t('patients.careTeam.coordinatorOnly')}
              </Text>
            )}
          </>
        )}
      </QueryBoundary>
      {/* Outside the boundary, because handing over one's own role turns the query into a 403. */}
      {handoverRole && (
        <HandoverSheet
          patientId={patientId}
          role={handoverRole}
          currentMemberId={query.data?.[handoverRole]?.id}
          onClose={() => setHandoverRole(undefined)}
        />
      )}
    </Screen>
  );
}

interface MemberRowProps {
  role: StaffRole;
  member: Schemas['StaffMemberResponse'] | null;
  onChange: (() => void) | undefined;
}

function MemberRow({ role, member, onChange }: MemberRowProps) {
  const { t } = useTranslation();
  const isCurrentUser = useSession().userId === member?.id;
  const roleName = t(`common.roles.${role}`);
  return (
    <ListRow
      leading={<Avatar name={member?.fullName ?? ''} />}
      title={member?.fullName ?? t('patients.careTeam.unassigned')}
      subtitle={isCurrentUser ? t('patients.careTeam.roleOfYou', { role: roleName }) : roleName}
      trailing={
        onChange && (
          <Button
            variant="secondary"
            size="small"
            label={t('patients.careTeam.change')}
            aria-label={t(`patients.careTeam.changeLabel.${role}`)}
            onPress={onChange}
          />
        )
      }
    />
  );
}
