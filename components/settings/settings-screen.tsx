import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { converterOf } from '@/store/logbook/header';
import { useActions, useApp } from '@/store/state/hooks';

import { ConverterPanel } from './converter-panel';
import { DataPanel } from './data-panel';
import { LanguagePanel } from './language-panel';
import { ModelPanel } from './model-panel';
import { PlantLinks } from './plant-links';
import { ReleasePanel } from './release-panel';
import { ShiftsPanel } from './shifts-panel';
import { useWords } from '../i18n/use-words';
import { LinkRow } from '../ui/link-row';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid, Split } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

export function SettingsScreen() {
  const { t } = useWords();
  const { wide } = useLayout();
  const { hosting } = useActions();
  // Fields keep their own text, which must not outlive the logbook that it was typed for.
  const replacements = useApp((state) => state.replacements);
  const converterId = useApp((state) => converterOf(state.header).id);
  return (
    <Screen title={t('nav.settings')} subtitle={t('settings.atOnce')}>
      <Scroller>
        <Split
          first={
            <>
              <Grid cell={330}>
                <ConverterPanel key={`${replacements} ${converterId}`} />
                <ModelPanel />
              </Grid>
              {wide && <PlantLinks />}
            </>
          }
          second={
            <>
              <Grid cell={330}>
                <LanguagePanel />
                <ShiftsPanel key={replacements} />
              </Grid>
              <DataPanel />
            </>
          }
        />
        {!wide && <PlantLinks />}
        <Grid cell={300}>
          <LinkRow
            testID="open-help"
            href="/help"
            icon={CircleQuestionMark}
            title={t('nav.help')}
            text={t('help.summary')}
          />
          {hosting && <ReleasePanel hosting={hosting} />}
        </Grid>
      </Scroller>
    </Screen>
  );
}
