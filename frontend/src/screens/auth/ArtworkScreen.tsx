import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SosButton } from '../../components/SosButton';
import { Stack } from '../../components/Stack';
import { createStyles, useTheme } from '../../shared/theme';
import { WelcomeArtwork } from './WelcomeArtwork';

/** A screen with the artwork and the SOS button in place of a header. */
export function ArtworkScreen({ children }: { children: ReactNode }) {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <View style={[styles.sos, { top: insets.top + spacing.md }]}>
        <SosButton />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <WelcomeArtwork />
        <Stack gap="xl" style={styles.body}>
          {children}
        </Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sos: { position: 'absolute', right: spacing.lg, zIndex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  body: { paddingHorizontal: spacing.xl },
}));
