/** Links name one item. They come from feed entries, notifications and `anara://TYPE/ID` URLs. */
import { z } from 'zod';
import type { Schemas } from './api/types';
import { navigateToTab, navigationRef, pushRecordScreen } from './navigation';

type Link = Schemas['Link'];

const incomingLinkSchema = z.object({
  type: z.enum([
    'appointment',
    'cycle',
    'document',
    'hormone_result',
    'intake',
    'invoice',
    'thread',
    'update',
  ]),
  id: z.guid(),
  /** The user whom a notification was sent to. A URL has none. */
  recipientId: z.string().optional(),
});

export type IncomingLink = z.infer<typeof incomingLinkSchema>;

export function parseNotificationLink(data: unknown): IncomingLink | undefined {
  return incomingLinkSchema.safeParse(data).data;
}

export function parseUrlLink(url: string | null): IncomingLink | undefined {
  const [, type, id] = url?.match(/^[^:]+:\/+(\w+)\/([\w-]+)/) ?? [];
  return incomingLinkSchema.safeParse({ type, id }).data;
}

/** Opens the link types whose screen is the same for every role. */
function openRecord({ type, id }: Link): void {
  if (type === 'appointment') pushRecordScreen('Appointment', { appointmentId: id });
  else if (type === 'document') pushRecordScreen('Document', { documentId: id });
  else if (type === 'hormone_result') pushRecordScreen('HormoneResult', { resultId: id });
  else if (type === 'invoice') pushRecordScreen('Invoice', { invoiceId: id });
}

export function openPatientLink(link: Link): void {
  if (link.type === 'cycle') navigateToTab('Records', { segment: 'cycles' });
  else if (link.type === 'intake') navigationRef.navigate('Intake');
  else if (link.type === 'thread') navigateToTab('Messages');
  else if (link.type === 'update') navigationRef.navigate('Updates');
  else openRecord(link);
}

/** A cycle has no screen of its own, so it opens only when `patientId` is known. */
export function openStaffLink(link: Link, patientId?: string): void {
  if (link.type === 'intake') pushRecordScreen('PatientIntake', { patientId: link.id });
  else if (link.type === 'thread') pushRecordScreen('Thread', { patientId: link.id });
  else if (link.type === 'cycle' && patientId)
    navigationRef.navigate('PatientRecords', { patientId, segment: 'cycles' });
  else openRecord(link);
}
