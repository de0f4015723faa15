import { View } from 'react-native';
import { getInitials } from '../shared/format/names';
import { createStyles, useTheme } from '../shared/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'regular' | 'large';
}

/** Decorative initials: the text or control beside them carries the name. */
export function Avatar({ name, tone = 'primary', size = 'regular' }: AvatarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, styles[size], { backgroundColor: colors[background] }]}
    >
      <Text
        variant={size === 'large' ? 'title' : 'bodyStrong'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  regular: { width: sizes.avatar, height: sizes.avatar },
  large: { width: sizes.avatarLarge, height: sizes.avatarLarge },
}));
