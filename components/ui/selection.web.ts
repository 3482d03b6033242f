import type { TextInputProps } from 'react-native';

/** On the web `selectTextOnFocus` acts a moment late, and would select a digit typed meanwhile. */
export const SELECT_ON_FOCUS: TextInputProps = {};

export function selectAll(input: unknown): void {
  if (input instanceof HTMLInputElement) input.select();
}
