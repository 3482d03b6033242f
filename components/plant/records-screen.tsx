import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordChoice } from './use-selection';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { Field } from '../ui/typing/field';
import { useLayout } from '../ui/use-layout';

export interface ListedRecord {
  id: string;
  title: string;
  detail: string;
  /** Says that it is hidden or switched off. */
  off?: string | false;
}

const MOST_WITHOUT_SEARCH = 15;

function RecordRow({
  record: { id, title, detail, off },
  selected,
  onOpen,
}: {
  record: ListedRecord;
  selected: boolean;
  onOpen: (id: string) => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      testID={`record-${id}`}
      aria-current={selected}
      onPress={() => onOpen(id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Column gap="none" grow>
        <Text variant="label" tone={off ? 'muted' : 'text'}>
          {title}
        </Text>
        <Hint>{off ? `${off} · ${detail}` : detail}</Hint>
      </Column>
      <Icon shape={off ? EyeOff : ChevronRight} />
    </Touchable>
  );
}

interface Props {
  title: string;
  selection: RecordChoice;
  records: ListedRecord[];
  /** Stands over the list. */
  top?: ReactNode;
  /** The record that the editor shows, and its name. */
  shown: { id: string; title: string };
  children: ReactNode;
}

/** A list of a plant's records, and the editor of one. */
export function RecordsScreen({ title, selection, records, top, shown, children }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { tablet, textScale } = useLayout();
  const [search, setSearch] = useState('');
  const editor = (
    <Scroller key={shown.id} narrow>
      {tablet && (
        <Text variant="title" heading={2}>
          {shown.title}
        </Text>
      )}
      {children}
    </Scroller>
  );
  if (!tablet && selection.id !== undefined) {
    return (
      <Screen title={shown.title} subtitle={title} parent={selection.pathname}>
        {editor}
      </Screen>
    );
  }

  const searchable = records.length > MOST_WITHOUT_SEARCH;
  return (
    <Screen title={title} subtitle={t('plant.title')} parent="/settings">
      <Row grow gap="none" align="stretch">
        <View style={tablet ? [styles.side, { width: 300 * textScale }] : styles.whole}>
          {(top !== undefined || searchable) && (
            <Column gap="s" style={styles.top}>
              {top}
              {searchable && (
                <Field
                  bare
                  id="search"
                  inputMode="search"
                  label={t('common.search')}
                  placeholder={t('common.search')}
                  value={search}
                  onChange={setSearch}
                />
              )}
            </Column>
          )}
          <FlashList
            data={records.filter((record) =>
              record.title.toLowerCase().includes(search.trim().toLowerCase()),
            )}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <RecordRow
                record={item}
                selected={tablet && item.id === shown.id}
                onOpen={selection.open}
              />
            )}
            ListEmptyComponent={
              <Text tone="muted" style={styles.top}>
                {t('plant.noMatch')}
              </Text>
            }
          />
        </View>
        {tablet && editor}
      </Row>
    </Screen>
  );
}

const useStyles = themed((colours) => ({
  whole: { flex: 1, backgroundColor: colours.panel },
  side: { backgroundColor: colours.panel, borderRightWidth: 1, borderColor: colours.line },
  top: { padding: space.m },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  selected: { backgroundColor: colours.accentTint },
}));
