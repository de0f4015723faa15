import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeEntryScreen } from './CodeEntryScreen';
import { RegisterScreen } from './RegisterScreen';
import type { AuthParamList } from './routes';
import { UnderageScreen } from './UnderageScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="Underage" component={UnderageScreen} />
    </Stack.Navigator>
  );
}
