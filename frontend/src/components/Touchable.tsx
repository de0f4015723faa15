import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../shared/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with a role and the pressed state. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const useStyles = createStyles(({ opacity }) => ({ pressed: { opacity: opacity.pressed } }));
