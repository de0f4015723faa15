import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayProvider } from '../components/OverlayProvider';
import { EmergencyProvider } from '../screens/emergency/EmergencyProvider';
import { LockGate } from '../screens/lock/LockGate';
import { useAppFonts } from '../shared/theme/useAppFonts';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';
import { startServices, type AppConfiguration } from './startServices';

void SplashScreen.preventAutoHideAsync();

/** Returns true once the services run. A startup error is thrown to the error boundary. */
function useServices({ adapters, apiUrl }: AppConfiguration): boolean {
  const [result, setResult] = useState<{ error?: unknown }>();

  useEffect(() => {
    const startup = startServices({ adapters, apiUrl });
    startup.then(
      () => setResult({}),
      (error: unknown) => {
        SplashScreen.hide();
        setResult({ error });
      },
    );
    return () => {
      startup.then(
        (stopServices) => stopServices(),
        () => {},
      );
    };
  }, [adapters, apiUrl]);

  if (result?.error) throw result.error;
  return result !== undefined;
}

function AppContent(configuration: AppConfiguration) {
  const areServicesRunning = useServices(configuration);
  const areFontsReady = useAppFonts();
  const isReady = areServicesRunning && areFontsReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LockGate>
      <OverlayProvider>
        <EmergencyProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </EmergencyProvider>
      </OverlayProvider>
    </LockGate>
  );
}

export function App(configuration: AppConfiguration) {
  return (
    <AppProviders adapters={configuration.adapters}>
      <StatusBar style="auto" />
      <ErrorBoundary>
        <AppContent {...configuration} />
      </ErrorBoundary>
    </AppProviders>
  );
}
