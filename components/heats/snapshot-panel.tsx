import { BLOWN_FIELDS, type Heat } from '@/store/logbook/heat';
import { HOT_METAL_FIELDS, MAIN_ADDITIONS, MORE_ADDITIONS, steelYield } from '@/store/model/charge';

import { UNITS, type Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { modelName } from '../shared/model-name';
import { WarningChips } from '../shared/warning-chips';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Column, Columns } from '../ui/stack';
import { Text } from '../ui/text';
import { useLayout } from '../ui/use-layout';

/** The heat as it was saved. */
export function SnapshotPanel({ heat }: { heat: Heat }) {
  const words = useWords();
  const { t, f } = words;
  const { cramped, wide, roomy } = useLayout();
  const asBlown = (heat.measurement ?? heat.pending)?.asBlown;
  const extras = MORE_ADDITIONS.filter((field) => heat[field] > 0);

  const group = (
    title: string,
    names: readonly Quantity[],
    values: Partial<Record<Quantity, number>>,
  ) => (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <Columns count={cramped ? 1 : roomy ? 5 : wide ? 3 : 2} gap="s">
        {names.map((name) => (
          <Figure
            key={name}
            label={t(`quantity.${name}`)}
            value={f.figure(name, values[name])}
            unit={UNITS[name]}
          />
        ))}
      </Columns>
    </Column>
  );

  return (
    <Panel
      title={t('heat.snapshot')}
      testID="snapshot"
      aside={<Hint>{modelName(words, heat)}</Hint>}
    >
      {group(t('setup.hotMetal'), HOT_METAL_FIELDS, heat)}
      {group(t('setup.charge'), [...MAIN_ADDITIONS, ...extras], heat)}
      {group(t('heat.blow'), ['o2Volume', 'blowTimeMin', 'basicity', 'slagMass', 'steelYield'], {
        ...heat,
        steelYield: steelYield(heat),
      })}
      {asBlown &&
        group(
          t('measure.asBlown'),
          BLOWN_FIELDS.filter((field) => asBlown[field] !== heat[field]),
          asBlown,
        )}
      {heat.warnings.length > 0 && (
        <WarningChips warnings={heat.warnings} plan={heat} plant={heat.plant} />
      )}
    </Panel>
  );
}
