import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface DetailRowProps {
  label: string;
  value: string;
  /** Puts the value under the label, for long text. Every row does so at a large text size. */
  isStacked?: boolean;
}

/** A label and its value, for `RowGroup`. */
export function DetailRow({ label, value, isStacked }: DetailRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      style={[styles.row, isStacked || isLargeText ? styles.stacked : styles.inline]}
    >
      <Text variant="label" color="textMuted" style={styles.text}>
        {label}
      </Text>
      <Text selectable style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md, columnGap: spacing.lg, rowGap: spacing.xxs },
  stacked: { flexDirection: 'column' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { maxWidth: '100%' },
}));
