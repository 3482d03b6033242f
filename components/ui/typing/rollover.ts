// Browsers and phones report presses for one still finger at a time. A quick typist touches the next
// key before the last is let go, a glove rolls, and 0.25 would lose its point.

import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';

import { touchArea } from './touch-area';

/** [dp] A finger that moves further is scrolling or pinching. */
const SLOP = 24;

type Place = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;
type Press = () => void;

const isTap = (from: Place, to: Place) =>
  Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) <= SLOP;

const changedBy = (event: GestureResponderEvent) => Array.from(event.nativeEvent.changedTouches);

/** Presses each touched key once, in the order in which the fingers came down. */
export function createRollover() {
  const keys = new Map<View, Press>();
  /** A finger loses its `key` once that has been pressed. */
  const fingers = new Map<NativeTouchEvent['identifier'], Place & { key?: View }>();
  /** A key that the browser may yet click, though its touch has pressed it. */
  let answered: View | undefined;

  const keyAt = ({ pageX, pageY }: Place) =>
    [...keys.keys()].find((key) => {
      const { x, y, width, height } = touchArea(key);
      return pageX >= x && pageX < x + width && pageY >= y && pageY < y + height;
    });

  function spend(finger: { key?: View }) {
    if (finger.key) keys.get(finger.key)?.();
    finger.key = undefined;
  }

  function forget(event: GestureResponderEvent) {
    for (const { identifier } of changedBy(event)) fingers.delete(identifier);
  }

  return {
    forget,

    add(key: View, press: Press) {
      keys.set(key, press);
      return () => void keys.delete(key);
    },

    land(event: GestureResponderEvent, touched: View) {
      const alone = event.nativeEvent.touches.length === 1;
      if (alone) fingers.clear();
      answered = undefined;
      for (const { identifier, pageX, pageY } of changedBy(event)) {
        if (fingers.has(identifier)) continue;
        fingers.forEach(spend);
        // Android sends every finger to the view that the first one touched.
        fingers.set(identifier, { pageX, pageY, key: alone ? touched : keyAt({ pageX, pageY }) });
      }
    },

    lift(event: GestureResponderEvent) {
      if (event.cancelable) event.preventDefault();
      for (const touch of changedBy(event)) {
        const finger = fingers.get(touch.identifier);
        if (!finger || !isTap(finger, touch)) continue;
        if (event.cancelable === false) answered = finger.key;
        spend(finger);
      }
      forget(event);
    },

    /** The platform's own press: of a mouse or screen reader, or on a phone just before `lift`. */
    press(key: View) {
      if (key === answered) answered = undefined;
      else if (fingers.size === 0) spend({ key });
      else [...fingers.values()].filter((finger) => finger.key === key).forEach(spend);
    },
  };
}

export type Rollover = ReturnType<typeof createRollover>;

/** Listeners that notice a tap which began while another finger was down. */
export function overlappedTap(onTap: Press) {
  let start: Place | undefined;
  return {
    onTouchStart(event: GestureResponderEvent) {
      const [{ pageX, pageY }] = changedBy(event);
      start = event.nativeEvent.touches.length > 1 ? { pageX, pageY } : undefined;
    },
    onTouchEnd(event: GestureResponderEvent) {
      if (start && isTap(start, changedBy(event)[0])) onTap();
    },
  };
}
