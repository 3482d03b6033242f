import { BACKSPACE, NOT_TYPING, typingReducer, withKey } from '@/components/ui/typing/reducer';

/** Plays keypad keys and events, each `gapMs` after the last, on a field that was just tapped. */
function typed(text, script, gapMs = 1000) {
  let state = NOT_TYPING;
  for (const [i, step] of [TAP, ...script].entries()) {
    if (typeof step === 'string') text = withKey(text, state.caret, step);
    state = typingReducer(
      state,
      typeof step === 'string' ? { type: 'keypadKey' } : { text, ...step },
      i * gapMs,
    );
  }
  return text;
}

const TAP = { type: 'enter', field: 'lime', keypad: true };
const caretAt = (start) => ({ type: 'caretMoved', start, end: start });

test.each([
  ['the first key replaces the value', '150', ['1', '4'], '14'],
  ['Backspace only shortens it', '150', [BACKSPACE, '2'], '152'],
  ['a second tap starts over', '0', ['4', TAP, '5'], '5'],
  ['a late report of the focus does not', '0', ['4', { ...TAP, type: 'focus' }, '5'], '45'],
  ['keys go to the caret', '1345', [caretAt(3), BACKSPACE, '9', '9'], '13995'],
])('%s', (_, text, script, expected) => {
  expect(typed(text, script)).toBe(expected);
});

test('the caret that a tap or an earlier key echoes is not followed', () => {
  expect(typed('150', [caretAt(3), '1', '2', caretAt(1), '3'], 50)).toBe('123');
});
