import { use, type Ref } from 'react';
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
import { FormContext } from './typing/form';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** For the keypad. After any other control, the next key starts the active field over. */
  keepsTyping?: boolean;
};

/** A browser then shows even a quick tap, as a phone does, and draws the answer to it first. */
const LINGER: object = { delayPressOut: 60 };

/** Large enough for a glove, and shows that it is pressed. */
export function Touchable({
  style,
  role = 'button',
  keepsTyping,
  onPress,
  ...props
}: TouchableProps) {
  const form = use(FormContext);
  function press(event: GestureResponderEvent) {
    if (!keepsTyping) form?.dispatch({ type: 'startOver' });
    onPress?.(event);
  }
  // In a browser only a button answers Space by itself.
  const spaceBar: object = {
    onKeyUp: (event: GestureResponderEvent & { key: string }) => event.key === ' ' && press(event),
  };
  return (
    <Pressable
      role={role}
      onPress={press}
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
