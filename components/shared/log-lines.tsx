import { SOURCES, type BlowEvent, type ChangeLogEntry } from '@/store/logbook/heat';
import type { Material } from '@/store/model/materials';

import { NO_FIGURE, quantityOf } from '../i18n/format';
import { fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

function describeChange(
  words: Words,
  materials: Material[],
  { field, from, to }: ChangeLogEntry,
): string {
  const { t, f } = words;
  const [before, after] = [from, to].map((value) => {
    if (value === null) return NO_FIGURE;
    const source = SOURCES.find((each) => each === value);
    if (source) return t(`source.${source}`);
    return field === 'takenAt' || field === 'source'
      ? f.dateTime(value)
      : f.amount(quantityOf(field), Number(value));
  });
  const name =
    field === 'source' || field === 'takenAt'
      ? t(`measure.${field}`)
      : fieldName(words, materials, field);
  return `${name} ${before} → ${after}`;
}

function describe(
  words: Words,
  materials: Material[],
  entry: ChangeLogEntry | BlowEvent,
): [what: string, why: string] {
  const { t, f } = words;
  if (!('kind' in entry))
    return [describeChange(words, materials, entry), t(`log.${entry.reason}`)];
  if (entry.kind === 'reading') {
    return [`${f.amount('c', entry.c)} C, ${f.amount('t', entry.t)}`, t('finish.reading')];
  }
  const amounts = {
    oxygen: f.amount('o2Volume', entry.o2Volume),
    ore: f.amount('mass', entry.ore),
  };
  return [t('log.reblown', amounts), t('finish.reblow')];
}

export function LogLines({
  entries,
  materials,
}: {
  materials: Material[];
  entries: (ChangeLogEntry | BlowEvent)[];
}) {
  const words = useWords();
  return (
    <Column gap="s" role="list" testID="change-log">
      {entries.map((entry, i) => {
        const [what, why] = describe(words, materials, entry);
        return (
          <Column key={i} gap="none" role="listitem">
            <Text variant="note">{what}</Text>
            <Text variant="small" tone="muted">{`${words.f.time(entry.at)} · ${why}`}</Text>
          </Column>
        );
      })}
    </Column>
  );
}
