import { Stack, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { learnedOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { PhoneConverterSwitch } from './converter-switch';
import { CrashBoundary } from './crash-boundary';
import { DESTINATIONS, NavigationBar } from './navigation-bar';
import { ReplacingScreen } from './replacing-screen';
import { fetchAhead } from '../ui/animated/load';
import { themed } from '../ui/theme';
import { Toast } from '../ui/toast';
import { useLayout } from '../ui/use-layout';

interface FrameProps {
  route: { name: string };
  children: ReactNode;
}

/**
 * A browser only hides the screens underneath, and a hidden FlashList hangs the page. On a phone
 * `freezeOnBlur` does the same to it, so that stays off.
 */
function ScreenFrame({ route, children }: FrameProps) {
  const focused = useIsFocused();
  const waiting = useApp((state) => state.replacing && route.name !== 'settings');
  if (!focused && Platform.OS === 'web') return null;
  return waiting ? <ReplacingScreen /> : <CrashBoundary>{children}</CrashBoundary>;
}

const screenLayout = (props: FrameProps) => <ScreenFrame {...props} />;

export function Navigator() {
  // Learning runs only in spare time, so its end is a sign that nobody is waiting.
  const due = useApp((state) => Boolean(learnedOf(state)?.heats.length));
  useEffect(() => (due ? fetchAhead() : undefined), [due]);
  const styles = useStyles();
  const { tablet } = useLayout();
  const several = useApp((state) => state.header.converters.length > 1);
  return (
    <View style={[styles.fill, tablet && styles.beside]}>
      {tablet ? <NavigationBar rail /> : several && <PhoneConverterSwitch />}
      <View style={styles.fill}>
        <Stack
          screenLayout={screenLayout}
          screenOptions={({ route }) => ({
            headerShown: false,
            contentStyle: styles.fill,
            animation:
              tablet || DESTINATIONS.some(({ tab }) => tab === route.name) ? 'none' : 'default',
          })}
        />
        <Toast />
      </View>
      {!tablet && <NavigationBar />}
    </View>
  );
}

const useStyles = themed((colours) => ({
  fill: { flex: 1, backgroundColor: colours.ground },
  beside: { flexDirection: 'row' },
}));
