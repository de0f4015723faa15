import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { InterruptedPickFlow } from '../screens/documents/InterruptedPickFlow';
import { DeletionOffer } from '../screens/privacy/DeletionOffer';
import { useTimeZoneSync } from '../shared/hooks/currentUser';
import { usePushRegistration } from '../shared/hooks/notifications';
import { useLiveUpdates } from '../shared/hooks/useLiveUpdates';
import { useSession } from '../shared/stores/session';
import { renderScreen } from './renderScreen';
import { getScreens } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  // From iOS 26 a swipe anywhere goes back, which competes with panning and turning a page.
  Document: { fullScreenGestureEnabled: false },
};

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
      <InterruptedPickFlow />
      {isPatient && <DeletionOffer />}
    </>
  );
}
