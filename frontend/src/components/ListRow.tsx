import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  /** Lightens the title, so that the other rows of the list stand out. */
  isMuted?: boolean;
  subtitle?: string;
  /** Truncates the subtitle to this many lines. */
  subtitleLines?: number;
  icon?: IconName;
  /** Colours the icon tile; `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. Both are left out at a large text size. */
  leading?: ReactNode;
  /** A badge or a button. It moves under the subtitle at a large text size. */
  trailing?: ReactNode;
  /** An icon or a switch, which stays at the end of the row in place of the chevron. */
  accessory?: ReactNode;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  'aria-label'?: string;
}

/** A row without horizontal padding, for `RowGroup`, `CardList` and `BottomSheet`. */
export function ListRow({
  title,
  isMuted,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  disabled,
  hasChevron = onPress !== undefined && !trailing && !accessory,
  'aria-label': accessibleName,
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const content = (
    <>
      {/* Large text needs this width, or its words would break. */}
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View style={styles.text}>
        <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textMuted" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {trailing && isLargeText ? <View style={styles.stacked}>{trailing}</View> : null}
      </View>
      {trailing && !isLargeText ? <View style={styles.trailing}>{trailing}</View> : null}
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ opacity, sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: opacity.disabled },
  text: { flex: 1, gap: spacing.xxs },
  stacked: { alignItems: 'flex-start', paddingTop: spacing.xs },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xs },
}));
