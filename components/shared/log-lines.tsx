import { SOURCES, type BlowEvent, type ChangeLogEntry } from '@/store/logbook/heat';

import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

function describeChange({ t, f }: Words, { field, from, to }: ChangeLogEntry): string {
  const [before, after] = [from, to].map((value) => {
    const source = SOURCES.find((each) => each === value);
    if (source) return t(`source.${source}`);
    return field === 'takenAt' || field === 'source'
      ? f.dateTime(value)
      : f.amount(field, Number(value));
  });
  const name =
    field === 'source' || field === 'takenAt' ? t(`measure.${field}`) : t(`quantity.${field}`);
  return `${name} ${before} → ${after}`;
}

function describe(words: Words, entry: ChangeLogEntry | BlowEvent): [what: string, why: string] {
  const { t, f } = words;
  if (!('kind' in entry)) return [describeChange(words, entry), t(`log.${entry.reason}`)];
  if (entry.kind === 'reading') {
    return [`${f.amount('c', entry.c)} C, ${f.amount('t', entry.t)}`, t('finish.reading')];
  }
  const amounts = { oxygen: f.amount('o2Volume', entry.o2Volume), ore: f.amount('ore', entry.ore) };
  return [t('log.reblown', amounts), t('finish.reblow')];
}

export function LogLines({ entries }: { entries: (ChangeLogEntry | BlowEvent)[] }) {
  const words = useWords();
  return (
    <Column gap="s" role="list" testID="change-log">
      {entries.map((entry, i) => {
        const [what, why] = describe(words, entry);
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
