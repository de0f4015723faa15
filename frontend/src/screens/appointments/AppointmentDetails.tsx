import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../shared/adapters';
import { formatDate } from '../../shared/format/dateTime';
import type { Appointment } from '../../shared/hooks/appointments';
import { useClinicQuery } from '../../shared/hooks/clinic';
import { usePatientQuery } from '../../shared/hooks/patient';
import { describeAppointment, MODE_ICONS } from './presentation';
import { canJoin, isUpcoming } from './rules';
import { useAudience } from './useAudience';
import { VideoLinkSheet } from './VideoLinkSheet';

export function AppointmentDetails({
  appointment,
  now,
}: {
  appointment: Appointment;
  now: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { calendar } = useAdapters();
  const isStaff = useAudience() === 'staff';
  const { patientId, mode, notes, videoUrl } = appointment;
  const { data: patient } = usePatientQuery(patientId);
  const { data: clinic } = useClinicQuery();
  const [isEditingLink, setIsEditingLink] = useState(false);
  const isAhead = isUpcoming(appointment, now);
  const address = mode === 'in_person' ? clinic?.address : undefined;

  function getVideoHint(): string | undefined {
    if (mode !== 'video' || isStaff || !isAhead) return undefined;
    if (!videoUrl) return t('appointments.detail.linkMissing');
    return t(`appointments.detail.${canJoin(appointment, now) ? 'linkOpen' : 'linkReady'}`);
  }

  function addToCalendar() {
    calendar
      .addEvent({
        title: t('appointments.detail.calendarTitle'),
        start: new Date(appointment.start),
        end: new Date(appointment.end),
        location: address,
      })
      .catch(() => showToast(t('appointments.detail.calendarFailed'), 'error'));
  }

  return (
    <>
      <RowGroup>
        {isStaff && patient && (
          <ListRow
            leading={<Avatar name={patient.fullName} />}
            title={patient.fullName}
            subtitle={t('patients.identity.born', {
              date: formatDate(patient.dateOfBirth, 'long'),
            })}
            onPress={() => navigation.navigate('Patient', { patientId })}
          />
        )}
        <ListRow
          icon={MODE_ICONS[mode]}
          title={describeAppointment(appointment)}
          subtitle={address ?? getVideoHint()}
        />
        {isStaff && isAhead && mode === 'video' && (
          <ListRow
            icon="link-variant"
            tone={videoUrl ? 'primary' : 'warning'}
            title={t(`appointments.videoLink.${videoUrl ? 'title' : 'add'}`)}
            subtitle={videoUrl ?? t('appointments.videoLink.missing')}
            subtitleLines={2}
            onPress={() => setIsEditingLink(true)}
          />
        )}
        {isAhead && (
          <ListRow
            icon="calendar-plus"
            title={t('appointments.detail.addToCalendar')}
            subtitle={t('appointments.detail.calendarHint')}
            onPress={addToCalendar}
          />
        )}
        {notes ? (
          <DetailRow isStacked label={t('appointments.detail.notes')} value={notes} />
        ) : null}
      </RowGroup>
      {isEditingLink && (
        <VideoLinkSheet appointment={appointment} onClose={() => setIsEditingLink(false)} />
      )}
    </>
  );
}
