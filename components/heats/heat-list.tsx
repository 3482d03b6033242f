import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';

import type { Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { ROWS, scrolledTo, type useHeatList } from './use-heat-list';
import { useWords } from '../i18n/use-words';
import { HeatRow } from '../shared/heat-row';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';
import { Scroller } from '../ui/scroller';

/** A new heat should come into view at the top, not be scrolled out of it. */
const KEEP_TOP = { disabled: true };

/** [dp] About one row. */
const DRAW_AHEAD = 100;

const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: ROWS.first };

const MOSTLY_IN_VIEW = { minimumViewTime: 0, itemVisiblePercentThreshold: 90 };

interface Props extends ReturnType<typeof useHeatList> {
  selected?: number;
  onOpen?: (number: number) => void;
}

export const HeatList = memo(function HeatList({ listed, readMore, selected, onOpen }: Props) {
  const { t } = useWords();
  const { clearFilter } = useActions();
  const list = useRef<FlashListRef<Heat>>(null);
  const filter = listed?.filter;
  useLayoutEffect(() => {
    const scrolled = Boolean(list.current?.getAbsoluteLastScrollOffset());
    if (scrolled && filter && scrolledTo.get(filter) === 0) list.current?.scrollToTop();
  }, [filter]);
  const renderRow = useCallback(
    ({ item }: { item: Heat }) => (
      <HeatRow heat={item} selected={item.number === selected} onOpen={onOpen} />
    ),
    [selected, onOpen],
  );
  if (!filter) return <Loading />;

  const { heats } = listed;
  if (heats.length === 0) {
    return (
      <Scroller>
        <EmptyState icon={SearchX} title={t('list.noMatch')} text={t('list.noMatchText')}>
          <Button testID="clear-filters" label={t('list.clear')} onPress={clearFilter} />
        </EmptyState>
      </Scroller>
    );
  }
  return (
    <FlashList
      ref={list}
      drawDistance={DRAW_AHEAD}
      overrideProps={FIRST_ROWS_AT_ONCE}
      data={heats}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      initialScrollIndex={Math.min(scrolledTo.get(filter), heats.length - 1) || undefined}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first && scrolledTo.set(filter, first.index ?? 0)
      }
      viewabilityConfig={MOSTLY_IN_VIEW}
      onEndReached={readMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
});
