import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, when a heading already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts the label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="labelStrong">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View style={isLargeText ? styles.stackedFooter : styles.footer}>
          <View style={!isLargeText && styles.message}>
            <FieldError message={error} />
            {hint && !error ? (
              <Text variant="label" color="textMuted">
                {hint}
              </Text>
            ) : null}
          </View>
          {counter ? (
            <Text variant="caption" color="textMuted" align="right">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size="sm" color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md },
  // Beside the counter, a hint in large text would have too few words per line.
  stackedFooter: { flexDirection: 'column-reverse' },
  error: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  message: { flex: 1 },
}));
