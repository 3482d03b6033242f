import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useForm } from './form-focus';
import { Icon } from './icon';
import { nameDialog } from './name-dialog';
import { Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed, TOUCH, useColours } from './theme';

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each option gets this, a hyphen and its value. */
  testID: string;
}

function OptionText({ label, detail }: Option<string>) {
  return (
    <Row grow wrap spread style={{ rowGap: 0 }}>
      <Text variant={detail ? 'strong' : 'label'}>{label}</Text>
      {detail !== undefined && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** The library's trigger and rows have no role, so ours are drawn inside them. */
export function Picker<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>) {
  const styles = useStyles();
  const colours = useColours();
  const { focus } = useForm();
  const { height } = useWindowDimensions();
  const chosen = options.find((option) => option.value === value) ?? options[0];
  return (
    <Dropdown
      mode="auto"
      testID={testID}
      data={options.map((option) => ({ ...option, testID: `${testID}-${option.value}` }))}
      labelField="label"
      valueField="value"
      itemTestIDField="testID"
      placeholder=""
      onChange={(option: Option<Value>) => focus.isLocked() || onChange(option.value)}
      autoScroll={false}
      inverted={false}
      maxHeight={0.7 * height}
      activeColor={colours.accentTint}
      backgroundColor={colours.scrim}
      containerStyle={styles.list}
      selectedTextStyle={styles.hidden}
      placeholderStyle={styles.hidden}
      flatListProps={{
        role: 'group',
        accessibilityLabel: label,
        onLayout: () => nameDialog(label),
      }}
      renderRightIcon={() => null}
      renderLeftIcon={(open) => (
        <Row
          accessible
          role="button"
          aria-label={`${label}: ${chosen.label} ${chosen.detail ?? ''}`.trim()}
          aria-expanded={open}
          style={[styles.row, styles.trigger]}
        >
          <OptionText {...chosen} />
          <Icon shape={ChevronDown} />
        </Row>
      )}
      renderItem={(option: Option<Value>) => (
        <Row
          accessible
          role="radio"
          aria-checked={option.value === value}
          style={[styles.row, option.value === value ? styles.ticked : styles.unticked]}
        >
          <OptionText {...option} />
          {option.value === value && <Icon shape={Check} tone="accent" />}
        </Row>
      )}
    />
  );
}

const useStyles = themed((colours) => {
  const box = { borderWidth: 1, borderColor: colours.edge, borderRadius: RADIUS };
  return {
    row: { minHeight: TOUCH, paddingHorizontal: space.m, paddingVertical: space.xs },
    ticked: { backgroundColor: colours.accentTint },
    unticked: { paddingRight: space.m + 20 + space.s },
    trigger: { ...box, flex: 1, backgroundColor: colours.well },
    list: { ...box, backgroundColor: colours.panel, overflow: 'hidden' },
    hidden: { display: 'none' },
  };
});
