// Where the next key goes. The text is not here: its owner holds it, and a key is an edit to it.

export const BACKSPACE = '';

/** Counted from the end of the text, so that typing never moves it. */
export interface Caret {
  fromEnd: number;
  /** Characters selected before it. With `all`, the next key starts the value over. */
  selected: number | 'all';
}

export interface TypingState {
  /** It outlasts the platform's focus, which a tap on a button may take. */
  field: string | null;
  keypad: boolean;
  caret: Caret;
  /** [ms] Until then, a caret that the platform reports is a late echo of a tap or a key. */
  caretHeldUntil: number;
}

export type TypingEvent =
  /** `enter` is a tap or Next. `focus` is the platform's report, which may come keys later. */
  | { type: 'enter' | 'focus'; field: string; keypad: boolean }
  | { type: 'startOver' | 'keypadKey' | 'keyboardKey' | 'leave' }
  | { type: 'textChanged'; before: string; after: string }
  | { type: 'caretMoved'; text: string; start: number; end: number };

const ECHO_MS = 500;

const wholeValue = (): Caret => ({ fromEnd: 0, selected: 'all' });

export const NOT_TYPING: TypingState = {
  field: null,
  keypad: false,
  caret: wholeValue(),
  caretHeldUntil: 0,
};

export function typingReducer(state: TypingState, event: TypingEvent, nowMs: number): TypingState {
  const held = (caret: Caret) => ({ ...state, caret, caretHeldUntil: nowMs + ECHO_MS });
  switch (event.type) {
    case 'focus':
    case 'enter':
      if (event.type === 'focus' && event.field === state.field) return state;
      return { ...held(wholeValue()), field: event.field, keypad: event.keypad };
    case 'startOver':
      return state.field === null ? state : held(wholeValue());
    case 'keypadKey':
      return held({ ...state.caret, selected: 0 });
    case 'keyboardKey':
      return { ...state, caretHeldUntil: 0 };
    case 'textChanged': {
      let { fromEnd } = state.caret;
      while (fromEnd > 0 && !event.after.endsWith(event.before.slice(-fromEnd))) fromEnd -= 1;
      return { ...state, caret: { fromEnd, selected: 0 }, caretHeldUntil: 0 };
    }
    case 'caretMoved': {
      const { text, start, end } = event;
      const shown = selectionIn(text, state.caret);
      if (nowMs < state.caretHeldUntil || (shown.start === start && shown.end === end))
        return state;
      return {
        ...state,
        caret: { fromEnd: Math.max(0, text.length - end), selected: end - start },
      };
    }
    case 'leave':
      return NOT_TYPING;
  }
}

export function selectionIn(text: string, { fromEnd, selected }: Caret) {
  const end = Math.max(0, text.length - fromEnd);
  return { start: selected === 'all' ? 0 : Math.max(0, end - selected), end };
}

/** A character replaces the selection. Backspace only shortens a value that was to start over. */
export function withKey(text: string, caret: Caret, key: string): string {
  const { start, end } = selectionIn(text, caret);
  const erasesOne = key === BACKSPACE && (start === end || caret.selected === 'all');
  return text.slice(0, erasesOne ? Math.max(0, end - 1) : start) + key + text.slice(end);
}
