/** Which actions to offer at server time `now`. The server enforces the same rules. */
import type { Schemas } from '../../shared/api/types';
import { getDateKey } from '../../shared/format/dateTime';
import type { Appointment, Slot } from '../../shared/hooks/appointments';

const MINUTE_MS = 60_000;
const CHANGE_NOTICE_MS = 24 * 60 * MINUTE_MS;
const JOIN_LEAD_MS = 15 * MINUTE_MS;
/** Keeps Join available for a consultation that runs late. */
const JOIN_GRACE_MS = 60 * MINUTE_MS;

export const MAX_NOTES_LENGTH = 500;

export function isActive({ status }: Appointment): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function isUpcoming(appointment: Appointment, now: number): boolean {
  return isActive(appointment) && now < Date.parse(appointment.end);
}

/** The last instant at which the patient can reschedule or cancel. */
export function getChangeDeadline({ start }: Appointment): number {
  return Date.parse(start) - CHANGE_NOTICE_MS;
}

export function canJoin(appointment: Appointment, now: number): boolean {
  return (
    isActive(appointment) &&
    appointment.videoUrl !== null &&
    now >= Date.parse(appointment.start) - JOIN_LEAD_MS &&
    now < Date.parse(appointment.end) + JOIN_GRACE_MS
  );
}

export function canRecordOutcome(appointment: Appointment, now: number): boolean {
  return appointment.status !== 'cancelled' && now >= Date.parse(appointment.start);
}

export function getDurationMinutes({ start, end }: Pick<Slot, 'start' | 'end'>): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
}

/** Groups slots by their date in the device's time zone, in their original order. */
export function groupSlotsByDate<Item extends Slot>(slots: Item[]): Map<string, Item[]> {
  const slotsByDate = new Map<string, Item[]>();
  for (const slot of slots) {
    const date = getDateKey(slot.start);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}

/** Why the patient can neither book nor reschedule. The limit of appointments is not checked. */
export function getBookingRestriction(
  patient: Schemas['PatientResponse'] | undefined,
): Schemas['BookingRestriction'] | null {
  if (patient?.status === 'discharged') return 'patient_discharged';
  if (patient?.deletionRequestedAt) return 'deletion_pending';
  return patient?.doctor === null ? 'no_doctor_assigned' : null;
}
