import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { readAlloyForm } from '@/store/formats/plant-forms';
import { MOST_OWN, OWN_NAME_LENGTH } from '@/store/logbook/plant-edits';
import { withId } from '@/store/model/materials';
import { LADLE_ELEMENTS, STANDARD_ALLOYS, type Alloy } from '@/store/model/tap/alloys';
import { useActions, useApp } from '@/store/state/hooks';

import { DeleteRecord, NameField, NumberFields, SaveRecord } from './record-form';
import { RecordsScreen } from './records-screen';
import { NEW, useSelection, type RecordChoice } from './use-selection';
import { useTypedRecord } from './use-typed-record';
import { symbolOf } from '../i18n/format';
import { alloyName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { analysisText } from '../shared/advice-text';
import { SavedToggle } from '../shared/autosave';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

function UsePanel({ alloy }: { alloy: Alloy }) {
  const { t } = useWords();
  const { switchAlloy, stockAlloy } = useActions();
  const off = useApp((state) => state.header.settings.unusedAlloys.includes(alloy.id));
  return (
    <Panel>
      <Grid cell={140} gap="s">
        <SavedToggle
          testID="record-on"
          label={t('plant.inUse')}
          value={!off}
          save={(value) => switchAlloy(alloy.id, value)}
        />
        <SavedToggle
          testID={`in-stock-${alloy.id}`}
          label={t('tap.inStock')}
          value={!alloy.outOfStock}
          save={(value) => stockAlloy(alloy.id, value)}
        />
      </Grid>
    </Panel>
  );
}

function Editor({ saved, selection }: { saved: Alloy | undefined; selection: RecordChoice }) {
  const words = useWords();
  const { wide } = useLayout();
  const { saveAlloy, deleteAlloy, newId } = useActions();
  const [id] = useState(saved?.id ?? newId);
  const others = useApp((state) => state.header.settings.alloys).flatMap((other) =>
    other.id === id ? [] : alloyName(words, other),
  );
  const typing = useTypedRecord(`alloy/${saved?.id ?? NEW}`);
  const editing = {
    typing,
    form: readAlloyForm(
      typing.typed,
      saved ?? { id, name: '', analysis: {} },
      others,
      words.language,
    ),
  };
  const contents = LADLE_ELEMENTS.map((field) => ({
    field,
    quantity: 'content' as const,
    label: symbolOf(field),
  }));
  return (
    <>
      {saved && <UsePanel alloy={saved} />}
      <Panel>
        <NameField {...editing} maxLength={OWN_NAME_LENGTH} />
        <NumberFields
          {...editing}
          columns={wide ? 4 : 2}
          fields={[...contents, { field: 'price' }]}
        />
        <Hint>{words.t('plant.alloys.priceText')}</Hint>
        <SaveRecord {...editing} save={saveAlloy} onSaved={() => selection.leave(id)} />
      </Panel>
      {saved?.name !== undefined && (
        <DeleteRecord
          name={saved.name}
          action={() => deleteAlloy(id)}
          onDone={() => selection.leave()}
        />
      )}
    </>
  );
}

function SwitchedOff() {
  const { t } = useWords();
  const { changeSettings } = useActions();
  return (
    <Screen title={t('tap.title')} subtitle={t('plant.title')} parent="/settings">
      <Scroller>
        <EmptyState
          icon={FlaskConical}
          title={t('plant.alloys.off')}
          text={t('plant.alloys.offText')}
        >
          <TaskButton
            testID="alloys-at-tap"
            kind="primary"
            label={t('plant.alloys.switchOn')}
            action={() => changeSettings({ alloysAtTap: true })}
          />
        </EmptyState>
      </Scroller>
    </Screen>
  );
}

export function AlloysScreen() {
  const words = useWords();
  const { t } = words;
  const { changeSettings } = useActions();
  const { alloys, unusedAlloys, alloysAtTap } = useApp((state) => state.header.settings);
  const selection = useSelection('/plant/alloys');
  if (!alloysAtTap) return <SwitchedOff />;

  const saved =
    selection.id === NEW ? undefined : (withId(alloys, selection.id ?? null) ?? alloys[0]);
  const offText = ({ id, outOfStock }: Alloy) =>
    unusedAlloys.includes(id) ? t('plant.off') : outOfStock && t('tap.outOfStock');
  return (
    <RecordsScreen
      title={t('tap.title')}
      selection={selection}
      records={alloys.map((alloy) => ({
        id: alloy.id,
        title: alloyName(words, alloy),
        detail: analysisText(words, alloy.analysis),
        off: offText(alloy),
      }))}
      top={
        <>
          <SavedToggle
            testID="alloys-at-tap"
            label={t('plant.alloys.on')}
            value
            save={(on) => changeSettings({ alloysAtTap: on })}
          />
          <Button
            testID="add-record"
            kind="tinted"
            icon={Plus}
            label={t('plant.alloys.add')}
            disabled={alloys.length >= STANDARD_ALLOYS.length + MOST_OWN.alloys}
            onPress={() => selection.open(NEW)}
          />
        </>
      }
      shown={
        saved
          ? { id: saved.id, title: alloyName(words, saved) }
          : { id: NEW, title: t('plant.alloys.add') }
      }
    >
      <Editor saved={saved} selection={selection} />
    </RecordsScreen>
  );
}
