import { View } from 'react-native';
import { getInitials } from '../shared/format/names';
import { createStyles, useTheme } from '../shared/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

/** Decorative initials: the text or control beside them carries the name. */
export function Avatar({ name, tone = 'primary' }: AvatarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Text variant="bodyStrong" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    width: sizes.avatar,
    height: sizes.avatar,
  },
}));
