import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { choiceOf, converterOf } from '@/store/logbook/header';
import { learnedOf } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { ImportsPanel } from './imports-panel';
import { LearnedPanel } from './learned-panel';
import { RecoveriesPanel } from './recoveries-panel';
import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { modelName } from '../shared/model-name';
import { useNamed } from '../shared/use-named';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid, Split } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

function RestartPanel() {
  const { t, f } = useWords();
  const { restartCalibration } = useActions();
  const restart = useApp((state) => converterOf(state.header).restart);
  const nothingLearned = useApp((state) => !learnedOf(state)?.heats.length);
  return (
    <Panel title={t('calibration.processChange')} fill>
      <Hint>{t('calibration.processChangeText')}</Hint>
      {restart && (
        <Text variant="label">
          {t('calibration.restartedAt', { date: f.dateTime(restart.at) })}
        </Text>
      )}
      <ConfirmButton
        testID="restart-calibration"
        icon={RotateCcw}
        disabled={nothingLearned}
        label={t('calibration.restart')}
        title={useNamed(t('calibration.restartTitle'))}
        text={t('calibration.restartText')}
        confirm={t('calibration.restartConfirm')}
        action={restartCalibration}
      />
    </Panel>
  );
}

export function CalibrationScreen() {
  const words = useWords();
  const { tablet } = useLayout();
  const alloysAtTap = useApp((state) => state.header.settings.alloysAtTap);
  const name = useApp((state) => modelName(words, choiceOf(state.header)));
  return (
    <Screen
      title={useNamed(words.t('nav.calibration'))}
      subtitle={name}
      parent={tablet ? undefined : '/settings'}
    >
      <Scroller>
        <Split
          ratio={1.3}
          first={
            <>
              <LearnedPanel />
              {alloysAtTap && <RecoveriesPanel />}
            </>
          }
          second={
            <Grid cell={330}>
              <ImportsPanel />
              <RestartPanel />
            </Grid>
          }
        />
      </Scroller>
    </Screen>
  );
}
