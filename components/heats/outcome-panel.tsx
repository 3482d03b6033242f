import type { ReactNode } from 'react';

import { errorOf } from '@/store/learning/observation';
import {
  entryOf,
  isMeasured,
  savedError,
  statusOf,
  type Heat,
  type MeasuredHeat,
} from '@/store/logbook/heat';
import { predictionError } from '@/store/logbook/measurement';
import { gradeWindow } from '@/store/model/grades';
import { targetOf } from '@/store/model/heat-plan';
import { predictedBath } from '@/store/model/prediction';
import type { Bath } from '@/store/model/quantities';
import type { Range } from '@/store/model/range';
import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { outlierCause } from './outlier-cause';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';

function MeasurementNotes({ heat }: { heat: MeasuredHeat }) {
  const words = useWords();
  const { t, f } = words;
  const { measurement } = heat;
  const inMemory = useApp((state) =>
    recordOf(state, heat.converterId).memory.heatIds.includes(heat.id),
  );
  const taken = [
    t(`source.${measurement.source}`),
    f.dateTime(measurement.takenAt),
    t(inMemory ? 'heat.inMemory' : 'heat.notInMemory'),
  ];
  return (
    <>
      <Hint>{taken.join(' · ')}</Hint>
      {measurement.asBlown && <Hint>{t('heat.errorAsBlown')}</Hint>}
      {statusOf(heat) === 'outlier' && (
        <Notice
          tone="warning"
          text={`${outlierCause(words, savedError(measurement))} ${t(inMemory ? 'outlier.cleared' : 'outlier.means')}`}
        />
      )}
    </>
  );
}

const spanOf = ([min, max]: [number, number]): Range => ({ min, max });

/** From the model's value to the measurement, in lines that add up. */
export function OutcomePanel({ heat, children }: { heat: Heat; children: ReactNode }) {
  const { t, f } = useWords();
  const { secondOpinion } = heat;
  const window = gradeWindow(heat.grade);
  const level = (name: string, bath: Partial<Bath> = {}, strong = false) => ({
    cells: [name, f.amount('c', bath.c), f.amount('t', bath.t)],
    strong,
  });
  const change = (name: string, bath: Bath) => ({
    cells: [name, f.change('c', bath.c), f.change('t', bath.t)],
  });
  const ranges = (name: string, c: Range, temperature: Range) => ({
    cells: [name, f.range('c', c), f.range('t', temperature)],
  });

  return (
    <Panel title={t('heat.outcome')} testID="outcome">
      <Table
        nameWidth={0.75}
        headings={['', t('quantity.c'), t('quantity.t')]}
        rows={[
          ranges(t('heat.window'), window.c, window.t),
          heat.mode === 'recipe' && level(t('heat.target'), targetOf(heat)),
          level(t('heat.modelValue'), { c: heat.modelC, t: heat.modelT }),
          change(t('heat.biasApplied'), { c: heat.biasC, t: heat.biasT }),
          level(t('heat.predicted'), predictedBath(heat), true),
          level(t('heat.measured'), entryOf(heat), true),
          isMeasured(heat) && change(t('heat.predictionError'), predictionError(heat)),
          heat.measurement?.asBlown &&
            level(t('heat.modelAsBlown'), errorOf(heat.measurement, savedError(heat.measurement))),
          heat.measurement && change(t('heat.modelError'), savedError(heat.measurement)),
          secondOpinion &&
            ranges(
              t('heat.historyRange'),
              spanOf(secondOpinion.rangeC),
              spanOf(secondOpinion.rangeT),
            ),
        ]}
      />
      {isMeasured(heat) && <MeasurementNotes heat={heat} />}
      {children}
    </Panel>
  );
}
