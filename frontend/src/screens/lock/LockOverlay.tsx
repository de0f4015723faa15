import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { PortalHost } from '../../components/Portal';
import { useRequestUnlockCodeMutation } from '../../shared/hooks/lock';
import { EmergencyProvider } from '../emergency/EmergencyProvider';
import { LockScreen } from './LockScreen';
import { UnlockCodeScreen } from './UnlockCodeScreen';
import { useBiometricUnlock } from './useBiometricUnlock';

/** The lock's two screens, with a portal host of their own for the SOS sheet and dialogs. */
export function LockOverlay() {
  const biometricUnlock = useBiometricUnlock();
  const requestCode = useRequestUnlockCodeMutation();
  const [codeRecipient, setCodeRecipient] = useState<string>();
  const closeCodeScreen = () => setCodeRecipient(undefined);
  const handleBackPress = useEffectEvent(() => {
    if (codeRecipient) closeCodeScreen();
    else BackHandler.exitApp();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Unhandled, the back button would close the screens behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <PortalHost>
        <EmergencyProvider>
          {codeRecipient ? (
            <UnlockCodeScreen email={codeRecipient} onBack={closeCodeScreen} />
          ) : (
            <LockScreen
              biometricUnlock={biometricUnlock}
              isRequestingCode={requestCode.isPending}
              codeError={requestCode.error}
              onRequestCode={() => requestCode.mutate(undefined, { onSuccess: setCodeRecipient })}
            />
          )}
        </EmergencyProvider>
      </PortalHost>
    </View>
  );
}
