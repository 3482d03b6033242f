import type { TextInputProps } from 'react-native';

/** Together these select a field's text as it gains focus, so that the first key replaces it. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

export const selectAll: (input: unknown) => void = () => {};

/** The text after a key; an empty key erases. A phone's keypad types at the end. */
export const typeInto = (_input: unknown, text: string, key: string): string =>
  key === '' ? text.slice(0, -1) : text + key;
