import { useTranslation } from 'react-i18next';
import { formatClinicTime, formatTimeZonePlace, getDateKey } from '../../shared/format/dateTime';
import { useClinicQuery } from '../../shared/hooks/clinic';

/** Labels an instant with the clinic's time. Each label is null when the device shows the same. */
export function useClinicTime() {
  const { t } = useTranslation();
  const timeZone = useClinicQuery().data?.timeZone;

  /** "10:00 am at the clinic" */
  function getClinicTimeLabel(instant: string): string | null {
    const time = timeZone && formatClinicTime(instant, timeZone);
    return time ? t('appointments.time.atClinic', { time }) : null;
  }

  /** "10:00 am UK" */
  function getShortClinicTimeLabel(instant: string): string | null {
    const time = timeZone && formatClinicTime(instant, timeZone);
    if (!time) return null;
    return t('appointments.time.inPlace', { time, place: formatTimeZonePlace(timeZone) });
  }

  /** Whether the labels include the clinic's date. */
  function isOtherDateAtClinic(instant: string): boolean {
    return getDateKey(instant, timeZone) !== getDateKey(instant);
  }

  return { getClinicTimeLabel, getShortClinicTimeLabel, isOtherDateAtClinic };
}
