import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { StatusBar, TextInput, useWindowDimensions, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { Icon } from './icon';
import { nameDialog } from './name-dialog';
import { Sheet } from './sheet';
import { Column, Row } from './stack';
import { Text, useTextStyles } from './text';
import { RADIUS, space, themed, TOUCH, useColours } from './theme';
import { Touchable } from './touchable';
import { useForm } from './typing/form';
import { useVoiceOver } from './use-voice-over';
import { useWords } from '../i18n/use-words';

/** A longer list opens with a search box. */
const MOST_WITHOUT_SEARCH = 10;

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  label: string;
  /** Shows the label above, as a field does. Otherwise it is only spoken. */
  labelled?: boolean;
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

function Trigger({ option, ...props }: ViewProps & { option: Option<string> }) {
  const styles = useStyles();
  return (
    <Row style={[styles.row, styles.trigger]} {...props}>
      <OptionText {...option} />
      <Icon shape={ChevronDown} />
    </Row>
  );
}

function OptionRow({
  option,
  ticked,
  style,
  ...props
}: ViewProps & { option: Option<string>; ticked: boolean }) {
  const styles = useStyles();
  return (
    <Row style={[styles.row, ticked ? styles.ticked : styles.unticked, style]} {...props}>
      <OptionText {...option} />
      {ticked && <Icon shape={Check} tone="accent" />}
    </Row>
  );
}

type ListProps<Value> = Props<Value> & { chosen: Option<Value>; spoken: string };

/** The library's trigger and rows have no role, so ours are drawn inside them. */
function DropdownList<Value extends string>({
  label,
  options,
  chosen,
  spoken,
  onChange,
  testID,
}: ListProps<Value>) {
  const styles = useStyles();
  const type = useTextStyles();
  const colours = useColours();
  const { t } = useWords();
  const { height } = useWindowDimensions();
  const dropdown = useRef<IDropdownRef>(null);
  const [{ search, cursor }, setSearch] = useState({ search: '', cursor: 0 });

  const searchable = options.length > MOST_WITHOUT_SEARCH;
  const sought = search.trim().toLowerCase();
  const rank = (option: Option<Value>) => Number(option.label.toLowerCase() !== sought);
  const found = options
    .filter((option) => option.label.toLowerCase().includes(sought))
    .sort((a, b) => rank(a) - rank(b));

  const searchBox = (
    <TextInput
      autoFocus
      testID={`${testID}-search`}
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      placeholderTextColor={colours.muted}
      autoCorrect={false}
      value={search}
      onChangeText={(text) => setSearch({ search: text, cursor: 0 })}
      onKeyPress={({ nativeEvent: { key } }) => {
        const moved = cursor + Number(key === 'ArrowDown') - Number(key === 'ArrowUp');
        if (moved !== cursor && moved in found) setSearch({ search, cursor: moved });
      }}
      onSubmitEditing={() => {
        if (cursor in found) onChange(found[cursor].value);
        dropdown.current?.close();
      }}
      style={[type.body, type.text, styles.row, styles.search]}
    />
  );

  return (
    <Dropdown
      ref={dropdown}
      mode="auto"
      testID={testID}
      data={found.map((option) => ({ ...option, testID: `${testID}-${option.value}` }))}
      labelField="label"
      valueField="value"
      itemTestIDField="testID"
      placeholder=""
      search={searchable}
      renderInputSearch={() => searchBox}
      onFocus={() => setSearch({ search: '', cursor: 0 })}
      onChange={(option: Option<Value>) => onChange(option.value)}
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
        <Trigger
          accessible
          role="button"
          aria-label={spoken}
          aria-expanded={open}
          option={chosen}
        />
      )}
      renderItem={(option: Option<Value>) => (
        <OptionRow
          accessible
          role="radio"
          aria-checked={option.value === chosen.value}
          option={option}
          ticked={option.value === chosen.value}
          style={searchable && option.value === found.at(cursor)?.value && styles.cursor}
        />
      )}
    />
  );
}

/** The dropdown wraps its list in one accessible view, and VoiceOver never looks inside such a view. */
function SheetList<Value extends string>({
  label,
  options,
  chosen,
  spoken,
  onChange,
  testID,
}: ListProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable testID={testID} aria-label={spoken} onPress={() => setOpen(true)}>
        <Trigger option={chosen} />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {options.map((option) => (
            <Touchable
              key={option.value}
              testID={`${testID}-${option.value}`}
              role="radio"
              aria-checked={option === chosen}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            >
              <OptionRow option={option} ticked={option === chosen} />
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

export function Picker<Value extends string>(props: Props<Value>) {
  const { label, labelled, options, value, onChange } = props;
  const form = useForm();
  const List = useVoiceOver() ? SheetList : DropdownList;
  const chosen = options.find((option) => option.value === value) ?? options[0];

  function choose(picked: Value) {
    form.dispatch({ type: 'startOver' });
    if (!form.isLocked()) onChange(picked);
  }

  const spoken = `${label}: ${chosen.label} ${chosen.detail ?? ''}`.trim();
  const list = <List {...props} chosen={chosen} spoken={spoken} onChange={choose} />;
  if (!labelled) return list;
  return (
    <Column style={{ rowGap: 2 }}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {list}
    </Column>
  );
}

const useStyles = themed((colours) => {
  const box = { borderWidth: 1, borderColor: colours.edge, borderRadius: RADIUS };
  return {
    row: { minHeight: TOUCH, paddingHorizontal: space.m, paddingVertical: space.xs },
    ticked: { backgroundColor: colours.accentTint },
    unticked: { paddingRight: space.m + 20 + space.s },
    cursor: { borderLeftWidth: 3, borderColor: colours.accent, paddingLeft: space.m - 3 },
    search: { backgroundColor: colours.well, borderBottomWidth: 1, borderColor: colours.edge },
    trigger: { ...box, width: '100%', backgroundColor: colours.well },
    list: {
      ...box,
      // The library adds Android's status bar to a position that, edge to edge, already counts it.
      top: -(StatusBar.currentHeight ?? 0),
      backgroundColor: colours.panel,
      overflow: 'hidden',
    },
    hidden: { display: 'none' },
  };
});
