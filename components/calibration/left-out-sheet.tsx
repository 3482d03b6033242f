import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import type { LeftOut } from '@/store/formats/log/read-heats';
import { useApp } from '@/store/state/hooks';

import { leftOutText } from './import-text';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const PAGE_ROWS = 25;

export function LeftOutSheet({ rows, onClose }: { rows: LeftOut[]; onClose: () => void }) {
  const words = useWords();
  const { t } = words;
  const stock = useApp((state) => state.header.settings);
  const [from, setFrom] = useState(0);
  const to = Math.min(rows.length, from + PAGE_ROWS);
  return (
    <Sheet title={t('history.leftOut')} width={640} onClose={onClose}>
      {rows.length > PAGE_ROWS && (
        <Row spread>
          <Button
            testID="left-out-earlier"
            icon={ChevronLeft}
            iconOnly
            label={t('history.earlierRows')}
            disabled={from === 0}
            onPress={() => setFrom(from - PAGE_ROWS)}
          />
          <Text variant="label">
            {t('shift.outOf', { part: `${from + 1}–${to}`, whole: rows.length })}
          </Text>
          <Button
            testID="left-out-later"
            icon={ChevronRight}
            iconOnly
            label={t('history.laterRows')}
            disabled={to === rows.length}
            onPress={() => setFrom(to)}
          />
        </Row>
      )}
      {rows.slice(from, to).map((row) => (
        <Text key={row.row} variant="note" testID="left-out-row">
          <Text variant="label">{`${t('history.rows', { count: 1, rows: row.row })} `}</Text>
          {leftOutText(words, row, stock)}
        </Text>
      ))}
    </Sheet>
  );
}
