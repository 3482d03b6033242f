import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Delete from 'lucide-react-native/icons/delete';
import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useFocusState, useForm } from './form-focus';
import { Icon } from './icon';
import { BACKSPACE } from './key-edit';
import { createRollover, type Rollover } from './rollover';
import { Column, Row } from './stack';
import { Text } from './text';
import { RADIUS, space, themed } from './theme';
import { dismissToast } from './toast';
import { Touchable, type TouchableProps } from './touchable';
import { useWords } from '../i18n/use-words';

/** In a browser, pressing a key would otherwise take the focus from the field. */
const KEEP_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

interface KeyProps extends TouchableProps {
  rollover: Rollover;
  onPress: () => void;
}

function Key({ rollover, onPress, style, ...props }: KeyProps) {
  const view = useRef<View>(null);
  useLayoutEffect(() => (view.current ? rollover.add(view.current, onPress) : undefined));
  return (
    <Touchable
      ref={view}
      tabIndex={-1}
      onPress={() => view.current && rollover.press(view.current)}
      onTouchStart={(event) => view.current && rollover.land(event, view.current)}
      onTouchEnd={rollover.lift}
      onTouchCancel={rollover.forget}
      style={[useStyles().key, style]}
      {...props}
    />
  );
}

/** Types into the active field. Docked, its Next stands at the side and it can be put away. */
export const Keypad = memo(function Keypad({ docked }: { docked?: boolean }) {
  const styles = useStyles();
  const { t, f } = useWords();
  const { focus, keypadFields } = useForm();
  const [rollover] = useState(createRollover);
  useEffect(() => void (docked && dismissToast()), [docked]);
  const press = (key: string) => focus.activeField()?.press(key);
  const character = (key: string, name = key, label?: string) => (
    <Key
      key={key}
      testID={`key-${name}`}
      rollover={rollover}
      aria-label={label}
      onPress={() => press(key)}
    >
      <Text variant="key">{key}</Text>
    </Key>
  );

  return (
    <Column
      gap="xs"
      role="group"
      aria-label={t('keypad.name')}
      style={docked && styles.docked}
      {...KEEP_FOCUS}
    >
      <Column gap="xs" style={docked && styles.digits}>
        {['789', '456', '123'].map((row) => (
          <Row key={row} gap="xs" align="stretch" style={!docked && styles.tall}>
            {[...row].map((digit) => character(digit))}
          </Row>
        ))}
        <Row gap="xs" align="stretch" style={!docked && styles.tall}>
          {character(f.decimalMark, 'point', t('keypad.point'))}
          {character('0')}
          <Key
            testID="key-backspace"
            rollover={rollover}
            aria-label={t('keypad.backspace')}
            onPress={() => press(BACKSPACE)}
          >
            <Icon shape={Delete} tone="text" size={24} />
          </Key>
        </Row>
      </Column>
      <Column gap="xs" grow={docked} style={!docked && styles.tall}>
        {docked && (
          <Key
            testID="key-hide"
            rollover={rollover}
            aria-label={t('keypad.hide')}
            onPress={focus.finish}
          >
            <Icon shape={ChevronsDown} tone="text" size={24} />
          </Key>
        )}
        <Key
          testID="key-next"
          rollover={rollover}
          onPress={() => focus.next(keypadFields)}
          style={styles.next}
        >
          <Icon shape={ArrowRight} tone="accent" size={24} />
          <Text variant="tab" tone="accent">
            {t('keypad.next')}
          </Text>
        </Key>
      </Column>
    </Column>
  );
});

/** Shows the keypad along the bottom while a field wants it. */
export function KeypadDock() {
  const styles = useStyles();
  const wanted = useFocusState((state) => state.keypad);
  return (
    wanted && (
      <View style={styles.dock}>
        <Keypad docked />
      </View>
    )
  );
}

const useStyles = themed((colours) => ({
  key: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    backgroundColor: colours.raised,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  next: { flex: 3.2, backgroundColor: colours.accentTint, borderColor: colours.accent },
  tall: { height: 68 },
  docked: { flexDirection: 'row' },
  digits: { flex: 3 },
  dock: {
    padding: space.s,
    backgroundColor: colours.panel,
    borderColor: colours.line,
    borderTopWidth: 1,
  },
}));
