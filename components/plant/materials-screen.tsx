import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { readMaterialForm } from '@/store/formats/plant-forms';
import { MOST_OWN, OWN_NAME_LENGTH } from '@/store/logbook/plant-edits';
import {
  idsOf,
  MAIN_MATERIALS,
  ROLES,
  STANDARD_MATERIALS,
  withId,
  type Component,
  type Material,
} from '@/store/model/materials';
import { useActions, useApp } from '@/store/state/hooks';

import { DeleteRecord, NameField, NumberFields, SaveRecord } from './record-form';
import { RecordsScreen } from './records-screen';
import { NEW, useSelection, type RecordChoice } from './use-selection';
import { useTypedRecord } from './use-typed-record';
import { materialName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { SavedToggle } from '../shared/autosave';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Picker } from '../ui/picker';
import { useLayout } from '../ui/use-layout';

/** A new material starts as the first standard one of its kind. */
function blankMaterial(id: string, role: string | undefined): Material {
  return {
    ...(STANDARD_MATERIALS.find((material) => material.role === role) ?? STANDARD_MATERIALS[0]),
    id,
    name: '',
  };
}

function InUsePanel({ id }: { id: string }) {
  const { t } = useWords();
  const { switchMaterial } = useActions();
  const off = useApp((state) => state.header.settings.unusedMaterials.includes(id));

  if (MAIN_MATERIALS.includes(id)) return <Hint>{t('plant.materials.always')}</Hint>;
  return (
    <Panel>
      <SavedToggle
        testID="record-on"
        label={t('plant.inUse')}
        value={!off}
        save={(value) => switchMaterial(id, value)}
      />
    </Panel>
  );
}

function Editor({ saved, selection }: { saved: Material | undefined; selection: RecordChoice }) {
  const words = useWords();
  const { t, language } = words;
  const { wide } = useLayout();
  const { saveMaterial, deleteMaterial, newId } = useActions();
  const materials = useApp((state) => state.header.settings.materials);
  const [id] = useState(saved?.id ?? newId);
  const typing = useTypedRecord(`material/${saved?.id ?? NEW}`);
  const material = saved ?? blankMaterial(id, typing.typed.role);
  const others = without(idsOf(materials), id).map((other) =>
    materialName(words, materials, other),
  );
  const editing = { typing, form: readMaterialForm(typing.typed, material, others, language) };
  const parts = Object.keys(editing.form.numbers) as Component[];
  return (
    <>
      {saved && <InUsePanel id={id} />}
      <Panel>
        {!saved && (
          <Picker
            labelled
            testID="role"
            label={t('plant.materials.kind')}
            options={ROLES.map((value) => ({ value, label: t(`plant.role.${value}`) }))}
            value={material.role}
            onChange={(role) => typing.type('role', role)}
          />
        )}
        <NameField {...editing} maxLength={OWN_NAME_LENGTH} />
        <Hint>{t('plant.materials.text')}</Hint>
        <NumberFields
          {...editing}
          columns={wide ? 4 : 2}
          fields={parts.map((field) => ({
            field,
            quantity: 'content',
            label: t(`plant.materials.part.${field}`),
          }))}
        />
        <SaveRecord {...editing} save={saveMaterial} onSaved={() => selection.leave(id)} />
      </Panel>
      {saved?.name !== undefined && (
        <DeleteRecord
          name={saved.name}
          action={() => deleteMaterial(id)}
          onDone={() => selection.leave()}
        />
      )}
    </>
  );
}

export function MaterialsScreen() {
  const words = useWords();
  const { t } = words;
  const { materials, unusedMaterials } = useApp((state) => state.header.settings);
  const selection = useSelection('/plant/materials');
  const saved =
    selection.id === NEW ? undefined : (withId(materials, selection.id ?? null) ?? materials[0]);
  const isFull = materials.length >= STANDARD_MATERIALS.length + MOST_OWN.materials;
  return (
    <RecordsScreen
      title={t('plant.materials.title')}
      selection={selection}
      records={sortBy(materials, ({ role }) => ROLES.indexOf(role)).map(({ id, role }) => ({
        id,
        title: materialName(words, materials, id),
        detail: t(`plant.role.${role}`),
        off: unusedMaterials.includes(id) && t('plant.off'),
      }))}
      top={
        <Button
          testID="add-record"
          kind="tinted"
          icon={Plus}
          label={t('plant.materials.add')}
          disabled={isFull}
          onPress={() => selection.open(NEW)}
        />
      }
      shown={
        saved
          ? { id: saved.id, title: materialName(words, materials, saved.id) }
          : { id: NEW, title: t('plant.materials.add') }
      }
    >
      <Editor saved={saved} selection={selection} />
    </RecordsScreen>
  );
}
