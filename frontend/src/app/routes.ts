import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { appointmentsRoutes, type AppointmentsParamList } from '../screens/appointments/routes';
import { billingRoutes, type BillingParamList } from '../screens/billing/routes';
import { cyclesRoutes, type CyclesParamList } from '../screens/cycles/routes';
import { documentsRoutes, type DocumentsParamList } from '../screens/documents/routes';
import { homeRoutes, type HomeParamList } from '../screens/home/routes';
import { hormonesRoutes, type HormonesParamList } from '../screens/hormones/routes';
import { inboxRoutes, type InboxParamList } from '../screens/inbox/routes';
import { intakeRoutes, type IntakeParamList } from '../screens/intake/routes';
import { messagesRoutes, type MessagesParamList } from '../screens/messages/routes';
import { notificationsRoutes, type NotificationsParamList } from '../screens/notifications/routes';
import { patientsRoutes, type PatientsParamList } from '../screens/patients/routes';
import { privacyRoutes, type PrivacyParamList } from '../screens/privacy/routes';
import {
  recordsRoutes,
  type RecordsParamList,
  type RecordsTabParams,
} from '../screens/records/routes';
import { scheduleRoutes, type ScheduleParamList } from '../screens/schedule/routes';
import { settingsRoutes, type SettingsParamList } from '../screens/settings/routes';
import { tasksRoutes, type TasksParamList } from '../screens/tasks/routes';
import { updatesRoutes, type UpdatesParamList } from '../screens/updates/routes';
import type { FeatureRoutes } from '../shared/navigation';

export type TabParamList = {
  Home: undefined;
  Appointments: undefined;
  Messages: undefined;
  Records: RecordsTabParams | undefined;
  Billing: undefined;
  Inbox: undefined;
  Schedule: undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AppointmentsParamList &
  BillingParamList &
  CyclesParamList &
  DocumentsParamList &
  HomeParamList &
  HormonesParamList &
  InboxParamList &
  IntakeParamList &
  MessagesParamList &
  NotificationsParamList &
  PatientsParamList &
  PrivacyParamList &
  RecordsParamList &
  ScheduleParamList &
  SettingsParamList &
  TasksParamList &
  UpdatesParamList;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

const featureRoutes = [
  appointmentsRoutes,
  billingRoutes,
  cyclesRoutes,
  documentsRoutes,
  homeRoutes,
  hormonesRoutes,
  inboxRoutes,
  intakeRoutes,
  messagesRoutes,
  notificationsRoutes,
  patientsRoutes,
  privacyRoutes,
  recordsRoutes,
  scheduleRoutes,
  settingsRoutes,
  tasksRoutes,
  updatesRoutes,
];

/** The screens of every feature in one group, by route name. */
export function getScreens(group: keyof FeatureRoutes): Record<string, ComponentType> {
  return Object.assign({}, ...featureRoutes.map((routes) => routes[group]));
}
