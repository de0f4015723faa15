import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { lightTheme } from '../shared/theme/tokens';
import { useIsOnHero } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps) {
  const theme = useTheme();
  // The dark theme's soft colours have too little contrast against a hero card.
  const { colors } = useIsOnHero() ? lightTheme : theme;
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const foregroundStyle = { color: colors[foreground] };
  // The outer row keeps the pill at its content width in both column and row parents.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size="xs" style={foregroundStyle} />}
        <Text variant="captionStrong" style={[styles.label, foregroundStyle]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
}));
