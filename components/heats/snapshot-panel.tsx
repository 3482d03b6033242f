import { entryOf, type Heat } from '@/store/logbook/heat';
import { blownFields, blownValue } from '@/store/logbook/measurement';
import { HOT_METAL_FIELDS, steelYield, tonnesOf } from '@/store/model/charge';
import { idsOf, MAIN_MATERIALS } from '@/store/model/materials';

import { quantityOf, UNITS } from '../i18n/format';
import { fieldName } from '../i18n/names';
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
  const asBlown = entryOf(heat)?.asBlown;
  const charged = idsOf(heat.materials).filter(
    (id) => MAIN_MATERIALS.includes(id) || tonnesOf(heat, id) > 0,
  );
  const figures = { ...heat, steelYield: steelYield(heat) };

  const group = <Field extends string>(
    title: string,
    names: readonly Field[],
    valueOf: (field: Field) => number,
  ) => (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <Columns count={cramped ? 1 : roomy ? 5 : wide ? 3 : 2} gap="s">
        {names.map((name) => (
          <Figure
            key={name}
            label={fieldName(words, heat.materials, name)}
            value={f.figure(quantityOf(name), valueOf(name))}
            unit={UNITS[quantityOf(name)]}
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
      {group(t('setup.hotMetal'), HOT_METAL_FIELDS, (field) => heat[field])}
      {group(t('setup.charge'), charged, (id) => tonnesOf(heat, id))}
      {group(
        t('heat.blow'),
        ['o2Volume', 'blowTimeMin', 'basicity', 'slagMass', 'steelYield'],
        (field) => figures[field],
      )}
      {asBlown &&
        group(
          t('measure.asBlown'),
          blownFields(heat).filter(
            (field) => blownValue(asBlown, field) !== blownValue(heat, field),
          ),
          (field) => blownValue(asBlown, field),
        )}
      {heat.warnings.length > 0 && (
        <WarningChips
          warnings={heat.warnings}
          quiet={heat.quiet}
          estimates={heat}
          plan={heat}
          plant={heat.plant}
        />
      )}
    </Panel>
  );
}
