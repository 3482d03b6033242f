// Lays a rendered tree out as React Native does: with Yoga, all its errata on, and the app's own font.

import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { StyleSheet } from 'react-native';

const { Yoga, openFont } = globalThis;

const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(0);

const fontOf = memoize((family) => openFont(`assets/fonts/${family}.ttf`));
const emsOf = memoize(
  (family, word) => fontOf(family).layout(word, ['tnum']).advanceWidth / fontOf(family).unitsPerEm,
  (family, word) => family + word,
);

const styleOf = (element) => StyleSheet.flatten(element.props.style) ?? {};

function wordsIn(element, outer, scale) {
  const style = { ...outer, ...styleOf(element) };
  return (element.children ?? []).flatMap((child) =>
    typeof child === 'string'
      ? (child.match(/[ \n]|[^ \n–]+–?|–/g) ?? []).map((word) => ({
          word,
          width: word === '\n' ? 0 : emsOf(style.fontFamily, word) * style.fontSize * scale,
          height: style.lineHeight * scale,
        }))
      : wordsIn(child, style, scale),
  );
}

function wrapped(words, room) {
  const lines = [{ width: 0, height: 0 }];
  for (const { word, width, height } of words) {
    const line = lines.at(-1);
    if (word === '\n' || (word !== ' ' && line.width > 0 && line.width + width > room + 0.01))
      lines.push({ width, height });
    else Object.assign(line, { width: line.width + width, height: Math.max(line.height, height) });
  }
  return {
    width: Math.min(room, Math.max(...lines.map(({ width }) => width))),
    height: sumBy(lines, 'height'),
  };
}

const constant = (kind, value) =>
  Yoga[`${kind}_${value.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`];
const KEYWORDS = {
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  alignContent: 'ALIGN',
  display: 'DISPLAY',
  overflow: 'OVERFLOW',
};

function setStyle(node, name, value) {
  const setter = `set${name[0].toUpperCase()}${name.slice(1)}`;
  const [, box, edge] =
    /^(margin|padding|border)(|Top|Bottom|Left|Right|Horizontal|Vertical)(?:Width)?$/.exec(name) ??
    [];
  if (box)
    node[`set${box[0].toUpperCase()}${box.slice(1)}`](constant('EDGE', edge || 'all'), value);
  else if (name in KEYWORDS) node[setter](constant(KEYWORDS[name], value));
  else if (name === 'position') node.setPositionType(constant('POSITION_TYPE', value));
  else if (/^(top|bottom|left|right)$/.test(name)) node.setPosition(constant('EDGE', name), value);
  else if (/gap$/i.test(name)) node.setGap(constant('GUTTER', name.slice(0, -3) || 'all'), value);
  else if (/^flex|^(min|max)?(width|height)$/i.test(name)) node[setter](value);
}

/** What the native side adds, or Jest's mocks leave out. */
const NATIVE_STYLES = {
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  RNCSafeAreaProvider: { flex: 1 },
};

const isListCell = (element) =>
  element.props?.index !== undefined && styleOf(element).position === 'absolute';

/** FlashList places its rows by measuring them, which comes to the same as letting them flow. */
const inFlow = (element) =>
  (isListCell(element) || element.children?.some(isListCell)) && {
    position: 'relative',
    top: 0,
    width: undefined,
    height: undefined,
  };

function build(element, fontScale, modals, extraStyle) {
  if (typeof element === 'string') throw new Error(`“${element}” stands outside a Text`);
  const { type, props } = element;
  const node = Yoga.Node.create(config);
  const style = {
    ...NATIVE_STYLES[type],
    ...styleOf(element),
    ...StyleSheet.flatten(extraStyle),
    ...inFlow(element),
  };
  for (const [name, value] of Object.entries(style))
    if (value !== undefined) setStyle(node, name, value);

  if (type === 'Text' || type === 'TextInput') {
    const text = type === 'Text' ? element : { props, children: [props.value || ' '] };
    const words = style.fontFamily
      ? wordsIn(text, {}, props.allowFontScaling === false ? 1 : fontScale)
      : [];
    node.setMeasureFunc((width) => wrapped(words, Number.isNaN(width) ? Infinity : width));
    return { type, props, style, node, words, children: [] };
  }

  const inner = /Svg|^sk/i.test(type) ? [] : (element.children ?? []).filter(Boolean);
  modals.push(...inner.filter((child) => child.type === 'Modal'));
  const children = (type === 'RNSScreenStack' ? inner.slice(-1) : inner)
    .filter((child) => child.type !== 'Modal')
    .map((child) => build(child, fontScale, modals, props.contentContainerStyle));
  children.forEach((child, i) => node.insertChild(child.node, i));
  return { type, props, style, node, children };
}

function placed({ node, children, ...element }, parent) {
  if (element.style.display === 'none') return [];
  const { left, top, width, height } = node.getComputedLayout();
  const box = {
    ...element,
    parent,
    x: (parent?.x ?? 0) + left,
    y: (parent?.y ?? 0) + top,
    width,
    height,
  };
  return [box, ...children.flatMap((child) => placed(child, box))];
}

/** The boxes of the screen, and then those of each modal over it, in the window's coordinates. */
export function layOut(tree, { width, height, fontScale }) {
  const layers = [{ children: [tree].flat() }];
  const boxes = [];
  for (const { children } of layers) {
    const root = build({ type: 'View', props: {}, children }, fontScale, layers);
    root.node.calculateLayout(width, height);
    boxes.push(placed(root));
    root.node.freeRecursive();
  }
  return boxes;
}
