import type { TextInputProps } from 'react-native';

/** On the web `selectTextOnFocus` acts a moment late, and would select a digit typed meanwhile. */
export const SELECT_ON_FOCUS: TextInputProps = {};

export function selectAll(input: unknown): void {
  if (input instanceof HTMLInputElement) input.select();
}

/** The text after a key; an empty key erases. A browser tells where its caret is, so it types there. */
export function typeInto(input: unknown, text: string, key: string): string {
  if (!(input instanceof HTMLInputElement)) return text;
  const start = input.selectionStart ?? text.length;
  const end = input.selectionEnd ?? start;
  input.setRangeText(key, key === '' && start === end ? Math.max(0, start - 1) : start, end, 'end');
  return input.value;
}
