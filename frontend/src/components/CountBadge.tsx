import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }) {
  const { compactFontScale } = useTheme();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={compactFontScale}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
