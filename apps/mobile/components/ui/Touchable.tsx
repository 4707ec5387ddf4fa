import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless told otherwise, thumb-sized, and dimmed when pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
});
