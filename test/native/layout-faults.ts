import { TOUCH } from '@/components/ui/theme';

const SLACK = 0.6;

const ancestorsOf = (box) => (box.parent ? [box.parent, ...ancestorsOf(box.parent)] : []);
const scrollerOf = (box) => ancestorsOf(box).find(({ type }) => type === 'RCTScrollView');

const isControl = ({ type, props }) =>
  type === 'TextInput' || ['button', 'radio', 'switch'].includes(props.role);
const textOf = ({ words = [] }) =>
  words
    .map(({ word }) => word)
    .join('')
    .trim();
const nameOf = (box) => box.props.testID ?? box.props['aria-label'] ?? (textOf(box) || box.type);

const shared = (a, b, start, size) =>
  Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]);

/** Whatever scrolls may lie below the screen, but not beside it. */
function sticksOut(box) {
  let scrolls = false;
  return ancestorsOf(box).some((frame) => {
    scrolls ||= frame.type === 'RCTScrollView';
    if (frame.parent && !frame.style.overflow && !isControl(frame)) return false;
    return (
      shared(box, frame, 'x', 'width') < box.width - SLACK ||
      (!scrolls && shared(box, frame, 'y', 'height') < box.height - SLACK)
    );
  });
}

/** Names each control or text that is off screen, collapsed, broken in mid-word or under another. */
export function faultsIn(boxes) {
  const controls = boxes.filter(isControl);
  const texts = boxes.filter((box) => box.type === 'Text' && textOf(box));
  const scrollers = boxes.filter(({ type }) => type === 'RCTScrollView');
  const parts = [...controls, ...texts];

  // A toast may cover anything. What is placed on a control on purpose may cover it, but not its words.
  const covers = (a, b) =>
    [a, ...ancestorsOf(a)].some(
      ({ style, parent, props }) =>
        props.role === 'status' ||
        (style.position === 'absolute' && isControl(b) && parent === b.parent),
    );
  const overlap = (a, b) =>
    shared(a, b, 'x', 'width') > SLACK &&
    shared(a, b, 'y', 'height') > SLACK &&
    scrollerOf(a) === scrollerOf(b) &&
    !(ancestorsOf(b).includes(a) || covers(a, b) || covers(b, a));

  return [
    ...[...controls, ...scrollers]
      .filter(({ width, height }) => Math.min(width, height) < TOUCH - SLACK)
      .map((box) => `collapsed: ${nameOf(box)}`),
    ...[...parts, ...scrollers].filter(sticksOut).map((box) => `off screen: ${nameOf(box)}`),
    ...texts.flatMap(({ words, width }) =>
      words.filter((word) => word.width > width + SLACK).map(({ word }) => `broken: ${word}`),
    ),
    ...parts.flatMap((a, i) =>
      parts
        .slice(i + 1)
        .filter((b) => overlap(a, b))
        .map((b) => `overlapping: ${nameOf(a)} and ${nameOf(b)}`),
    ),
  ];
}
