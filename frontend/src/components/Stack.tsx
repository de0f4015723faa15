import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '../shared/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

/** Lays its children out horizontally. */
export function Row({ wrap, gap = 'sm', style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
