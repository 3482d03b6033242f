import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

import { entryOf, type Heat } from '@/store/logbook/heat';
import { advisedAmounts, type NextStep } from '@/store/logbook/next-step';
import type { Finish } from '@/store/model/finish';
import { useActions, useApp } from '@/store/state/hooks';

import { AlloysPanel } from './alloys-panel';
import { FinishAdvice } from './finish-advice';
import { openForm } from './heat-form';
import { useWords } from '../i18n/use-words';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';

type Action = 'measure' | 'reading' | 'followed' | 'reblow' | 'charge' | 'tap' | 'ladle';

/** The action that the headline calls for, if any, and the others that make sense by now. */
function actionsFor(
  heat: Heat,
  { headline, finish }: NextStep,
): { main: Action | null; others: Action[] } {
  const corrects = finish && finish.verdict !== 'tap';
  if (!entryOf(heat))
    return {
      main: finish ? 'followed' : 'measure',
      others: ['measure', 'reading', corrects ? 'reblow' : 'charge'],
    };

  if (headline === 'tapped')
    return { main: heat.pending ? 'measure' : null, others: ['ladle', 'measure'] };

  const others: Action[] = ['measure', 'reading', 'reblow'];
  if (corrects) return { main: 'followed', others };
  const awaited = heat.events.at(-1)?.kind === 'turndown' ? 'measure' : 'reading';
  if (headline === 'tap') return { main: heat.pending ? 'measure' : null, others };
  return { main: headline === 'overLimit' ? 'reblow' : awaited, others };
}

export function NextStepPanel({ heat, step }: { heat: Heat; step: NextStep }) {
  const { t } = useWords();
  const { logEvent } = useActions();
  const turnedDown = entryOf(heat) !== undefined;
  const { main, others } = actionsFor(heat, step);
  const mayTap =
    useApp((state) => state.header.settings.alloysAtTap) &&
    turnedDown &&
    step.headline !== 'tapped';
  const advisesAlloys = mayTap && step.finish?.verdict === 'tap';

  const FORMS = {
    measure: heat.measurement
      ? {
          testID: 'correct-measurement',
          icon: Pencil,
          label: t(step.headline === 'waitForLab' ? 'measure.enterLab' : 'measure.correct'),
        }
      : { testID: 'enter-measurement', icon: Thermometer, label: t('measure.enter') },
    reading: {
      testID: 'enter-reading',
      icon: Pipette,
      label: t(turnedDown ? 'finish.sample' : 'finish.reading'),
    },
    reblow: {
      testID: 'log-reblow',
      icon: Wind,
      label: t(main === 'followed' ? 'finish.otherAmounts' : 'finish.reblowOrCooling'),
    },
    charge: { testID: 'update-charge', icon: Scale, label: t('update.title') },
    tap: { testID: 'change-tap', icon: FlaskConical, label: t('tap.anyway') },
    ladle: { testID: 'enter-ladle', icon: FlaskConical, label: t('tap.ladle') },
  };
  const opener = (form: keyof typeof FORMS, kind?: 'primary') => (
    <Button key={form} kind={kind} {...FORMS[form]} onPress={() => openForm(heat, form)} />
  );
  const follow = (finish: Finish) =>
    logEvent(heat.number, { kind: turnedDown ? 'reblow' : 'followed', ...advisedAmounts(finish) });

  return (
    <>
      <Panel testID="finish">
        <FinishAdvice heat={heat} step={step} />
        {main === 'followed'
          ? step.finish && (
              <TaskButton
                testID="follow-advice"
                kind="primary"
                icon={Check}
                label={t('finish.followed')}
                action={() => follow(step.finish)}
              />
            )
          : main && opener(main, 'primary')}
      </Panel>
      {advisesAlloys && <AlloysPanel heat={heat} isNext={!main} />}
      <Grid cell={200} gap="s">
        {others.map((action) => action !== main && action !== 'followed' && opener(action))}
        {mayTap && !advisesAlloys && opener('tap')}
      </Grid>
    </>
  );
}
