import { View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  /** A `danger` banner is an alert and is announced. */
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone = 'neutral', icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(' ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size="sm" color={foreground} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="labelStrong" color={tone === 'neutral' ? 'text' : foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="label" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  body: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
