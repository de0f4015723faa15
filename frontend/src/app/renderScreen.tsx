import { useRoute } from '@react-navigation/native';
import { Fragment, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useAdapters } from '../shared/adapters';
import { useTimeDependentText } from '../shared/hooks/useTimeDependentText';
import { getRecordKey } from '../shared/navigation';
import { useHasOpenSheet } from '../shared/stores/openSheets';
import type { RootStackParamList, TabParamList } from './routes';

/** The screens that show times of day. A screen with a long form is left out, to keep its input. */
const SCREENS_WITH_TIMES = new Set<string>([
  'Appointment',
  'Appointments',
  'Home',
  'Messages',
  'Patient',
  'PatientAppointments',
  'Schedule',
  'Tasks',
  'Thread',
] satisfies (keyof RootStackParamList | keyof TabParamList)[]);

/**
 * Remounts `children` when the device's time zone changes, because formatted times are memoized.
 * It waits until the screen has no open sheet, whose input a remount would discard.
 */
function TimeZoneBoundary({ children }: PropsWithChildren) {
  const { device } = useAdapters();
  const timeZone = useTimeDependentText(() => device.getTimeZone());
  const hasOpenSheet = useHasOpenSheet(useRoute().key);
  const [renderedTimeZone, setRenderedTimeZone] = useState(timeZone);
  if (timeZone !== renderedTimeZone && !hasOpenSheet) setRenderedTimeZone(timeZone);
  return <Fragment key={renderedTimeZone}>{children}</Fragment>;
}

interface ScreenLayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

/**
 * The layout of every signed-in screen. Navigating to the focused route replaces its params. The
 * key remounts the screen when an id changes, so that text typed for one patient is never sent to
 * another.
 */
export function renderScreen({ route, children }: ScreenLayoutProps) {
  const Boundary = SCREENS_WITH_TIMES.has(route.name) ? TimeZoneBoundary : Fragment;
  return <Boundary key={getRecordKey(route.params)}>{children}</Boundary>;
}
