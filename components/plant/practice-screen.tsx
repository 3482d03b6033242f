import { readPracticeForm } from '@/store/formats/plant-forms';
import { materialsInUse } from '@/store/logbook/settings';
import { mayCool, type Material } from '@/store/model/materials';
import { useActions, useApp } from '@/store/state/hooks';

import { NumberFields, SaveRecord } from './record-form';
import { useTypedRecord } from './use-typed-record';
import { materialName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid } from '../ui/stack';

const NO_FUEL = 'none';

export function PracticeScreen() {
  const words = useWords();
  const { t } = words;
  const { savePractice } = useActions();
  const settings = useApp((state) => state.header.settings);
  const typing = useTypedRecord('practice');
  const editing = { typing, form: readPracticeForm(typing.typed, settings) };
  const inUse = materialsInUse(settings);
  const optionsOf = (materials: Material[]) =>
    materials.map(({ id }) => ({ value: id, label: materialName(words, materials, id) }));
  const picker = (role: 'coolant' | 'fuel', options: ReturnType<typeof optionsOf>) => (
    <Picker
      labelled
      testID={role}
      label={t(`plant.role.${role}`)}
      options={options}
      value={typing.typed[role] ?? settings.practice[role] ?? NO_FUEL}
      onChange={(id) => typing.type(role, id)}
    />
  );
  const basicity = (['basicityMin', 'basicityMax'] as const).map((field) => ({
    field,
    quantity: 'basicity' as const,
    label: t(`plant.practice.${field}`),
  }));

  return (
    <Screen title={t('plant.practice.title')} subtitle={t('plant.title')} parent="/settings">
      <Scroller narrow>
        <Panel>
          <Hint>{t('plant.practice.text')}</Hint>
          <NumberFields
            {...editing}
            fields={[...basicity, { field: 'mgOAim' }, { field: 'extraSilica' }]}
          />
          <Hint>{t('plant.practice.trims')}</Hint>
          <Grid cell={200} gap="s">
            {picker('coolant', optionsOf(inUse.filter(mayCool)))}
            {picker('fuel', [
              { value: NO_FUEL, label: t('plant.practice.noFuel') },
              ...optionsOf(inUse.filter(({ role }) => role === 'fuel')),
            ])}
          </Grid>
          <SaveRecord {...editing} save={savePractice} />
        </Panel>
      </Scroller>
    </Screen>
  );
}
