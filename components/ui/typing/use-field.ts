import { use, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import { FieldOrderContext, useForm, useTyping, type Edit } from './form';
import { selectionIn } from './reducer';
import { overlappedTap } from './rollover';

export interface FieldText {
  /** Its testID is `input-` and this. */
  id: string;
  value: string;
  /** A field that takes the keypad has `onEdit`. One that takes the system's keyboard has `onChange`. */
  onEdit?: (edit: Edit) => void;
  onChange?: (text: string) => void;
  onLeave?: () => void;
  autoFocus?: boolean;
  inputMode?: TextInputProps['inputMode'];
}

/** Joins a text input to its screen's form. */
export function useField({
  id,
  value,
  onEdit,
  onChange,
  onLeave,
  autoFocus,
  inputMode,
}: FieldText) {
  const form = useForm();
  const order = use(FieldOrderContext);
  const keypad = onEdit !== undefined;
  const isNumber = keypad || inputMode === 'decimal';
  const caret = useTyping((state) => (state.field === id ? state.caret : null));
  const [focused, setFocused] = useState(false);
  const [focusAtOnce] = useState(() =>
    form.store.getState().field ? keypad && caret !== null : autoFocus,
  );
  const [secondFinger] = useState(() => overlappedTap(() => form.enter(id)));
  const view = useRef<View>(null);
  const input = useRef<TextInput>(null);

  const edit = (make: Edit) => (onEdit ? onEdit(make) : onChange?.(make(value)));
  const editByKeypad = useEffectEvent(edit);
  useLayoutEffect(
    () =>
      form.register(id, {
        focus: () => input.current?.focus(),
        blur: () => input.current?.blur(),
        view: () => view.current,
        edit: (make) => editByKeypad(make),
      }),
    [form, id],
  );

  // A phone reports a tap as a press, and a browser as a click.
  const startOver = () => form.enter(id, keypad);
  const taps = { onPress: startOver, onClick: startOver };

  // A browser applies each new object, so it must be new only when the caret is to be put back.
  const selection = useMemo(() => (caret ? selectionIn(value, caret) : undefined), [value, caret]);

  const inputProps: TextInputProps = {
    value,
    inputMode,
    autoFocus: focusAtOnce,
    onChangeText(after) {
      if (form.isLocked()) return;
      edit(() => after);
      if (caret) form.dispatch({ type: 'textChanged', before: value, after });
    },
    onKeyPress: () => form.dispatch({ type: 'keyboardKey' }),
    onSelectionChange({ nativeEvent }) {
      // iOS may report the caret before the edit that moved it, but it gives the text too.
      const { text, selection } = { text: value, ...nativeEvent };
      if (caret) form.dispatch({ type: 'caretMoved', text, ...selection });
    },
    onFocus() {
      setFocused(true);
      form.dispatch({ type: 'focus', field: id, keypad });
    },
    onBlur() {
      setFocused(false);
      onLeave?.();
    },
    // Not `selectTextOnFocus`: iOS skips that on `autoFocus`, and a browser applies it a key late.
    ...(isNumber && { ...taps, selection }),
    ...(keypad && {
      inputMode: 'none',
      disableKeyboardShortcuts: true,
      onPressIn: () => !form.store.getState().keypad && form.finish(),
      blurOnSubmit: false,
      onSubmitEditing: () => form.next(order),
    }),
  };

  return {
    view,
    input,
    inputProps,
    keypad,
    active: keypad ? caret !== null : focused,
    secondFinger: keypad ? secondFinger : undefined,
  };
}
