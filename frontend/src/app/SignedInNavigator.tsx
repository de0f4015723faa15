import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DeletionOffer } from '../screens/privacy/DeletionOffer';
import { useTimeZoneSync } from '../shared/hooks/currentUser';
import { useLiveUpdates } from '../shared/hooks/useLiveUpdates';
import { useSession } from '../shared/stores/session';
import { getScreens } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  const isPatient = useSession().role === 'patient';
  useLiveUpdates();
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
            // A link to another record opens a new screen, so typed text never changes patient.
            getId={({ params }) => JSON.stringify(params)}
          />
        ))}
      </Stack.Navigator>
      {isPatient && <DeletionOffer />}
    </>
  );
}
