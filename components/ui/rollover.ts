// Browsers and phones report presses for one finger at a time. A quick typist touches the next key
// before the last is let go, and 0.25 would lose its point.

import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';

/** [dp] A finger that moves further is scrolling or pinching. */
const SLOP = 24;

type Place = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

/** Presses the keys under overlapping fingers, in the order in which those came down. */
export function createRollover() {
  const keys = new Map<View, () => void>();
  /** Where each finger came down; null once its key has been pressed. */
  const fingers = new Map<NativeTouchEvent['identifier'], Place | null>();
  let overlapping = false;

  /** By place, since Android sends every finger to the view that the first one touched. */
  function pressAt({ pageX, pageY }: Place) {
    for (const [view, press] of keys) {
      view.measure((_x, _y, width, height, left, top) => {
        if (pageX >= left && pageX < left + width && pageY >= top && pageY < top + height) press();
      });
    }
  }

  function land({ nativeEvent: { touches, changedTouches } }: GestureResponderEvent) {
    overlapping = touches.length > 1;
    if (!overlapping) fingers.clear();
    for (const { identifier, pageX, pageY } of Array.from(changedTouches)) {
      if (fingers.has(identifier)) continue;
      for (const [earlier, place] of fingers) {
        if (place) pressAt(place);
        fingers.set(earlier, null);
      }
      fingers.set(identifier, { pageX, pageY });
    }
  }

  function forget({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of Array.from(nativeEvent.changedTouches)) fingers.delete(identifier);
    // A phone still reports the first finger's press, within this same event.
    setTimeout(() => (overlapping &&= fingers.size > 0));
  }

  /** Whether the rollover has this event in hand. A mouse or a screen reader brings no touches. */
  const handles = (event?: Partial<GestureResponderEvent>) =>
    overlapping || Boolean(event?.nativeEvent?.touches?.length);

  function lift(event: GestureResponderEvent) {
    overlapping = handles(event);
    if (overlapping) {
      if (event.cancelable) event.preventDefault();
      for (const { identifier, pageX, pageY } of Array.from(event.nativeEvent.changedTouches)) {
        const place = fingers.get(identifier);
        if (place && Math.hypot(pageX - place.pageX, pageY - place.pageY) <= SLOP) pressAt(place);
      }
    }
    forget(event);
  }

  return {
    handles,
    /** For the view around the keys. */
    listeners: { onTouchStart: land, onTouchEnd: lift, onTouchCancel: forget },

    add(view: View, press: () => void) {
      keys.set(view, press);
      return () => void keys.delete(view);
    },
  };
}

export type Rollover = ReturnType<typeof createRollover>;
