import { router, usePathname } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import List from 'lucide-react-native/icons/list';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, View } from 'react-native';

import { useActions, useApp } from '@/store/state/hooks';

import { ConverterSwitch } from './converter-switch';
import { useWords } from '../i18n/use-words';
import { VesselMark } from '../shared/vessel-mark';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';

/** `tab` is the route's name. A phone has room for five, and reaches the others through Settings. */
export const DESTINATIONS = [
  { name: 'start', tab: 'index', href: '/', icon: Gauge },
  { name: 'heats', tab: 'heats/index', href: '/heats', icon: List },
  { name: 'trend', tab: 'trend', href: '/trend', icon: ChartLine },
  { name: 'shift', tab: 'shift', href: '/shift', icon: ClipboardList },
  { name: 'calibration', tab: null, href: '/calibration', icon: Crosshair },
  { name: 'settings', tab: 'settings', href: '/settings', icon: Settings },
  { name: 'help', tab: null, href: '/help', icon: CircleQuestionMark },
] as const;

type Destination = (typeof DESTINATIONS)[number];

/** On a phone these need the room of the tabs for their keypad. */
const FORM = /\/(setup|measure|reading|reblow|charge|tap|ladle)$/;

/** Start stays at the bottom of the stack, so Back always ends there. */
function go(from: string, to: Destination['href'], now: Date) {
  const at = to === '/shift' ? now.toISOString() : undefined;
  if (from === to) router.setParams({ number: undefined, at });
  else if (from === '/') router.navigate(to);
  else router.dismissTo(to);
}

interface ItemProps {
  destination: Destination;
  rail?: boolean;
  current: boolean;
  onOpen: (destination: Destination) => void;
}

function Item({ destination, rail, current, onOpen }: ItemProps) {
  const styles = useStyles();
  const { t } = useWords();
  const { name, icon } = destination;
  const tone = current ? 'accent' : 'muted';
  return (
    <Touchable
      testID={`nav-${name}`}
      aria-current={current && 'page'}
      accessibilityState={{ selected: current }}
      onPress={() => onOpen(destination)}
      style={[rail ? styles.railItem : styles.tab, current && styles.current]}
    >
      <Icon shape={icon} tone={tone} size={24} />
      <Text variant="tab" tone={tone}>
        {t(`nav.${name}`)}
      </Text>
    </Touchable>
  );
}

export function NavigationBar({ rail }: { rail?: boolean }) {
  const styles = useStyles();
  const { clearFilter, now } = useActions();
  const pathname = usePathname();
  const several = useApp((state) => state.header.converters.length > 1);
  function open({ name, href }: Destination) {
    if (name === 'heats') clearFilter();
    go(pathname, href, now());
  }
  if (!rail && FORM.test(pathname)) return null;

  const section =
    DESTINATIONS.find(
      ({ href }) => href !== '/' && pathname.replace('/plant/', '/settings/').startsWith(href),
    ) ?? DESTINATIONS[0];
  const current = rail || section.tab ? section.name : 'settings';
  const items = DESTINATIONS.filter(({ tab }) => rail || tab).map((destination) => (
    <Item
      key={destination.name}
      destination={destination}
      rail={rail}
      current={destination.name === current}
      onOpen={open}
    />
  ));

  return (
    <View role="navigation" style={rail ? styles.rail : styles.tabs}>
      {rail ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          {several ? (
            <ConverterSwitch stacked />
          ) : (
            <View style={styles.mark}>
              <VesselMark size={40} />
            </View>
          )}
          {items}
        </ScrollView>
      ) : (
        items
      )}
    </View>
  );
}

const useStyles = themed((colours) => {
  const bar = { backgroundColor: colours.panel, borderColor: colours.line };
  const item = { alignItems: 'center', gap: space.xs, borderColor: 'transparent' } as const;
  return {
    rail: { ...bar, width: 96, borderRightWidth: 1 },
    tabs: { ...bar, flexDirection: 'row', borderTopWidth: 1 },
    mark: { height: 61, alignItems: 'center', justifyContent: 'center' },
    railItem: { ...item, height: 72, borderLeftWidth: 3, paddingRight: 3 },
    tab: { ...item, flex: 1, height: 60, borderTopWidth: 3 },
    current: { borderColor: colours.accent },
  };
});
