import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/app/AppProviders';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { EmergencyProvider } from '../../src/screens/emergency/EmergencyProvider';
import { navigationRef } from '../../src/shared/navigation';
import { adapters } from './adapters';
import { launchServices, type Role } from './app';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** Null renders signed out. */
  role?: Role | null;
  /** What `useRouteParams` returns. */
  params?: object;
}

/**
 * Renders one screen or component in a stack with the real providers and services. No other route
 * exists: a navigation calls the returned `onNavigate` with the route's name and params.
 */
export async function renderWithProviders(
  element: ReactElement,
  { role = 'patient', params }: RenderOptions = {},
) {
  await launchServices(role);
  const onNavigate = jest.fn();

  render(
    <AppProviders adapters={adapters}>
      <OverlayProvider>
        <EmergencyProvider>
          <NavigationContainer
            ref={navigationRef}
            onUnhandledAction={({ type, payload }) => {
              const route = payload as { name?: string; params?: object } | undefined;
              onNavigate(route?.name ?? type, route?.params);
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" initialParams={params}>
                {() => element}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </EmergencyProvider>
      </OverlayProvider>
    </AppProviders>,
  );
  // Settles the storage reads that start on mount.
  await act(async () => {});
  return { onNavigate };
}
