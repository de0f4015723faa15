import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyles } from '../../shared/theme';

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  /** The attachment, above the text. */
  children?: ReactNode;
}

export function MessageBubble({ body, isOwn, children }: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      {children}
      {body !== '' && (
        <Text selectable color={isOwn ? 'onPrimary' : 'text'} style={styles.body}>
          {body}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: { maxWidth: '82%', gap: spacing.sm, padding: spacing.sm, borderRadius: radii.card },
  own: { borderBottomRightRadius: radii.small, backgroundColor: colors.primary },
  received: { borderBottomLeftRadius: radii.small, backgroundColor: colors.surface },
  body: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
}));
