import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from './theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** A browser then shows even a quick tap, as a phone does, and draws the answer to it first. */
const LINGER: object = { delayPressOut: 60 };

/** Large enough for a glove, and shows that it is pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  // In a browser only a button answers Space by itself.
  const spaceBar: object = {
    onKeyUp: (event: GestureResponderEvent & { key: string }) =>
      event.key === ' ' && props.onPress?.(event),
  };
  return (
    <Pressable
      role={role}
      {...LINGER}
      {...(role !== 'button' && spaceBar)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
