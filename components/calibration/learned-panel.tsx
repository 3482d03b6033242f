import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { summarise } from '@/store/learning/calibration-summary';
import { FEWEST_CALIBRATION_HEATS } from '@/store/learning/fit-calibration';
import { useActions, useApp } from '@/store/state/hooks';

import { UNITS } from '../i18n/format';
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
  const learned = useApp((state) => state.learned);
  const learning = useIsLearning();
  if (learned?.offer) return <CalibrationOffer />;
  if (!learned || learning) {
    return (
      <Panel>
        <LearningProgress />
      </Panel>
    );
  }
  const needed = FEWEST_CALIBRATION_HEATS;
  const state = learned.heats.length < needed ? 'tooFew' : 'notNeeded';
  return (
    <Panel fill>
      <EmptyState
        icon={Crosshair}
        title={t(`calibration.${state}`)}
        text={t(`calibration.${state}Text`, { heats: learned.heats.length, needed })}
      />
    </Panel>
  );
}

export function LearnedPanel() {
  const { t, f } = useWords();
  const { removeCalibration } = useActions();
  const { settings, calibration } = useApp((state) => state.cover);
  const learning = useIsLearning();
  if (!calibration) return <Uncalibrated />;

  const { oxygenFactor, shiftC, effects } = summarise(
    settings.model,
    calibration.fit,
    calibration.typical,
  );
  const rows = effects.map(({ trait, step, here, uncalibrated }) => ({
    cells: [
      t(here > 0 ? 'calibration.heats' : 'calibration.cools', {
        cause: t(`calibration.cause.${trait}`, { step: f.amount(trait, step) }),
        effect: f.amount('t', Math.abs(here)),
      }),
      f.amount('t', Math.abs(uncalibrated)),
    ],
  }));
  return (
    <Panel title={t('calibration.learned')} testID="learned">
      {calibration.heats > 0 ? (
        <Hint>
          {t('calibration.basis', {
            heats: calibration.heats,
            date: f.dateTime(calibration.fittedAt),
          })}
        </Hint>
      ) : (
        <Notice text={t('calibration.standingIn', { needed: FEWEST_CALIBRATION_HEATS })} />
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
          value={f.signed('t', shiftC)}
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
