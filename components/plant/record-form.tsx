// The parts that every editor of a plant's records is made of.

import Trash2 from 'lucide-react-native/icons/trash-2';

import type { RecordForm } from '@/store/formats/record-form';
import { NAME_LENGTH } from '@/store/logbook/fields';

import type { TypedRecord } from './use-typed-record';
import type { Quantity } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { NumberField } from '../shared/number-field';
import { TaskButton, type Task } from '../shared/task-button';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Columns, Grid, Row } from '../ui/stack';
import { confirmDone } from '../ui/toast';
import { Field } from '../ui/typing/field';
import { useLayout } from '../ui/use-layout';

interface FormProps<Record> {
  form: RecordForm<Record>;
  typing: TypedRecord;
}

export function NameField({
  form: { name },
  typing,
  maxLength = NAME_LENGTH,
}: FormProps<unknown> & { maxLength?: number }) {
  const { t } = useWords();
  if (!name) return null;
  const problem = name.problem && t(`plant.nameProblem.${name.problem}`);
  return (
    <Field
      id="name"
      label={t('plant.name')}
      maxLength={maxLength}
      value={name.text}
      hint={problem}
      error={typing.edited ? problem : undefined}
      onChange={(text) => typing.type('name', text)}
    />
  );
}

interface NumbersProps extends FormProps<unknown> {
  fields: { field: string; quantity?: Quantity; label?: string }[];
  /** Where there is room. */
  columns?: number;
}

export function NumberFields({ form, typing, fields, columns = 2 }: NumbersProps) {
  const { cramped } = useLayout();
  return (
    <Columns count={cramped ? 1 : columns} gap="xs">
      {fields.map((props) => {
        const { text, problem } = form.numbers[props.field];
        return (
          <NumberField
            key={props.field}
            {...props}
            inputMode="decimal"
            value={text}
            problem={problem}
            onChange={(typed) => typing.type(props.field, typed)}
          />
        );
      })}
    </Columns>
  );
}

interface SaveProps<Record> extends FormProps<Record> {
  save: (record: Record) => ReturnType<Task<unknown>['action']>;
  onSaved?: (record: Record) => void;
  /** It can be saved as it stands, with nothing typed. */
  ready?: boolean;
  label?: string;
  testID?: string;
}

export function SaveRecord<Record>({
  form: { record },
  typing,
  save,
  onSaved,
  ready,
  label,
  testID = 'save-record',
}: SaveProps<Record>) {
  const { t } = useWords();
  function done() {
    typing.clear();
    confirmDone(t('common.saved'));
    if (record) onSaved?.(record);
  }
  return (
    <>
      <Grid cell={200} gap="s">
        <TaskButton
          testID={testID}
          kind="primary"
          label={label ?? t('plant.save')}
          disabled={!record || !(typing.edited || ready)}
          action={async () => (record ? save(record) : null)}
          onDone={done}
        />
        <Button
          testID={`${testID}-discard`}
          label={t('plant.discard')}
          disabled={!typing.edited}
          onPress={typing.clear}
        />
      </Grid>
      {typing.edited && <Notice text={t('plant.unsaved')} />}
    </>
  );
}

export function DeleteRecord({ name, ...task }: Task<unknown> & { name: string }) {
  const { t } = useWords();
  return (
    <Row>
      <ConfirmButton
        testID="delete-record"
        icon={Trash2}
        label={t('common.delete')}
        title={t('plant.deleteTitle', { name })}
        text={t('plant.deleteText')}
        confirm={t('common.delete')}
        {...task}
      />
    </Row>
  );
}
