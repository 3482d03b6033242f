import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { View } from 'react-native';

import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { HeatDetail } from './heat-detail';
import { HeatList } from './heat-list';
import { ListFilters } from './list-filters';
import { useHeat, useHeatNumber } from './use-heat';
import { useHeatList } from './use-heat-list';
import { useWords } from '../i18n/use-words';
import { NoHeats } from '../shared/no-heats';
import { TaskButton } from '../shared/task-button';
import { useNamed } from '../shared/use-named';
import { goBack } from '../ui/go-back';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Row } from '../ui/stack';
import { themed } from '../ui/theme';
import { useLayout } from '../ui/use-layout';

const unselect = () => router.replace('/heats');

/** On a tablet the detail stands beside the list, showing the first row until another is chosen. */
function ListScreen({ number }: { number: number | undefined }) {
  const styles = useStyles();
  const { t } = useWords();
  const { tablet, wide, textScale } = useLayout();
  const { exportList, countList } = useActions();
  const filter = useApp((state) => state.listFilter);
  const total = useApp((state) => state.overview.heats);
  const list = useHeatList();
  const matching = useQuery(countList, filter, { keepLast: true }).found?.value ?? total;

  // A heat that was chosen under another filter is no longer what the list is about.
  const [chosen, setChosen] = useState({ number, filter });
  if (!Object.is(chosen.number, number)) setChosen({ number, filter });
  const selected =
    (chosen.filter === filter ? number : undefined) ?? list.listed?.heats.at(0)?.number;

  function select(tapped: number) {
    if (tapped === number) setChosen({ number, filter });
    else router.setParams({ number: tapped });
  }

  if (total === 0) {
    return (
      <Screen title={t('nav.heats')}>
        <Scroller>
          <NoHeats />
        </Scroller>
      </Screen>
    );
  }

  const exportButton = (
    <TaskButton
      testID="export-list"
      icon={FileSpreadsheet}
      iconOnly={!tablet}
      label={t('list.export')}
      disabled={list.listed?.heats.length === 0}
      action={() => exportList(filter)}
    />
  );
  return (
    <Screen
      title={t('nav.heats')}
      subtitle={
        matching === total
          ? t('common.heats', { count: total })
          : t('list.matching', { matching, count: total })
      }
      actions={exportButton}
    >
      <Row grow gap="none" align="stretch">
        <View
          style={tablet ? [styles.side, { width: (wide ? 400 : 340) * textScale }] : styles.whole}
        >
          <ListFilters />

          <HeatList
            {...list}
            selected={tablet ? selected : undefined}
            onOpen={tablet ? select : undefined}
          />
        </View>
        {tablet && selected !== undefined && (
          <HeatDetail key={selected} number={selected} titled onDeleted={unselect} />
        )}
      </Row>
    </Screen>
  );
}

function DetailScreen({ number }: { number: number }) {
  const { t } = useWords();
  const heat = useHeat(number).found?.value;
  const title = Number.isNaN(number) ? t('nav.heats') : t('heat.title', { number });
  const named = useNamed(title, heat?.converterId);
  return (
    <Screen title={heat ? named : title} parent="/heats">
      <HeatDetail number={number} onDeleted={() => goBack('/heats')} />
    </Screen>
  );
}

export function HeatsScreen() {
  const { tablet } = useLayout();
  const number = useHeatNumber();
  return tablet || number === undefined ? (
    <ListScreen number={number} />
  ) : (
    <DetailScreen number={number} />
  );
}

const useStyles = themed((colours) => ({
  whole: { flex: 1, backgroundColor: colours.panel },
  side: { backgroundColor: colours.panel, borderRightWidth: 1, borderColor: colours.line },
}));
