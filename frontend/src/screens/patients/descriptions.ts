/** The subtitles of the patient view's rows. */
import { formatCurrency } from '../../shared/format/currency';
import { formatDate, formatDateTime } from '../../shared/format/dateTime';
import type { PatientSummary } from '../../shared/hooks/patients';
import { i18n } from '../../shared/i18n';
import { formatCycleType, getCycleDay } from '../cycles/format';

export function describeIntake({ intake }: PatientSummary): string {
  const { status, submittedAt, percent } = intake;
  if (submittedAt === null) return i18n.t('patients.rows.intakeDraft', { percent });
  if (status === 'draft') return i18n.t('patients.rows.intakeReopened');
  return i18n.t('patients.rows.intakeSubmitted', { date: formatDate(submittedAt, 'short') });
}

export function getIntakeBadge({ intake }: PatientSummary): string | undefined {
  if (intake.hasOpenEditRequest) return i18n.t('patients.rows.intakeEditRequested');
  const needsReview = intake.status === 'submitted' && intake.reviewedAt === null;
  return needsReview ? i18n.t('patients.rows.intakeToReview') : undefined;
}

export function describeDocuments({ documentCount, newDocumentCount }: PatientSummary): string {
  const files = i18n.t('patients.rows.fileCount', { count: documentCount });
  if (newDocumentCount === 0) return files;
  return i18n.t('patients.rows.newFiles', { files, newCount: newDocumentCount });
}

export function describeHormones({ resultCount, unverifiedResults }: PatientSummary): string {
  const results = i18n.t('patients.rows.resultCount', { count: resultCount });
  const unverifiedCount = unverifiedResults.length;
  if (unverifiedCount === 0) return results;
  return i18n.t('patients.rows.unverifiedResults', { results, unverifiedCount });
}

export function describeCycles({ currentCycle: cycle }: PatientSummary): string {
  if (!cycle) return i18n.t('patients.rows.noCycles');
  const type = formatCycleType(cycle.type);
  const day = getCycleDay(cycle);
  if (cycle.status === 'in_progress' && day >= 1) {
    return i18n.t('patients.rows.cycleInProgress', { type, day });
  }
  return i18n.t('patients.rows.cycle', { type, status: i18n.t(`cycles.statuses.${cycle.status}`) });
}

export function describeAppointments({ nextAppointment }: PatientSummary): string {
  if (!nextAppointment) return i18n.t('patients.rows.noAppointment');
  const dateTime = formatDateTime(nextAppointment.start);
  return i18n.t('patients.rows.nextAppointment', { dateTime });
}

export function describeInvoices({ unpaidTotals }: PatientSummary): string {
  if (unpaidTotals.length === 0) return i18n.t('patients.rows.nothingUnpaid');
  const amounts = unpaidTotals
    .map(({ totalMinor, currency }) => formatCurrency(totalMinor, currency))
    .join(i18n.t('patients.rows.and'));
  return i18n.t('patients.rows.unpaid', { amounts });
}

export function describeUpdates({ lastUpdateAt }: PatientSummary): string {
  if (lastUpdateAt === null) return i18n.t('patients.rows.noUpdates');
  return i18n.t('patients.rows.lastUpdate', { date: formatDate(lastUpdateAt, 'short') });
}

export function describeCareTeam({ patient }: PatientSummary, userId: string): string {
  const colleague = patient.doctor?.id === userId ? patient.coordinator : patient.doctor;
  return [i18n.t('patients.rows.you'), colleague?.fullName]
    .filter(Boolean)
    .join(i18n.t('patients.rows.and'));
}
