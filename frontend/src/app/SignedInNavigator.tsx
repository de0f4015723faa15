import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import { DeletionOffer } from '../screens/privacy/DeletionOffer';
import { useTimeZoneSync } from '../shared/hooks/currentUser';
import { usePushRegistration } from '../shared/hooks/notifications';
import { useLiveUpdates } from '../shared/hooks/useLiveUpdates';
import { useSession } from '../shared/stores/session';
import { getScreens } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  // From iOS 26 a swipe anywhere goes back, which competes with panning and turning a page.
  Document: { fullScreenGestureEnabled: false },
};

/**
 * Navigating to the focused route replaces its params. The key remounts the screen when an id
 * changes, so that text typed for one patient is never sent to another.
 */
function renderScreen({ route, children }: { route: { params?: object }; children: ReactElement }) {
  const ids = Object.entries(route.params ?? {}).filter(([name]) => name.endsWith('Id'));
  return <Fragment key={ids.join()}>{children}</Fragment>;
}

export function SignedInNavigator() {
  const isPatient = useSession().role === 'patient';
  useLiveUpdates();
  usePushRegistration();
  useTimeZoneSync();

  // No screen uses a modal presentation: iOS would draw it above the lock overlay.
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(getScreens(isPatient ? 'patient' : 'staff')).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={renderScreen}
            options={SCREEN_OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
      {isPatient && <DeletionOffer />}
    </>
  );
}
