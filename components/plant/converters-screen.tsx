import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { readConverterForm } from '@/store/formats/plant-forms';
import { CONVERTER_NAME_LENGTH, MOST_CONVERTERS, type Converter } from '@/store/logbook/converter';
import { converterOf } from '@/store/logbook/header';
import { nextConverterName } from '@/store/logbook/plant-edits';
import { useActions, useApp } from '@/store/state/hooks';

import { DeleteRecord, NameField, NumberFields, SaveRecord } from './record-form';
import { RecordsScreen } from './records-screen';
import { NEW, useSelection, type RecordChoice } from './use-selection';
import { useTypedRecord } from './use-typed-record';
import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { useNamed } from '../shared/use-named';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';
import { confirmDone } from '../ui/toast';

function LiningPanel({ converter: { id, restart } }: { converter: Converter }) {
  const { t, f } = useWords();
  const { newLining } = useActions();
  const title = t('plant.converters.lining');
  const text = t('plant.converters.liningText');
  return (
    <Panel>
      <Hint>{text}</Hint>
      {restart && (
        <Text variant="label">
          {t('calibration.restartedAt', { date: f.dateTime(restart.at) })}
        </Text>
      )}
      <ConfirmButton
        testID="new-lining"
        icon={RotateCcw}
        label={title}
        title={useNamed(title, id)}
        text={text}
        confirm={title}
        action={() => newLining(id)}
        onDone={() => confirmDone(t('plant.converters.relined'))}
      />
    </Panel>
  );
}

function Editor({ converter, selection }: { converter: Converter; selection: RecordChoice }) {
  const { t } = useWords();
  const { saveConverter, deleteConverter, newId } = useActions();
  const header = useApp((state) => state.header);
  const isNew = converter.id === NEW;
  const [id] = useState(isNew ? newId : converter.id);
  const typing = useTypedRecord(`converter/${converter.id}`);
  const editing = { typing, form: readConverterForm(typing.typed, { ...converter, id }, header) };
  const several = header.converters.length > 1;
  return (
    <>
      <Panel>
        {(several || isNew) && <Hint>{t('plant.converters.text')}</Hint>}
        {(several || isNew) && <NameField {...editing} maxLength={CONVERTER_NAME_LENGTH} />}
        <NumberFields {...editing} fields={[{ field: 'capacity' }, { field: 'o2Flow' }]} />
        <SaveRecord
          {...editing}
          ready={isNew}
          save={saveConverter}
          onSaved={() => selection.leave(id)}
        />
      </Panel>
      {!isNew && <LiningPanel converter={converter} />}
      {!isNew && several && (
        <DeleteRecord
          name={converter.name}
          action={() => deleteConverter(id)}
          onDone={() => selection.leave()}
        />
      )}
    </>
  );
}

export function ConvertersScreen() {
  const { t, f } = useWords();
  const header = useApp((state) => state.header);
  const selection = useSelection('/plant/converters');
  const { converters } = header;
  const isNew = selection.id === NEW;
  const converter = isNew
    ? { ...converterOf(header), id: NEW, name: nextConverterName(header) }
    : converterOf(header, selection.id);
  const nameOf = ({ name }: Converter) =>
    converters.length > 1 ? name : t('plant.converters.one');
  return (
    <RecordsScreen
      title={t('plant.converters.title')}
      selection={selection}
      records={converters.map((each) => ({
        id: each.id,
        title: nameOf(each),
        detail: `${f.amount('capacity', each.capacity)} · ${f.amount('o2Flow', each.o2Flow)}`,
      }))}
      top={
        <Button
          testID="add-record"
          kind="tinted"
          icon={Plus}
          label={t('plant.converters.add')}
          disabled={converters.length >= MOST_CONVERTERS}
          onPress={() => selection.open(NEW)}
        />
      }
      shown={{ id: converter.id, title: isNew ? t('plant.converters.add') : nameOf(converter) }}
    >
      <Editor converter={converter} selection={selection} />
    </RecordsScreen>
  );
}
