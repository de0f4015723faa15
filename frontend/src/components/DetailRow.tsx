import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** Puts the value under the label, for long text. */
  isStacked?: boolean;
}

/** A label and its value, for `RowGroup`. */
export function DetailRow({ label, value, isStacked }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, isStacked ? styles.stacked : styles.inline]}>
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
