import { AdvisoryBanner } from './advisory-banner';
import { Attention, ExportReminder } from './attention';
import { LatestHeats } from './latest-heats';
import { MainActions } from './main-actions';
import { useWords } from '../i18n/use-words';
import { BiasPanel } from '../shared/bias-panel';
import { CalibrationLink } from '../shared/calibration-link';
import { HitRatePanel } from '../shared/hit-rate-panel';
import { useNamed } from '../shared/use-named';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid, Split } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

export function DashboardScreen() {
  const { t } = useWords();
  const { wide } = useLayout();
  return (
    <Screen title={useNamed(t('common.appName'))}>
      <AdvisoryBanner />
      <Scroller>
        <Split
          ratio={1.6}
          first={
            <>
              <MainActions />
              {!wide && <BiasPanel />}
              {!wide && <Attention />}
              <LatestHeats />
            </>
          }
          second={
            <>
              {wide && <Attention />}

              <Grid cell={300}>
                {wide && <BiasPanel />}
                <HitRatePanel />
                <CalibrationLink />
              </Grid>
              <ExportReminder />
            </>
          }
        />
      </Scroller>
    </Screen>
  );
}
