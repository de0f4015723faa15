import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext, type NativeAdapters } from '../shared/adapters';
import { queryClient } from '../shared/api/queryClient';
import '../shared/i18n';

export function AppProviders({
  adapters,
  children,
}: PropsWithChildren<{ adapters: NativeAdapters }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
