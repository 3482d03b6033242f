import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FormName } from '@/store/formats/typed-forms';
import type { Heat } from '@/store/logbook/heat';

import { NoSuchHeat } from './no-such-heat';
import { useHeat, useHeatNumber } from './use-heat';
import { NO_FIGURE } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { TaskButton, type TaskButtonProps } from '../shared/task-button';
import { useNamed } from '../shared/use-named';
import { useIsClosed } from '../shared/use-next-step';
import { Notice } from '../ui/notice';
import { Footer, Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { useTyping } from '../ui/typing/form';
import { Keypad, KeypadDock } from '../ui/typing/keypad';
import { useLayout } from '../ui/use-layout';

interface ScreenProps {
  title: (heat?: Heat) => string;
  keypadFields: (heat: Heat) => readonly string[];
  form: ComponentType<{ heat: Heat }>;
}

function UnlessClosed({ heat, children }: { heat: Heat; children: ReactNode }) {
  const { t } = useWords();
  if (!useIsClosed(heat)) return children;
  return (
    <Scroller narrow>
      <Notice text={t('measure.closed')} />
    </Scroller>
  );
}

/** A screen that adds something to the heat in its route. */
export function HeatFormScreen({ title, keypadFields, form: Form }: ScreenProps) {
  const { t } = useWords();
  const { cramped } = useLayout();
  const stored = useHeat(useHeatNumber());
  // As it was opened, so that a form does not turn into the next one while it leaves.
  const [heat, setHeat] = useState<Heat>();
  if (stored.found?.value?.id !== heat?.id) setHeat(stored.found?.value);
  const name = useNamed(t('heat.title', { number: heat?.number ?? '' }), heat?.converterId);
  const names = heat && [name, ...(cramped ? [] : [heat.plantNumber, heat.grade.code])];
  return (
    <Screen
      title={title(heat)}
      subtitle={names?.filter(Boolean).join(' · ')}
      parent="/heats"
      keypadFields={heat && keypadFields(heat)}
    >
      {heat ? (
        <UnlessClosed heat={heat}>
          <Form key={heat.id} heat={heat} />
        </UnlessClosed>
      ) : stored.found ? (
        <NoSuchHeat />
      ) : (
        <Awaited {...stored} />
      )}
    </Screen>
  );
}

/** Pins the heat in the list's route first, so that it is still shown once it has left the filter. */
export function openForm({ number }: Heat, form: Exclude<FormName, 'correct'>) {
  router.setParams({ number });
  requestAnimationFrame(() => router.navigate(`/heats/${number}/${form}`));
}

interface LayoutProps {
  save: TaskButtonProps<unknown>;
  /** What the typed values come to. On a phone it is pinned, where the keypad cannot cover it. */
  answer?: string | null;
  children: ReactNode;
}

/** The keypad and Save stand beside the fields on a tablet, and under them on a phone. */
export function HeatFormLayout({ save: task, answer, children }: LayoutProps) {
  const styles = useStyles();
  const { tablet, short, cramped } = useLayout();
  // Large text leaves no room between the fields and the keypad, so Save then moves to the top.
  const crowded = useTyping((state) => state.keypad) && short && !tablet;
  const save = (
    <TaskButton kind="primary" once {...task} {...(crowded && { icon: Check, iconOnly: true })} />
  );
  return (
    <Column grow gap="none" style={tablet && styles.beside}>
      {!tablet && (answer !== undefined || crowded) && (
        <Row style={styles.answer}>
          <Text grow variant={cramped ? 'small' : 'strong'} testID="answer-strip">
            {answer === undefined ? task.label : (answer ?? NO_FIGURE)}
          </Text>
          {crowded && save}
        </Row>
      )}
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
          {!crowded && <Footer>{save}</Footer>}
          <KeypadDock />
        </>
      )}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  answer: {
    flexShrink: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colours.raised,
  },
  beside: { flexDirection: 'row' },
  side: { width: '32%' },
  sideContent: { paddingLeft: 0 },
  apart: { gap: space.xl },
}));
