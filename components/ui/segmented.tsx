import { Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** Each option gets this, a hyphen and its value. */
  testID: string;
  /** Only as wide as its words. In a row it must be: there Yoga gives growing options all the width. */
  hug?: boolean;
  /** One option to a line. */
  stacked?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  testID,
  hug,
  stacked,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" wrap style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          testID={`${testID}-${option}`}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            !hug && styles.growing,
            stacked && styles.stacked,
            option === value && styles.chosen,
          ]}
        >
          <Text variant="label" tone={option === value ? 'accent' : 'muted'} align="center">
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  group: { backgroundColor: colours.raised, borderRadius: RADIUS, maxWidth: '100%' },
  growing: { flexGrow: 1 },
  stacked: { width: '100%', paddingHorizontal: 0 },
  option: {
    paddingHorizontal: space.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colours.accentTint, borderColor: colours.accent },
}));
