import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { TONES, type Tone } from './tones';

/** The decorative rounded square behind an icon or a number. */
export function Tile({ tone, children }: { tone: Tone; children: ReactNode }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
}));
