import { router } from 'expo-router';
import { View } from 'react-native';

import { isMeasured, type Heat } from '@/store/logbook/heat';
import { predictionError } from '@/store/logbook/measurement';
import { predictedBath } from '@/store/model/prediction';
import type { Bath } from '@/store/model/quantities';

import { headlineText, sampleText } from './advice-text';
import { StatusLabel } from './status-label';
import { useNamed } from './use-named';
import { useIsClosed, useNextStep } from './use-next-step';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useLayout } from '../ui/use-layout';

const openHeat = (number: number) => router.navigate(`/heats/${number}`);

function NextStepLine({ heat }: { heat: Heat }) {
  const words = useWords();
  const step = useNextStep(heat);
  if (useIsClosed(heat)) return null;
  const half = heat.pending && `${sampleText(words, heat.pending)} · `;
  return (
    <Text variant="label" tone="accent">
      {(half ?? '') + headlineText(words, heat, step)}
    </Text>
  );
}

interface Props {
  showsNextStep?: boolean;
  heat: Heat;
  selected?: boolean;
  onOpen?: (number: number) => void;
}

export function HeatRow({ heat, showsNextStep, selected, onOpen = openHeat }: Props) {
  const styles = useStyles();
  const { t, f } = useWords();
  const { cramped } = useLayout();
  const { number } = heat;
  const name = useNamed(`#${number} ${heat.grade.code}`, heat.converterId);

  const lineBreak = cramped ? ' · ' : '\n';

  const cell = (label: string, bath: Bath, write: typeof f.change) => (
    <Text variant="small" tone="muted" style={!cramped && styles.cell}>
      {`${label}\n`}
      <Text variant="note">{write('c', bath.c) + lineBreak + write('t', bath.t)}</Text>
    </Text>
  );

  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable
        testID={`heat-${number}`}
        aria-current={selected}
        onPress={() => onOpen(number)}
        style={styles.body}
      >
        <View style={styles.heading}>
          <Text variant="label">
            {name}
            {heat.plantNumber !== '' && (
              <Text variant="small" tone="muted">{`  ${heat.plantNumber}`}</Text>
            )}
          </Text>
          <StatusLabel heat={heat} />
        </View>
        {showsNextStep && <NextStepLine heat={heat} />}
        <View style={!cramped && styles.across}>
          <Text variant="small" tone="muted" style={!cramped && styles.time}>
            {f.date(heat.createdAt) + lineBreak + f.time(heat.createdAt)}
          </Text>
          {cell(t('heat.predicted'), predictedBath(heat), f.amount)}
          {heat.measurement && cell(t('heat.measured'), heat.measurement, f.amount)}
          {isMeasured(heat) && cell(t('heat.error'), predictionError(heat), f.change)}
        </View>
      </Touchable>
      {!heat.measurement && (
        <Button
          testID={`measure-${number}`}
          kind="tinted"
          label={t('heat.measure')}
          aria-label={t('heat.measureNumber', { number })}
          onPress={() => router.navigate(`/heats/${number}/measure`)}
          style={cramped ? styles.buttonBelow : styles.buttonBeside}
        />
      )}
    </View>
  );
}

const useStyles = themed((colours) => ({
  row: { borderTopWidth: 1, borderColor: colours.line },
  selected: { backgroundColor: colours.accentTint },
  body: { paddingHorizontal: space.m, paddingVertical: 10, gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  across: { flexDirection: 'row' },
  time: { width: '25%' },
  cell: { width: '25%', textAlign: 'right' },
  buttonBeside: { position: 'absolute', right: space.m, bottom: space.m, minWidth: 120 },
  buttonBelow: { margin: space.m, marginTop: 0 },
}));
