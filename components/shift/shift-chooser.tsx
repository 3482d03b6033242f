import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { parseDate, writeDate } from '@/store/formats/times';
import { firstShiftOn, type Shift } from '@/store/logbook/shift';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { useNow } from '../shared/use-now';
import { Button } from '../ui/button';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Field } from '../ui/typing/field';
import { useLayout } from '../ui/use-layout';

/** Steps through shifts, or jumps to a typed day. `onChoose` gets a time within the shift. */
export function ShiftChooser({
  shift,
  onChoose,
}: {
  shift: Shift;
  onChoose: (time: number) => void;
}) {
  const { t } = useWords();
  const { now } = useActions();
  const { textScale } = useLayout();
  const starts = useApp((state) => state.header.settings.shiftStarts);
  // What is typed holds only for the shift that it was typed on, or has led to.
  const [lastTyped, setTyped] = useState<{
    text: string;
    start: number;
    problem?: 'notADate' | 'inFuture';
  } | null>(null);
  const typed = lastTyped?.start === shift.start ? lastTyped : null;
  const current = shift.end > useNow().getTime();
  const error = typed?.problem && t(`measure.timeProblem.${typed.problem}`);

  function step(time: number) {
    setTyped(null);
    onChoose(time);
  }

  function type(text: string) {
    const date = parseDate(text);
    if (!date) return setTyped({ text, start: shift.start, problem: 'notADate' });
    const start = firstShiftOn(date, starts);
    if (start > now().getTime()) return setTyped({ text, start: shift.start, problem: 'inFuture' });
    setTyped({ text, start });
    onChoose(start);
  }

  return (
    <Row wrap>
      <Button
        testID="shift-earlier"
        icon={ChevronLeft}
        iconOnly
        label={t('shift.earlier')}
        onPress={() => step(shift.start - 1)}
      />
      <View style={{ width: 28 + 96 * textScale }}>
        <Field
          bare
          id="day"
          label={t('shift.day')}
          maxLength={10}
          value={typed?.text ?? writeDate(shift.start)}
          error={error}
          onChange={type}
          onLeave={() => setTyped(null)}
        />
      </View>
      <Button
        testID="shift-later"
        icon={ChevronRight}
        iconOnly
        label={t('shift.later')}
        disabled={current}
        onPress={() => step(shift.end)}
      />
      {!current && (
        <Button
          testID="shift-now"
          kind="quiet"
          label={t('shift.now')}
          onPress={() => step(now().getTime())}
        />
      )}
      {(error || current) && (
        <Text variant="note" tone={error ? 'danger' : 'muted'}>
          {error ?? t('shift.running')}
        </Text>
      )}
    </Row>
  );
}
