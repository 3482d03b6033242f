import { createRollover } from '@/components/ui/typing/rollover';

/**
 * Plays fingers on a row of keys 0 to 9, as Android reports them: "1" touches key 1, "-1" lets it
 * go, and "~1" lets it go far from there. The first key's own press comes with the last lift.
 */
function typed(script) {
  const rollover = createRollover();
  let text = '';
  const views = Array.from({ length: 10 }, (_, key) => ({
    measure: (take) => take(0, 0, 56, 56, 60 * key, 500),
  }));
  views.forEach((view, key) => rollover.add(view, () => (text += key)));

  let touches = [];
  let first;
  for (const step of script.split(' ')) {
    const key = Number(step.at(-1));
    const touch = { identifier: key, pageX: 60 * key + 20, pageY: step[0] === '~' ? 300 : 520 };
    const lands = step.length === 1;
    if (touches.length === 0) first = views[key];
    touches = lands ? [...touches, touch] : touches.filter(({ identifier }) => identifier !== key);
    const event = { nativeEvent: { touches, changedTouches: [touch] } };
    if (touches.length === 0) rollover.press(first);
    rollover[lands ? 'land' : 'lift'](event, first);
  }
  return text;
}

test.each([
  ['1 -1 2 -2', '12'],
  ['1 2 -1 -2', '12'],
  ['1 2 -2 -1', '12'],
  ['1 2 -1 3 -2 4 -3 -4 5 -5', '12345'],
  ['1 2 3 -3 -2 -1', '123'],
  ['1 2 -2 2 -2 -1', '122'],
  ['1 2 -1 ~2', '1'],
])('fingers %s type %s', (script, text) => expect(typed(script)).toBe(text));
