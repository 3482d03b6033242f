import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { isMeasured, type Heat } from '@/store/logbook/heat';
import { predictionError, predictionOf } from '@/store/logbook/measurement';
import type { Bath } from '@/store/model/grades';

import { StandingLabel } from './standing-label';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useLayout } from '../ui/use-layout';

const openHeat = (number: number) => router.navigate(`/heats/${number}`);

interface Props {
  heat: Heat;
  selected?: boolean;
  onOpen?: (number: number) => void;
}

export const HeatRow = memo(function HeatRow({ heat, selected, onOpen = openHeat }: Props) {
  const styles = useStyles();
  const { t, f } = useWords();
  const { cramped } = useLayout();
  const { number } = heat;

  const cell = (label: string, bath: Bath, write: typeof f.change) => (
    <View style={cramped ? styles.line : styles.cell}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="note" align={cramped ? undefined : 'right'}>
        {[write('c', bath.c), write('t', bath.t)].join(cramped ? ' · ' : '\n')}
      </Text>
    </View>
  );

  return (
    <View style={[styles.row, !cramped && styles.across, selected && styles.selected]}>
      <Touchable
        testID={`heat-${number}`}
        aria-current={selected}
        onPress={() => onOpen(number)}
        style={[styles.body, !cramped && [styles.across, { flex: heat.measurement ? 4.4 : 2.4 }]]}
      >
        <View style={!cramped && styles.name}>
          <Text variant="label">{`#${number} ${heat.gradeCode}`}</Text>
          {heat.plantNumber !== '' && <Text variant="small">{heat.plantNumber}</Text>}
          <Text variant="small" tone="muted">
            {f.dateTime(heat.createdAt)}
          </Text>
          <StandingLabel heat={heat} />
        </View>
        {cell(t('heat.predicted'), predictionOf(heat), f.amount)}
        {heat.measurement && cell(t('heat.measured'), heat.measurement, f.amount)}
        {isMeasured(heat) && cell(t('heat.error'), predictionError(heat), f.change)}
      </Touchable>
      {!heat.measurement && (
        <View style={cramped ? styles.body : styles.action}>
          <Button
            testID={`measure-${number}`}
            kind="tinted"
            label={t('heat.measure')}
            aria-label={t('heat.measureNumber', { number })}
            onPress={() => router.navigate(`/heats/${number}/measure`)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themed((colours) => ({
  row: { paddingHorizontal: space.m, borderTopWidth: 1, borderColor: colours.line },
  selected: { backgroundColor: colours.accentTint },
  across: { flexDirection: 'row', alignItems: 'center' },
  body: { paddingVertical: space.m },
  name: { flex: 1.4, gap: 2 },
  cell: { flex: 1, alignItems: 'flex-end' },
  action: { flex: 2, alignItems: 'flex-end' },
  line: { marginTop: space.xs },
}));
