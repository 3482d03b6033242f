export const BACKSPACE = '';

/** A field's text, and the part of it that is selected. */
export interface Entry {
  text: string;
  start: number;
  end: number;
}

export const caretAtEnd = (text: string): Entry => ({ text, start: text.length, end: text.length });

export function afterKey({ text, start, end }: Entry, key: string): Entry {
  const from = key === BACKSPACE && start === end ? Math.max(0, start - 1) : start;
  const caret = from + key.length;
  return { text: text.slice(0, from) + key + text.slice(end), start: caret, end: caret };
}

/** The first key replaces a value that the user did not type, but Backspace only shortens it. */
export function afterFirstKey(entry: Entry, key: string): Entry {
  if (key !== BACKSPACE) return caretAtEnd(key);
  const allSelected = entry.end - entry.start === entry.text.length;
  return afterKey(allSelected ? caretAtEnd(entry.text) : entry, key);
}
