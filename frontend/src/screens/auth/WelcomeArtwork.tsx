import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Logo } from '../../components/Logo';
import { createStyles, useTheme } from '../../shared/theme';

const MIN_HEIGHT = 140;
const MAX_HALO_SIZE = 224;

/** The logo on soft shapes. It takes the height that the form leaves free. */
export function WelcomeArtwork() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.container, { minHeight: MIN_HEIGHT + insets.top }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 400"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 0h270c12 18 19 40 19 64 0 104-108 219-200 219-38 0-70-16-89-42Z"
          fill={colors.primarySoft}
        />
        <Path d="M390 170c-62-8-103 34-103 92 0 62 44 138 103 130Z" fill={colors.accentSoft} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.stage, { top: insets.top }]}>
        <View style={styles.spacer} />
        <View style={styles.halo}>
          <View style={[StyleSheet.absoluteFill, styles.haloFill]} />
          <View style={[StyleSheet.absoluteFill, styles.logo]}>
            <Logo size="68%" />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, spacing }) => ({
  container: { flexGrow: 1 },
  stage: { alignItems: 'center', justifyContent: 'center' },
  spacer: { height: '10%', maxHeight: spacing.xxl * 2 },
  halo: { height: '76%', maxHeight: MAX_HALO_SIZE, aspectRatio: 1 },
  haloFill: { borderRadius: radii.full, backgroundColor: colors.surface, opacity: opacity.pressed },
  logo: { alignItems: 'center', justifyContent: 'center' },
}));
