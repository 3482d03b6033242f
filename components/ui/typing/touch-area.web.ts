import type { LayoutRectangle } from 'react-native';

/** In a browser `measure` answers later, and the next key could overtake it. */
export const touchArea = (view: Element): LayoutRectangle => view.getBoundingClientRect();
