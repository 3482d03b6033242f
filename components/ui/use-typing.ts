import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import { useFocusState, useForm } from './form-focus';
import { afterFirstKey, afterKey, caretAtEnd, type Entry } from './key-edit';
import { overlappedTap } from './rollover';
import { echo, entryIn, SELECT_ON_FOCUS, selectAll } from './selection';
import { useHandler } from './use-handler';

const CARET_KEY = /^(Arrow|Home|End)/;

export interface Typing {
  /** Its testID is `input-` and this. Listed in the screen's `keypadFields`, it takes the keypad. */
  id: string;
  value: string;
  onChange: (text: string) => void;
  onLeave?: () => void;
  autoFocus?: boolean;
}

/** Joins a text input to its screen's focus and keypad. */
export function useTyping({ id, value, onChange, onLeave, autoFocus }: Typing) {
  const { focus, keypadFields } = useForm();
  const keypad = keypadFields.includes(id);
  const active = useFocusState((state) => state.active === id);
  const [focused, setFocused] = useState(false);
  const [focusAtOnce] = useState(focus.store.getState().active ? keypad && active : autoFocus);
  const view = useRef<View>(null);
  const box = useRef<TextInput>(null);
  /** Whether the next focus comes in the middle of a number, as after turning the device. */
  const resuming = useRef(active && focus.wasTyped(value));
  /** What the keypad has typed, until it is drawn. A busy device takes several keys before it draws. */
  const ahead = useRef<(Entry & { taken?: boolean }) | null>(null);
  useLayoutEffect(() => {
    if (ahead.current?.taken) ahead.current = null;
  });

  const press = useHandler((key: string) => {
    if (focus.isLocked()) return;
    const shown = entryIn(box.current) ?? caretAtEnd(value);
    const before = ahead.current && ahead.current.text !== shown.text ? ahead.current : shown;
    const after = (keypad && !focus.wasTyped(before.text) ? afterFirstKey : afterKey)(before, key);
    focus.noteTyped(after.text);
    ahead.current = after;
    echo(box.current, after, () => {
      if (ahead.current !== after) return;
      ahead.current = { ...after, taken: true };
      onChange(after.text);
    });
  });

  const enter = useHandler(() => {
    box.current?.focus();
    if (focus.store.getState().active === id) return;
    // A phone reports the focus later, and the next key may come first.
    focus.noteTyped(null);
    focus.activate(id, keypad);
    resuming.current = true;
  });
  const secondFinger = useMemo(() => overlappedTap(enter), [enter]);

  useEffect(
    () =>
      focus.register(id, {
        focus: enter,
        blur: () => box.current?.blur(),
        view: () => view.current,
        press,
      }),
    [focus, id, enter, press],
  );

  const inputProps: TextInputProps = {
    value,
    autoFocus: focusAtOnce,
    onChangeText(text) {
      if (focus.isLocked()) return;
      ahead.current = null;
      focus.noteTyped(text);
      onChange(text);
    },
    onFocus({ target }) {
      if (!resuming.current) {
        focus.noteTyped(null);
        if (keypad) selectAll(target);
      }
      resuming.current = false;
      setFocused(true);
      focus.activate(id, keypad);
    },
    onBlur() {
      setFocused(false);
      onLeave?.();
    },
    ...(keypad && {
      inputMode: 'none',
      ...SELECT_ON_FOCUS,
      // Android leaves its keyboard up unless the field that has it is blurred first.
      onPressIn: () => !focus.store.getState().keypad && focus.finish(),
      // Once a keyboard has moved the caret, the keypad types there.
      onKeyPress: ({ nativeEvent }) => CARET_KEY.test(nativeEvent.key) && focus.noteTyped(value),
      blurOnSubmit: false,
      onSubmitEditing: () => focus.next(keypadFields),
    }),
  };

  return { view, box, keypad, current: keypad ? active : focused, inputProps, secondFinger };
}
