import Constants from 'expo-constants';

import { useWords } from '../i18n/use-words';
import { VesselMark } from '../shared/vessel-mark';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Grid, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

const TOPICS = [
  'balance',
  'linear',
  'bias',
  'outlier',
  'hitRate',
  'calibration',
  'history',
  'finish',
  'alarms',
  'phosphorus',
  'alloys',
  'plant',
  'data',
] as const;

export function HelpScreen() {
  const { t } = useWords();
  const { tablet } = useLayout();
  return (
    <Screen title={t('nav.help')} parent={tablet ? undefined : '/settings'}>
      <Scroller>
        <Grid cell={290}>
          {TOPICS.map((topic) => (
            <Panel key={topic} title={t(`help.${topic}.title`)} fill>
              <Text variant="note">{t(`help.${topic}.text`)}</Text>
            </Panel>
          ))}
          <Panel title={t('help.about')} fill>
            <Row gap="m">
              <VesselMark size={56} />
              <Column gap="none" grow>
                <Text variant="title">{t('common.appName')}</Text>
                <Hint>{t('help.version', { version: Constants.expoConfig?.version })}</Hint>
              </Column>
            </Row>
            <Text variant="note">{t('help.aboutText')}</Text>
          </Panel>
        </Grid>
      </Scroller>
    </Screen>
  );
}
