import type { LayoutRectangle, View } from 'react-native';

/** Where a view is, in the coordinates of touches. A phone measures within the call. */
export function touchArea(view: View): LayoutRectangle {
  let area = { x: 0, y: 0, width: 0, height: 0 };
  view.measure((_left, _top, width, height, x, y) => (area = { x, y, width, height }));
  return area;
}
