import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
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
