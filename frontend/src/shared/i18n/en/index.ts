import { appointments } from './appointments';
import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { cycles } from './cycles';
import { documents } from './documents';
import { emergency } from './emergency';
import { home } from './home';
import { hormones } from './hormones';
import { inbox } from './inbox';
import { intake } from './intake';
import { lock } from './lock';
import { messages } from './messages';
import { notifications } from './notifications';
import { patients } from './patients';
import { privacy } from './privacy';
import { records } from './records';
import { schedule } from './schedule';
import { settings } from './settings';
import { tasks } from './tasks';
import { updates } from './updates';

export const en = {
  common,
  appointments,
  auth,
  billing,
  cycles,
  documents,
  emergency,
  home,
  hormones,
  inbox,
  intake,
  lock,
  messages,
  notifications,
  patients,
  privacy,
  records,
  schedule,
  settings,
  tasks,
  updates,
  /** The wording of every API error code, merged from the features that own the codes. */
  errors: {
    ...common.errors,
    ...appointments.errors,
    ...auth.errors,
    ...billing.errors,
    ...cycles.errors,
    ...documents.errors,
    ...emergency.errors,
    ...home.errors,
    ...hormones.errors,
    ...inbox.errors,
    ...intake.errors,
    ...lock.errors,
    ...messages.errors,
    ...notifications.errors,
    ...patients.errors,
    ...privacy.errors,
    ...records.errors,
    ...schedule.errors,
    ...settings.errors,
    ...tasks.errors,
    ...updates.errors,
  },
} as const;
