import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Heat } from '@/store/logbook/heat';

import { NoSuchHeat } from './no-such-heat';
import { useHeat, useHeatNumber } from './use-heat';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { goBack } from '../ui/go-back';
import { Footer, Screen, useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column } from '../ui/stack';
import { space } from '../ui/theme';
import { confirmDone } from '../ui/toast';
import { Keypad, KeypadDock } from '../ui/typing/keypad';
import { useLayout } from '../ui/use-layout';

interface ScreenProps {
  title: string;
  keypadFields: (heat: Heat) => readonly string[];
  form: ComponentType<{ heat: Heat }>;
}

/** A screen that adds something to the heat in its route. */
export function HeatFormScreen({ title, keypadFields, form: Form }: ScreenProps) {
  const { t } = useWords();
  const { cramped } = useLayout();
  const stored = useHeat(useHeatNumber());
  const heat = stored.found?.value;
  const names = heat && [
    t('heat.title', { number: heat.number }),
    ...(cramped ? [] : [heat.plantNumber, heat.grade.code]),
  ];
  return (
    <Screen
      title={title}
      subtitle={names?.filter(Boolean).join(' · ')}
      parent="/heats"
      keypadFields={heat && keypadFields(heat)}
    >
      {heat ? (
        <Form key={heat.id} heat={heat} />
      ) : stored.found ? (
        <NoSuchHeat />
      ) : (
        <Awaited {...stored} />
      )}
    </Screen>
  );
}

/** Pins the heat in the list's route first, so that it is still shown once it has left the filter. */
export function openForm({ number }: Heat, form: 'measure' | 'reading' | 'reblow') {
  router.setParams({ number });
  requestAnimationFrame(() => router.navigate(`/heats/${number}/${form}`));
}

export function useLeaveForm({ number }: Heat) {
  const isStillHere = useIsStillHere();
  return (confirmation: string) => {
    confirmDone(confirmation);
    if (isStillHere()) goBack(`/heats/${number}`);
  };
}

/** The keypad and Save stand beside the fields on a tablet, and under them on a phone. */
export function HeatFormLayout({ save, children }: { save: ReactNode; children: ReactNode }) {
  const { tablet, short } = useLayout();
  return (
    <Column grow gap="none" style={tablet && styles.beside}>
      <Scroller>{children}</Scroller>
      {tablet ? (
        <View style={styles.side}>
          <Scroller style={[styles.sideContent, !short && styles.apart]}>
            <Keypad docked={short} />
            {save}
          </Scroller>
        </View>
      ) : (
        <>
          <Footer>{save}</Footer>
          <KeypadDock />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  side: { width: '32%' },
  sideContent: { paddingLeft: 0 },
  apart: { gap: space.xl },
});
