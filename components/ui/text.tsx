import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { OWN_TEXT_SCALE } from './text-scale';
import { FONT_FILES, themed, type Tone } from './theme';

const type = (
  size: number,
  line: number,
  fontFamily: keyof typeof FONT_FILES,
  scale = OWN_TEXT_SCALE,
): TextStyle => ({
  fontFamily,
  fontSize: size * scale,
  lineHeight: line * scale,
  fontVariant: ['tabular-nums'],
});

const TYPE = {
  small: type(12, 16, 'Inter-Regular'),
  note: type(14, 20, 'Inter-Regular'),
  label: type(14, 20, 'Inter-SemiBold'),
  body: type(16, 23, 'Inter-Regular'),
  strong: type(16, 22, 'Inter-SemiBold'),
  title: type(20, 26, 'Inter-SemiBold'),
  figure: type(28, 34, 'Inter-SemiBold'),
};

/** These keep their size: answers and keys are large already, and tabs cannot grow. */
const FIXED_TYPE = {
  answer: type(56, 62, 'Inter-SemiBold', 1),
  pair: type(42, 62, 'Inter-SemiBold', 1),
  key: type(24, 30, 'Inter-SemiBold', 1),
  tab: type(12, 16, 'Inter-Regular', 1),
};

export const useTextStyles = themed((colours) => ({
  ...TYPE,
  ...FIXED_TYPE,
  base: { flexShrink: 1, maxWidth: '100%' },
  text: { color: colours.text },
  muted: { color: colours.muted },
  accent: { color: colours.accent },
  onAccent: { color: colours.onAccent },
  warning: { color: colours.warning },
  danger: { color: colours.danger },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
}));

interface Props extends TextProps {
  variant?: keyof typeof TYPE | keyof typeof FIXED_TYPE;
  tone?: Tone;
  align?: 'center' | 'right';
  grow?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  heading,
  style,
  ...props
}: Props) {
  const styles = useTextStyles();
  return (
    <NativeText
      allowFontScaling={variant in TYPE}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
    />
  );
}
