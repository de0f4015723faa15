import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** `small` is the muted label above a group of rows. */
  size?: 'regular' | 'small';
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, subtitle, size = 'regular', action }: SectionHeadingProps) {
  const styles = useStyles();
  const isSmall = size === 'small';
  return (
    <View style={[styles.row, styles[size]]}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isSmall ? 'labelStrong' : 'heading'}
          color={isSmall ? 'textMuted' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  regular: { paddingTop: spacing.sm },
  small: { paddingTop: spacing.xs },
  text: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
