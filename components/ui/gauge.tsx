import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, type DimensionValue } from 'react-native';

import { Figure } from './figure';
import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { themed } from './theme';

interface Span {
  min: number;
  max: number;
}

interface Props {
  label: string;
  /** Undefined while there is no reading. */
  value: number | undefined;
  valueText: string;
  unit?: string;
  scale: Span;
  window: Span;
  windowText: string;
  outside: boolean;
  /** Where the true value is likely to lie, drawn as a bracket under the scale. */
  bracket?: Span;
  bracketText?: string;
  bracketTestID?: string;
  testID?: string;
}

function Ticks() {
  const styles = useStyles();
  return Array.from({ length: 7 }, (_, i) => <View key={i} style={styles.tick} />);
}

/** A pointer against its window. */
export function Gauge({
  label,
  value,
  valueText,
  unit,
  scale,
  window,
  windowText,
  outside,
  bracket,
  bracketText,
  bracketTestID,
  testID,
}: Props) {
  const styles = useStyles();
  const share = (at: number) =>
    Math.min(1, Math.max(0, (at - scale.min) / (scale.max - scale.min)));
  const percent = (part: number): DimensionValue => `${100 * part}%`;
  const across = ({ min, max }: Span) => ({
    left: percent(share(min)),
    right: percent(1 - share(max)),
  });
  return (
    <Column gap="none" accessible>
      <Row spread wrap gap="none">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="small" tone="muted">
          {windowText}
        </Text>
      </Row>
      <Row>
        <Figure
          value={valueText}
          unit={unit}
          size="title"
          tone={outside ? 'warning' : 'text'}
          testID={testID}
        />
        {outside && <Icon shape={TriangleAlert} tone="warning" size={16} />}
      </Row>
      <View style={styles.scale}>
        <View style={[styles.window, across(window)]} />
        <Ticks />
        {value !== undefined && (
          <View
            style={[
              styles.pointer,
              outside && styles.pointerOutside,
              { left: percent(share(value)) },
            ]}
          />
        )}
        {bracket && <View style={[styles.bracket, across(bracket)]} />}
      </View>
      {bracketText !== undefined && (
        <Text variant="small" tone="accent" testID={bracketTestID}>
          {bracketText}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  scale: {
    height: 13,
    marginTop: 6,
    marginBottom: 9,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderColor: colours.edge,
  },
  tick: { width: 1, height: 4, backgroundColor: colours.edge },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colours.band,
    borderColor: colours.edge,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  pointer: {
    position: 'absolute',
    top: -4,
    bottom: -2,
    width: 4,
    marginLeft: -2,
    backgroundColor: colours.text,
  },
  pointerOutside: { backgroundColor: colours.warning },
  bracket: {
    position: 'absolute',
    bottom: -8,
    height: 5,
    borderColor: colours.accent,
    borderWidth: 2,
    borderTopWidth: 0,
  },
}));
