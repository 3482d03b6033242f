import type { TextInputProps } from 'react-native';

import { afterPaint } from './after-paint';
import type { Entry } from './key-edit';

/** On the web `selectTextOnFocus` acts a moment late, and would select a digit typed meanwhile. */
export const SELECT_ON_FOCUS: TextInputProps = {};

export function selectAll(input: unknown): void {
  if (input instanceof HTMLInputElement) input.select();
}

export const entryIn = (input: unknown): Entry | null =>
  input instanceof HTMLInputElement
    ? { text: input.value, start: input.selectionStart ?? 0, end: input.selectionEnd ?? 0 }
    : null;

/** Whatever the user does next begins with one of these. */
const NEXT_ACTION = ['pointerdown', 'keydown', 'click', 'focusout', 'visibilitychange'];

/** A browser's undo knows nothing of assigned text, and would splice old digits into it. */
function refuseUndo(event: InputEvent) {
  if (event.inputType.startsWith('history')) event.preventDefault();
}

/** Paints the key before the app works on it, but has the app `take` it before any other action. */
export function echo(input: unknown, { text, start, end }: Entry, take: () => void): void {
  if (!(input instanceof HTMLInputElement)) return take();
  // React tells an edit by the last value that was assigned, and would not see `setRangeText`.
  input.value = text;
  input.setSelectionRange(start, end);
  input.addEventListener('beforeinput', refuseUndo);

  const waiting = new AbortController();
  function takeOnce() {
    if (waiting.signal.aborted) return;
    waiting.abort();
    take();
  }
  const listening = { capture: true, signal: waiting.signal };
  for (const type of NEXT_ACTION) window.addEventListener(type, takeOnce, listening);
  // A paste or dictation reports the whole text, this key included.
  input.addEventListener('input', () => waiting.abort(), listening);
  void afterPaint().then(takeOnce);
}
