import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { summarise } from '@/store/learning/calibration-summary';
import { converterOf } from '@/store/logbook/header';
import { learnedOf } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { quantityOf, UNITS } from '../i18n/format';
import { fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { CalibrationOffer } from '../shared/calibration-offer';
import { ConfirmButton } from '../shared/confirm-sheet';
import { EmptyState } from '../ui/empty-state';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { ProgressBar } from '../ui/progress-bar';
import { Grid } from '../ui/stack';
import { Table } from '../ui/table';

const useIsLearning = () => useApp((state) => state.learning !== null);

function LearningProgress() {
  const { t } = useWords();
  const share = useApp((state) => state.learning ?? 0);
  return <ProgressBar label={t('progress.learning')} share={share} />;
}

function Uncalibrated() {
  const { t } = useWords();
  const learned = useApp(learnedOf);
  const learning = useIsLearning();
  if (learned?.offer) return <CalibrationOffer />;
  if (!learned || learning) {
    return (
      <Panel>
        <LearningProgress />
      </Panel>
    );
  }

  return (
    <Panel fill>
      <EmptyState
        icon={Crosshair}
        title={t('calibration.tooFew')}
        text={t('calibration.tooFewText', { heats: learned.heats.length })}
      />
    </Panel>
  );
}

export function LearnedPanel() {
  const words = useWords();
  const { t, f } = words;
  const { removeCalibration } = useActions();
  const settings = useApp((state) => state.header.settings);
  const calibration = useApp(({ header }) => converterOf(header).calibrations[settings.model]);
  const standsIn = useApp((state) => learnedOf(state)?.offer === null);
  const learning = useIsLearning();
  if (!calibration) return <Uncalibrated />;

  const { oxygenFactor, shiftCelsius, effects } = summarise(settings.model, calibration.fit, {
    ...calibration.typical,
    materials: settings.materials,
  });
  const rows = effects.map(({ field, step, here, uncalibrated }) => ({
    cells: [
      t(here > 0 ? 'calibration.heats' : 'calibration.cools', {
        cause: `${fieldName(words, settings.materials, field)} ${f.change(quantityOf(field), step)}`,
        effect: f.amount('t', Math.abs(here)),
      }),
      f.amount('t', Math.abs(uncalibrated)),
    ],
  }));
  return (
    <Panel title={t('calibration.learned')} testID="learned">
      {!standsIn ? (
        <Hint>
          {t('calibration.basis', {
            heats: calibration.heats,
            date: f.dateTime(calibration.fittedAt),
          })}
        </Hint>
      ) : (
        <Notice text={t('calibration.standingIn')} />
      )}
      <Grid cell={140}>
        <Figure
          size="figure"
          testID="learned-oxygen"
          label={t('calibration.oxygen')}
          value={f.signedNumber(100 * (oxygenFactor - 1), 1)}
          unit="%"
        />
        <Figure
          size="figure"
          testID="learned-heat"
          label={t('calibration.temperature')}
          value={f.signed('t', shiftCelsius)}
          unit={UNITS.t}
        />
      </Grid>
      <Table
        nameWidth={2.6}
        headings={[t('calibration.here'), t('calibration.inModel')]}
        rows={rows}
      />
      <Hint>{t('calibration.bounded')}</Hint>
      <ConfirmButton
        testID="remove-calibration"
        icon={Trash2}
        label={t('calibration.remove')}
        title={t('calibration.removeTitle')}
        text={t('calibration.removeText')}
        confirm={t('common.remove')}
        action={removeCalibration}
      />
      {learning && <LearningProgress />}
    </Panel>
  );
}
