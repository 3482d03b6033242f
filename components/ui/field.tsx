import { memo, useEffect, useRef, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldMessage } from './field-message';
import { useFocusState, useForm } from './form-focus';
import { afterFirstKey, afterKey, caretAtEnd } from './key-edit';
import { echo, entryIn, SELECT_ON_FOCUS, selectAll } from './selection';
import { Text, useTextStyles } from './text';
import { RADIUS, space, themed, TOUCH, useColours } from './theme';
import { useHandler } from './use-handler';
import { useLayout } from './use-layout';

type InputOptions = Pick<
  TextInputProps,
  'autoFocus' | 'inputMode' | 'maxLength' | 'multiline' | 'placeholder'
>;

export interface FieldProps extends InputOptions {
  /** Its testID is `input-` and this. Listed in the screen's `keypadFields`, it takes the keypad. */
  id: string;
  label: string;
  value: string;
  onChange: (text: string) => void;
  onLeave?: () => void;
  unit?: string;
  error?: string;
  warning?: string;
  hint?: string;
  /** For a value that the user has yet to look at. */
  faint?: boolean;
  /** Without the lines above and below; the label is then only spoken. */
  bare?: boolean;
}

const CARET_KEY = /^(Arrow|Home|End)/;

const FieldView = memo(function FieldView({
  id,
  label,
  value,
  onChange,
  onLeave,
  unit,
  error,
  warning,
  hint,
  faint,
  bare,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const type = useTextStyles();
  const colours = useColours();
  const { textScale } = useLayout();
  const { focus, keypadFields } = useForm();
  const keypad = keypadFields.includes(id);
  const active = useFocusState((state) => state.active === id);
  const [focused, setFocused] = useState(false);
  const view = useRef<View>(null);
  const box = useRef<TextInput>(null);
  const [autoFocus] = useState(() => {
    const current = focus.store.getState().active;
    return current === null ? input.autoFocus : keypad && current === id;
  });
  /** Turning the device may mount the field anew in the middle of a number. */
  const resuming = useRef(active && focus.wasTyped(value));

  function change(typed: string) {
    if (focus.isLocked()) return;
    focus.noteTyped(typed);
    onChange(typed);
  }

  const press = useHandler((key: string) => {
    if (focus.isLocked()) return;
    const before = entryIn(box.current) ?? caretAtEnd(value);
    const after = (keypad && !focus.wasTyped(before.text) ? afterFirstKey : afterKey)(before, key);
    focus.noteTyped(after.text);
    echo(box.current, after, () => onChange(after.text));
  });

  useEffect(
    () =>
      focus.register(id, {
        focus: () => box.current?.focus(),
        blur: () => box.current?.blur(),
        view: () => view.current,
        press,
      }),
    [focus, id, press],
  );

  const tone = error ? 'danger' : warning ? 'warning' : 'muted';
  const message = error ?? warning ?? hint;
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!bare && (
        <Text variant="small" tone="muted">
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <TextInput
          ref={box}
          testID={`input-${id}`}
          aria-label={unit ? `${label}, ${unit}` : label}
          aria-invalid={error !== undefined}
          aria-describedby={bare ? undefined : `message-${id}`}
          accessibilityHint={message}
          value={value}
          onChangeText={change}
          onFocus={({ target }) => {
            if (!resuming.current) {
              focus.noteTyped(null);
              if (keypad) selectAll(target);
            }
            resuming.current = false;
            setFocused(true);
            focus.activate(id, keypad);
          }}
          onBlur={() => {
            setFocused(false);
            onLeave?.();
          }}
          autoComplete="off"
          autoCorrect={input.multiline ?? false}
          placeholderTextColor={colours.muted}
          style={[
            keypad ? type.title : type.body,
            faint ? type.muted : type.text,
            styles.input,
            input.multiline && styles.multiline,
            unit ? { paddingRight: space.l + 8 * unit.length * textScale } : null,
            (keypad ? active : focused) && styles.active,
            error !== undefined && styles.invalid,
          ]}
          {...(keypad && {
            inputMode: 'none',
            ...SELECT_ON_FOCUS,
            // Android leaves its keyboard up unless the field that has it is blurred first.
            onPressIn: () => !focus.store.getState().keypad && focus.finish(),
            // Once a keyboard has moved the caret, the keypad types there.
            onKeyPress: ({ nativeEvent }) =>
              CARET_KEY.test(nativeEvent.key) && focus.noteTyped(value),
            blurOnSubmit: false,
            onSubmitEditing: () => focus.next(keypadFields),
          })}
          {...input}
          autoFocus={autoFocus}
        />
        <Text aria-hidden variant="note" tone="muted" style={styles.unit}>
          {unit}
        </Text>
      </View>
      {!bare && <FieldMessage id={`message-${id}`} tone={tone} text={message} />}
    </View>
  );
});

/** Redraws only when what it shows has changed, so a key press in a long form costs one field. */
export function Field({ onChange, ...shown }: FieldProps) {
  return <FieldView onChange={useHandler(onChange)} {...shown} />;
}

const useStyles = themed((colours) => ({
  field: { gap: 2 },
  box: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH,
    width: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colours.well,
    borderColor: colours.edge,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  multiline: { minHeight: 160, paddingVertical: space.m, verticalAlign: 'top' },
  active: {
    borderColor: colours.accent,
    outlineColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colours.danger, outlineColor: colours.danger },
  unit: { position: 'absolute', right: space.m, pointerEvents: 'none' },
}));
