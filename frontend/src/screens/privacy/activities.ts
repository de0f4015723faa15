import type { Schemas } from '../../shared/api/types';
import { formatTime } from '../../shared/format/dateTime';
import { i18n } from '../../shared/i18n';
import { privacy } from '../../shared/i18n/en/privacy';

export type Activity = Schemas['AccessActivity'];

const LIST_RESOURCES: Activity['resource'][] = ['inbox', 'schedule', 'tasks'];

/** Whether the patient only appeared in a list of many patients. */
export function isListAppearance(activity: Activity): boolean {
  return LIST_RESOURCES.includes(activity.resource);
}

function isPhraseKey(key: string): key is keyof typeof privacy.history.phrases {
  return key in privacy.history.phrases;
}

/** The typed keys fail to compile when the API gains an action or a resource without wording. */
export function describeActivity({ action, resource, isRefused }: Activity): string {
  const phraseKey = `${resource}_${action}`;
  const values = { resource: i18n.t(`privacy.history.resources.${resource}`) };
  if (isRefused && phraseKey === 'export_export') return i18n.t('privacy.history.refusedLink');
  if (isRefused) return i18n.t(`privacy.history.refusals.${action}`, values);
  if (isPhraseKey(phraseKey)) return i18n.t(`privacy.history.phrases.${phraseKey}`);
  return i18n.t(`privacy.history.actions.${action}`, values);
}

/** "9:10 am", or "9:10 am to 4:30 pm · 3 times" */
export function formatActivityTime({ firstAt, lastAt, entryCount }: Activity): string {
  const [start, end] = [formatTime(firstAt), formatTime(lastAt)];
  const time = start === end ? start : i18n.t('privacy.history.timeRange', { start, end });
  if (entryCount === 1) return time;
  return i18n.t('privacy.history.timeAndCount', { time, count: entryCount });
}
