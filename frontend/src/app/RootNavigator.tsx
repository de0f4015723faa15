import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { AuthNavigator } from '../screens/auth/AuthNavigator';
import { navigationRef } from '../shared/navigation';
import { useSessionStore } from '../shared/stores/session';
import { useNavigationTheme } from '../shared/theme/useNavigationTheme';
import { DeepLinkHandler } from './DeepLinkHandler';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  const theme = useNavigationTheme();
  const userId = useSessionStore((state) => state.session?.userId);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {userId === undefined ? <AuthNavigator /> : <SignedInNavigator key={userId} />}
      {isReady && <DeepLinkHandler />}
    </NavigationContainer>
  );
}
