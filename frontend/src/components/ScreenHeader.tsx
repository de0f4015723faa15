import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../shared/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Use 1 for a single word, which would otherwise break in the middle. */
  titleLines?: number;
  /** `large` is for tabs, `back` for stack screens, and `compact` is `back` without the button. */
  variant?: 'large' | 'back' | 'compact';
  /** A line above the title, such as a greeting. */
  overline?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Icon buttons before the SOS button. */
  trailing?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** Controls under the title row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleLines = 2,
  variant = 'large',
  overline,
  subtitle,
  leading,
  trailing,
  onBack,
  children,
}: ScreenHeaderProps) {
  const { compactFontScale, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const detailProps = {
    variant: 'label',
    color: 'textMuted',
    numberOfLines: 2,
    maxFontSizeMultiplier: compactFontScale,
  } as const;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.row}>
        {variant === 'back' && <BackButton onPress={onBack} />}
        {leading}
        <View style={styles.titles}>
          {overline ? <Text {...detailProps}>{overline}</Text> : null}
          <Text
            role="heading"
            variant={variant === 'large' ? 'title' : 'heading'}
            numberOfLines={titleLines}
            maxFontSizeMultiplier={compactFontScale}
          >
            {title}
          </Text>
          {subtitle ? <Text {...detailProps}>{subtitle}</Text> : null}
        </View>
        <View style={styles.actions}>
          {trailing}
          <SosButton />
        </View>
      </View>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    // Separates the header from a card of the same colour that scrolls under it.
    boxShadow: shadows.header,
    zIndex: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
