import { View } from 'react-native';

import { SOURCES, type ChangeLogEntry } from '@/store/logbook/heat';
import type { Material } from '@/store/model/materials';

import { NO_FIGURE, quantityOf } from '../i18n/format';
import { fieldName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';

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

export interface LogLine {
  what: string;
  why: string;
  at: string;
  strong?: boolean;
}

export const changeLine = (
  words: Words,
  materials: Material[],
  entry: ChangeLogEntry,
): LogLine => ({
  what: describeChange(words, materials, entry),
  why: words.t(`log.${entry.reason}`),
  at: entry.at,
});

/** Lines down a rule, each with its time. */
export function LogLines({ lines }: { lines: LogLine[] }) {
  const styles = useStyles();
  const { f } = useWords();
  return (
    <View role="list" testID="change-log">
      {lines.map(({ what, why, at, strong }, i) => (
        <View key={i} role="listitem" style={styles.line}>
          <View style={[styles.mark, strong && styles.strongMark]} />
          <Text variant={strong ? 'label' : 'note'}>{what}</Text>
          <Text variant="small" tone="muted">{`${f.time(at)} · ${why}`}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  line: {
    marginLeft: space.xs,
    paddingLeft: space.m,
    paddingVertical: space.xs,
    borderLeftWidth: 1,
    borderColor: colours.line,
  },
  mark: {
    position: 'absolute',
    left: -4,
    top: 11,
    width: 7,
    height: 7,
    backgroundColor: colours.edge,
  },
  strongMark: { backgroundColor: colours.text },
}));
