import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../shared/theme';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The props of the button for the next action. */
  action?: ComponentProps<typeof Button>;
  footnote?: string;
  children?: ReactNode;
}

/** A drawing with an explanation, centred in the free space of its parent. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  footnote,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
      {footnote ? (
        <Text variant="label" color="textMuted" align="center">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
}));
