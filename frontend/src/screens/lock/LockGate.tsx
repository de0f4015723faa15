import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../shared/adapters';
import { setLocked, useActivityStore } from '../../shared/stores/activity';
import { useSessionStore } from '../../shared/stores/session';
import { createStyles } from '../../shared/theme';
import { LockOverlay } from './LockOverlay';
import { isLockEnabled, loadLockSetting, startLockSettingCleanup } from './lockSetting';
import { startLockTimer } from './lockTimer';
import { PrivacyCover } from './PrivacyCover';
import { useAppState } from './useAppState';
import { useScreenProtection } from './useScreenProtection';

/** Wraps the whole app, sheets and dialogs included. Locking keeps `children` mounted. */
export function LockGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { appState } = useAdapters();
  const isActive = useAppState() === 'active';
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isLocked = useActivityStore((state) => state.isLocked);
  const [isSettingLoaded, setIsSettingLoaded] = useState(false);

  useScreenProtection(isSignedIn);
  useEffect(() => startLockTimer(appState), [appState]);
  useEffect(() => startLockSettingCleanup(), []);
  useEffect(() => {
    void loadLockSetting().then(() => {
      setLocked(isLockEnabled());
      setIsSettingLoaded(true);
    });
  }, []);

  // Mounting the screens any earlier would fetch and show the record before a cold start locks.
  if (!isSettingLoaded) return <View style={styles.root} />;
  return (
    <View style={styles.root}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[StyleSheet.absoluteFill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockOverlay />}
      {!isLocked && isSignedIn && !isActive && <PrivacyCover />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  // `display: 'none'` would reset scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
