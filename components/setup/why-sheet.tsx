import { View } from 'react-native';

import type { Outlook } from '@/store/learning/outlook';
import type { Assessment } from '@/store/logbook/new-heat';
import { TERMS, type Terms } from '@/store/model/blow';
import { SLAG_PARTS } from '@/store/model/slag';

import { useWords } from '../i18n/use-words';
import { modelName } from '../shared/model-name';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Column, Grid, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, themed } from '../ui/theme';

interface BarsProps {
  quantity: 't' | 'o2Volume';
  total: number;
  /** What the terms are added to. */
  start?: { label: string; value: number };
  terms: Terms['heat'] & { bias?: number };
}

function Bars({ quantity, total, start, terms }: BarsProps) {
  const styles = useStyles();
  const { t, f } = useWords();
  const bars = [...TERMS, 'bias' as const]
    .map((term) => ({ term, value: terms[term] ?? 0 }))
    .filter(({ value }) => Math.abs(value) >= 0.5);
  const least = Math.min(0, ...bars.map(({ value }) => value));
  const reach = Math.max(1, ...bars.map(({ value }) => value)) - least;

  const line = (label: string, figure: string, variant: 'note' | 'strong' = 'note') => (
    <Row spread wrap style={{ rowGap: 0 }}>
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{figure}</Text>
    </Row>
  );

  return (
    <Column gap="s">
      <View style={styles.total}>
        {line(t(`quantity.${quantity}`), f.amount(quantity, total), 'strong')}
      </View>
      {start && line(start.label, f.amount(quantity, start.value))}
      {bars.map(({ term, value }) => (
        <View key={term}>
          {line(t(`why.term.${term}`), f.change(quantity, value))}
          <View
            style={[
              value > 0 ? styles.gain : styles.loss,
              {
                left: `${(100 * (Math.min(0, value) - least)) / reach}%`,
                width: `${(100 * Math.abs(value)) / reach}%`,
              },
            ]}
          />
        </View>
      ))}
    </Column>
  );
}

const FORMULAS = { cao: 'CaO', sio2: 'SiO₂', mgo: 'MgO', mno: 'MnO', p2o5: 'P₂O₅', fe: 'Fe' };

function SlagAnalysis({ plan: { grade }, advice: { terms, lime } }: Assessment) {
  const styles = useStyles();
  const { t, f } = useWords();
  const figures = {
    lime: f.amount('mass', lime.tonnes),
    basicity: f.number(grade.basicityTarget),
    pMax: f.amount('p', grade.pMax),
  };
  return (
    <Column gap="s" testID="why-slag">
      <View style={styles.total}>
        <Text variant="strong">
          {t('why.slag', { mass: f.amount('slagMass', terms.slag.tonnes) })}
        </Text>
      </View>
      <Row wrap gap="xl">
        {SLAG_PARTS.map((part) => (
          <Figure
            key={part}
            label={FORMULAS[part]}
            value={f.number(terms.slag[part], 1)}
            unit="%"
          />
        ))}
      </Row>
      <Text variant="note">
        {lime.fallsShort ? t('slagLimit.phosphorus.title') : t(`why.lime.${lime.setBy}`, figures)}
      </Text>
    </Column>
  );
}

function PlantHistory({ opinion }: Pick<Outlook, 'opinion'>) {
  const { t, f } = useWords();
  if (!opinion) return null;
  const ranges = {
    carbon: f.range('c', { min: opinion.rangeC[0], max: opinion.rangeC[1] }),
    temperature: f.range('t', { min: opinion.rangeT[0], max: opinion.rangeT[1] }),
  };
  return (
    <View testID="second-opinion">
      <Notice
        title={t('heat.historyRange')}
        text={opinion.unlike ? t('why.unlike') : t('why.history', ranges)}
      />
    </View>
  );
}

export function WhySheet({ assessment, onClose }: { assessment: Assessment; onClose: () => void }) {
  const words = useWords();
  const { t } = words;
  const { plan, advice, conditions, outlook } = assessment;
  return (
    <Sheet title={t('why.title')} width={860} onClose={onClose}>
      <Hint>{modelName(words, conditions)}</Hint>
      <Grid cell={300} gap="xl">
        <Bars
          quantity="t"
          total={advice.predT}
          start={{ label: t('setup.hotMetal'), value: plan.hmTemp }}
          terms={{ ...advice.terms.heat, bias: conditions.bias.t }}
        />
        <Bars quantity="o2Volume" total={advice.o2Volume} terms={advice.terms.oxygen} />
      </Grid>
      <SlagAnalysis {...assessment} />
      {outlook.range && <Hint>{t('why.range')}</Hint>}
      <PlantHistory {...outlook} />
    </Sheet>
  );
}

const useStyles = themed((colours) => ({
  total: { paddingBottom: space.s, borderBottomWidth: 1, borderColor: colours.line },
  gain: { height: 8, minWidth: 2, backgroundColor: colours.accent },
  loss: { height: 8, minWidth: 2, backgroundColor: colours.edge },
}));
