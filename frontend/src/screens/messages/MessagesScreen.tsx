import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import type { Schemas } from '../../shared/api/types';
import { getFirstName } from '../../shared/format/names';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { usePatientQuery } from '../../shared/hooks/patient';
import { i18n } from '../../shared/i18n';
import { useSession } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { Conversation } from './Conversation';

type CareTeam = Pick<Schemas['PatientResponse'], 'doctor' | 'coordinator'>;

function formatCareTeam({ doctor, coordinator }: CareTeam): string {
  if (doctor && coordinator) {
    return i18n.t('messages.careTeam.members', {
      doctor: doctor.fullName,
      coordinator: getFirstName(coordinator.fullName),
    });
  }
  return (doctor ?? coordinator)?.fullName ?? i18n.t('messages.careTeam.pending');
}

/** The patient's own thread. */
export function MessagesScreen() {
  const { t } = useTranslation();
  const { userId: patientId } = useSession();
  const { data: patient } = usePatientQuery(patientId);

  return (
    <Conversation
      patientId={patientId}
      header={
        <ScreenHeader
          variant="compact"
          title={t('messages.careTeam.title')}
          subtitle={patient && formatCareTeam(patient)}
          leading={patient && <CareTeamAvatars {...patient} />}
        />
      }
      empty={<EmptyThread />}
    />
  );
}

/** Left out where they would make the title wrap. */
function CareTeamAvatars({ doctor, coordinator }: CareTeam) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  if (isNarrowScreen || isLargeText || (!doctor && !coordinator)) return null;
  return (
    <View style={styles.avatars}>
      {doctor && <Avatar name={doctor.fullName} />}
      {coordinator && (
        <View style={doctor && styles.overlappingAvatar}>
          <Avatar name={coordinator.fullName} tone="neutral" />
        </View>
      )}
    </View>
  );
}

function EmptyThread() {
  const { t } = useTranslation();
  const replyTime = useClinicQuery().data?.replyTime;
  const sentences = [
    t('messages.empty.patientMessage'),
    replyTime && t('messages.empty.replyTime', { replyTime }),
  ];
  return (
    <EmptyState
      illustration="messages"
      title={t('messages.empty.patientTitle')}
      message={sentences.filter(Boolean).join(' ')}
      footnote={t('messages.empty.patientFootnote')}
    />
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, spacing }) => ({
  avatars: { flexDirection: 'row', alignItems: 'center' },
  overlappingAvatar: {
    marginLeft: -spacing.sm,
    borderWidth: borderWidths.thick,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
}));
