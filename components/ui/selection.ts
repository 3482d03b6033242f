import type { TextInputProps } from 'react-native';

import type { Entry } from './key-edit';

/** Together these select a field's text as it gains focus, so that the first key replaces it. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

export const selectAll: (input: unknown) => void = () => {};

/** A phone does not tell where its caret is, so its keypad types at the end. */
export const entryIn: (input: unknown) => Entry | null = () => null;

/** Shows what the keypad typed, and has the app `take` it. A phone shows only what the app holds. */
export const echo = (_input: unknown, _entry: Entry, take: () => void): void => take();
