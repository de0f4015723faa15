import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createStyles, useTheme } from '../../shared/theme';

const LOGO_SIZE = 120;

/** What the app switcher shows. The layer under the blur is opaque, as Android does not blur. */
export function PrivacyCover() {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.base]}>
      <BlurView tint={isDark ? 'dark' : 'light'} style={styles.blur}>
        <Logo size={LOGO_SIZE} />
      </BlurView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: { backgroundColor: colors.primarySoft },
  blur: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
