import { memo } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldMessage } from './field-message';
import { Text, useTextStyles } from './text';
import { RADIUS, space, themed, TOUCH, useColours } from './theme';
import { useHandler } from './use-handler';
import { useLayout } from './use-layout';
import { useTyping, type Typing } from './use-typing';

type InputOptions = Pick<TextInputProps, 'inputMode' | 'maxLength' | 'multiline' | 'placeholder'>;

export interface FieldProps extends Typing, InputOptions {
  label: string;
  unit?: string;
  error?: string;
  warning?: string;
  hint?: string;
  /** For a value that the user has yet to look at. */
  faint?: boolean;
  /** Without the lines above and below; the label is then only spoken. */
  bare?: boolean;
}

const FieldView = memo(function FieldView({
  id,
  label,
  value,
  onChange,
  onLeave,
  autoFocus,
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
  const { view, box, keypad, current, inputProps, secondFinger } = useTyping({
    id,
    value,
    onChange,
    onLeave,
    autoFocus,
  });

  const tone = error ? 'danger' : warning ? 'warning' : 'muted';
  const message = error ?? warning ?? hint;
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!bare && (
        <Text variant="small" tone="muted">
          {label}
        </Text>
      )}
      <View style={styles.box} {...(keypad && secondFinger)}>
        <TextInput
          ref={box}
          testID={`input-${id}`}
          aria-label={unit ? `${label}, ${unit}` : label}
          aria-invalid={error !== undefined}
          aria-describedby={bare ? undefined : `message-${id}`}
          accessibilityHint={message}
          autoComplete="off"
          autoCorrect={input.multiline ?? false}
          placeholderTextColor={colours.muted}
          style={[
            keypad ? type.title : type.body,
            faint ? type.muted : type.text,
            styles.input,
            input.multiline && styles.multiline,
            unit ? { paddingRight: space.l + 8 * unit.length * textScale } : null,
            current && styles.active,
            error !== undefined && styles.invalid,
          ]}
          {...inputProps}
          {...input}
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
