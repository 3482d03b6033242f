import { useNavigation } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Delete from 'lucide-react-native/icons/delete';
import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { FieldOrderContext, useForm, useTyping } from './form';
import { BACKSPACE } from './reducer';
import { createRollover, type Rollover } from './rollover';
import { useWords } from '../../i18n/use-words';
import { Icon } from '../icon';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { RADIUS, space, themed } from '../theme';
import { dismissToast } from '../toast';
import { Touchable, type TouchableProps } from '../touchable';
import { useElapsed } from '../use-elapsed';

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
      keepsTyping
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
export function Keypad({ docked }: { docked?: boolean }) {
  const styles = useStyles();
  const { t, f } = useWords();
  const form = useForm();
  const order = use(FieldOrderContext);
  const [rollover] = useState(createRollover);

  const character = (key: string, name = key, label?: string) => (
    <Key
      key={key}
      testID={`key-${name}`}
      rollover={rollover}
      aria-label={label}
      onPress={() => form.press(key)}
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
            onPress={() => form.press(BACKSPACE)}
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
            onPress={form.finish}
          >
            <Icon shape={ChevronsDown} tone="text" size={24} />
          </Key>
        )}
        <Key
          testID="key-next"
          rollover={rollover}
          onPress={() => form.next(order)}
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
}

/** The dock may open under the finger, so it lets the second half of a double tap pass. */
const DOUBLE_TAP_MS = 400;

function OpenDock() {
  const styles = useStyles();
  const form = useForm();
  const navigation = useNavigation();
  const armed = useElapsed(DOUBLE_TAP_MS);
  useEffect(dismissToast, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      form.finish();
      return navigation.isFocused();
    });
    return () => back.remove();
  }, [form, navigation]);

  return (
    <View style={styles.dock} {...KEEP_FOCUS}>
      <Keypad docked />
      {!armed && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Shows the keypad along the bottom while a field wants it. Android's Back puts it away. */
export function KeypadDock() {
  return useTyping((state) => state.keypad) && <OpenDock />;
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
