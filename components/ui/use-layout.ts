import { createContext, use } from 'react';
import type { ScaledSize } from 'react-native';

import { OWN_TEXT_SCALE } from './text-scale';

/** The breakpoints. Larger text leaves less room, so it counts as a smaller screen. */
export function layoutFor({ width, height, fontScale }: Omit<ScaledSize, 'scale'>) {
  const textScale = Math.max(1, fontScale * OWN_TEXT_SCALE);
  const room = width / textScale;
  return {
    textScale,
    /** A rail, and a form beside its results. */
    tablet: room >= 700,
    /** Panels side by side. */
    wide: room >= 960,
    /** Three fields to a line. */
    roomy: room >= 1200,
    /** No room for columns at all. */
    cramped: room < 320,
    /** No room to pin anything but the keypad. */
    short: height / textScale < 520,
  };
}

export const LayoutContext = createContext(layoutFor({ width: 0, height: 0, fontScale: 1 }));

export const useLayout = () => use(LayoutContext);
