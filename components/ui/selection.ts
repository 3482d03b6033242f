import type { TextInputProps } from 'react-native';

/** Together these select a field's text as it gains focus, so that the first key replaces it. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

export const selectAll: (input: unknown) => void = () => {};
