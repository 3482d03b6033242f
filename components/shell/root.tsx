import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createApp } from '@/store/state/app';
import type { Device } from '@/store/state/device';
import { AppContext, useApp } from '@/store/state/hooks';

import { ClosedScreen } from './closed-screen';
import { CrashBoundary } from './crash-boundary';
import { Navigator } from './navigator';
import { declareLanguage } from './page-language';
import { WordsContext } from '../i18n/use-words';
import { WORDS } from '../i18n/words';
import { Loading } from '../ui/empty-state';
import { DarkContext, FONT_FILES, themed } from '../ui/theme';
import { useElapsed } from '../ui/use-elapsed';
import { LayoutContext, layoutFor } from '../ui/use-layout';

/** A spinner that shows for a blink only delays the screen after it. */
const Opening = () => useElapsed(600) && <Loading />;

function Frame() {
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const phase = useApp((state) => state.phase);
  const language = useApp((state) => state.header.settings.language);
  useEffect(() => declareLanguage(language), [language]);

  function content() {
    if (phase === 'opening' || !(fontsLoaded || fontError)) return <Opening />;
    return phase === 'ready' ? <Navigator /> : <ClosedScreen reason={phase} />;
  }

  return (
    <WordsContext value={WORDS[language]}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <SafeAreaView style={styles.frame}>
          <CrashBoundary>{content()}</CrashBoundary>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </WordsContext>
  );
}

export function Root({ device }: { device: Device }) {
  const [app] = useState(() => createApp(device));
  const dark = useColorScheme() === 'dark';
  const window = useWindowDimensions();
  const layout = useMemo(() => layoutFor(window), [window]);
  useEffect(() => void app.actions.open(), [app]);
  return (
    <AppContext value={app}>
      <DarkContext value={dark}>
        <LayoutContext value={layout}>
          <Frame />
        </LayoutContext>
      </DarkContext>
    </AppContext>
  );
}

const useStyles = themed((colours) => ({ frame: { flex: 1, backgroundColor: colours.panel } }));
