import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../shared/theme';

/** A loading indicator, centred in the free space of its parent. */
export function Spinner({ size = 'large' }: { size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors.primary} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
}));
