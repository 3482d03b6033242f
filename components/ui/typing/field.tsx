import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLiveRegion } from '../announce';
import { Icon } from '../icon';
import { Row } from '../stack';
import { Text, useTextStyles } from '../text';
import { RADIUS, space, themed, TOUCH, useColours } from '../theme';
import { useLayout } from '../use-layout';
import { useField, type FieldText } from './use-field';

type InputOptions = Pick<TextInputProps, 'maxLength' | 'multiline' | 'placeholder'>;

export interface FieldProps extends FieldText, InputOptions {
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

export function Field({
  label,
  unit,
  error,
  warning,
  hint,
  faint,
  bare,
  maxLength,
  multiline,
  placeholder,
  ...text
}: FieldProps) {
  const styles = useStyles();
  const type = useTextStyles();
  const colours = useColours();
  const { textScale } = useLayout();
  const { view, input, keypad, active, inputProps, secondFinger } = useField(text);
  const live = useLiveRegion(active && error, 'polite');

  const { id } = text;
  const tone = error ? 'danger' : warning ? 'warning' : 'muted';
  const message = error ?? warning ?? hint;
  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!bare && (
        <Text variant="small" tone="muted">
          {label}
        </Text>
      )}
      <View style={styles.box} {...secondFinger}>
        <TextInput
          ref={input}
          testID={`input-${id}`}
          aria-label={unit ? `${label}, ${unit}` : label}
          aria-invalid={error !== undefined}
          aria-describedby={bare ? undefined : `message-${id}`}
          accessibilityHint={message}
          autoComplete="off"
          autoCorrect={multiline ?? false}
          maxLength={maxLength}
          multiline={multiline}
          placeholder={placeholder}
          placeholderTextColor={colours.muted}
          style={[
            keypad ? type.title : type.body,
            faint ? type.muted : type.text,
            styles.input,
            multiline && styles.multiline,
            unit ? { paddingRight: space.l + 8 * unit.length * textScale } : null,
            active && styles.active,
            error !== undefined && styles.invalid,
          ]}
          {...inputProps}
        />
        {unit ? (
          <Text aria-hidden variant="note" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
      {/* The line keeps its height when it is empty, so that the form holds still. */}
      {!bare && (
        <Row gap="xs" {...(error !== undefined && live)}>
          {tone !== 'muted' && <Icon shape={CircleAlert} tone={tone} size={13} />}
          <Text
            id={`message-${id}`}
            variant="small"
            tone={tone}
            grow
            align={tone === 'muted' ? 'right' : undefined}
          >
            {message ?? '\u00A0'}
          </Text>
        </Row>
      )}
    </View>
  );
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
