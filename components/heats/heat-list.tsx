import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect, useRef } from 'react';

import type { Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { ROWS_AT_ONCE, scrolledTo, useHeatList } from './use-heat-list';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { HeatRow } from '../shared/heat-row';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Scroller } from '../ui/scroller';

/** A new heat should come into view at the top, not be scrolled out of it. */
const KEEP_TOP = { disabled: true };

/** [dp] About one row. */
const DRAW_AHEAD = 100;

const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: ROWS_AT_ONCE };

const MOSTLY_IN_VIEW = { minimumViewTime: 0, itemVisiblePercentThreshold: 90 };

interface Props extends ReturnType<typeof useHeatList> {
  selected?: number;
  onOpen?: (number: number) => void;
}

export function HeatList({ answer, listed, readMore, selected, onOpen }: Props) {
  const { t } = useWords();
  const { clearFilter } = useActions();
  const list = useRef<FlashListRef<Heat>>(null);
  const filter = listed?.filter;
  useLayoutEffect(() => {
    const scrolled = Boolean(list.current?.getAbsoluteLastScrollOffset());
    if (scrolled && filter && scrolledTo.get(filter) === 0) list.current?.scrollToTop();
  }, [filter]);

  if (!filter) return <Awaited {...answer} />;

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
      renderItem={({ item }) => (
        <HeatRow heat={item} selected={item.number === selected} onOpen={onOpen} />
      )}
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
}
