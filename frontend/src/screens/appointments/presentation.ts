import type { IconName } from '../../components/Icon';
import type { Option } from '../../components/option';
import { toZonedMoment } from '../../shared/format/dateTime';
import type { Appointment, AppointmentMode } from '../../shared/hooks/appointments';
import { i18n } from '../../shared/i18n';

export const MODES = ['video', 'in_person'] as const;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const MODE_ICONS: Record<AppointmentMode, IconName> = {
  video: 'video-outline',
  in_person: 'map-marker-outline',
};

export function getModeOptions(): Option<AppointmentMode>[] {
  return MODES.map((value) => ({ value, label: i18n.t(`appointments.modes.${value}`) }));
}

/** "Video with Dr Helen Marsh" */
export function describeAppointment({
  mode,
  doctorName,
}: Pick<Appointment, 'mode' | 'doctorName'>): string {
  return i18n.t(`appointments.description.${mode}`, { name: doctorName });
}

/** "Mon" for 1. */
export function formatWeekday(isoWeekday: number): string {
  return toZonedMoment(0).isoWeekday(isoWeekday).format('ddd');
}
