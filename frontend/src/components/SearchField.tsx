import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  maxLength?: number;
}

/** A search box for a `surface` background, such as the header or a sheet. */
export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScale}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={inputStyles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.fields.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
