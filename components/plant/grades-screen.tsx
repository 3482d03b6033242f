import Copy from 'lucide-react-native/icons/copy';

import { isLadleDesulphurised, readGradeForm } from '@/store/formats/plant-forms';
import { MOST_OWN } from '@/store/logbook/plant-edits';
import { gradeNamed, gradesOf } from '@/store/logbook/settings';
import { STANDARD_GRADES, type Grade } from '@/store/model/grades';
import { useActions, useApp } from '@/store/state/hooks';

import { AimsForm } from './aims-form';
import { DeleteRecord, NameField, NumberFields, SaveRecord } from './record-form';
import { RecordsScreen } from './records-screen';
import { useSelection, type RecordChoice } from './use-selection';
import { useTypedRecord } from './use-typed-record';
import { useWords } from '../i18n/use-words';
import type { Words } from '../i18n/words';
import { SavedToggle } from '../shared/autosave';
import { windowText } from '../shared/plant-text';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';
import { Table } from '../ui/table';
import { Toggle } from '../ui/toggle';

const QUANTITIES = {
  cMin: 'c',
  cMax: 'c',
  tMin: 't',
  tMax: 't',
  pMax: 'p',
  sMax: 's',
  basicityTarget: 'basicity',
} as const;

const fieldsIn = ({ t }: Words) =>
  (Object.keys(QUANTITIES) as (keyof typeof QUANTITIES)[]).map((field) => ({
    field,
    quantity: QUANTITIES[field],
    label: t(`plant.grades.field.${field}`),
  }));

interface Props {
  grade: Grade;
  selection: RecordChoice;
}

function GradeForm({ grade, selection }: Props) {
  const words = useWords();
  const { t } = words;
  const { saveGrade } = useActions();
  const settings = useApp((state) => state.header.settings);
  const copy = selection.isCopy;
  const typing = useTypedRecord(`${copy ? 'copy' : 'grade'}/${grade.code}`);
  const editing = {
    typing,
    form: readGradeForm(typing.typed, copy ? { ...grade, code: '' } : grade, settings),
  };
  return (
    <Panel>
      <Hint>{t('plant.grades.text')}</Hint>
      <NameField {...editing} />
      <NumberFields {...editing} fields={fieldsIn(words)} />
      <Toggle
        testID="ladle-desulphurised"
        label={t('plant.grades.inLadle')}
        value={isLadleDesulphurised(typing.typed, grade)}
        onChange={(on) => typing.type('ladleDesulphurised', on ? 'yes' : '')}
      />
      <SaveRecord
        {...editing}
        save={(edited) => saveGrade(edited, { from: grade.code, copy })}
        onSaved={({ code }) => selection.leave(code)}
      />
    </Panel>
  );
}

function SavedGrade({ grade, selection }: Props) {
  const words = useWords();
  const { t, f } = words;
  const { showGrade, deleteGrade } = useActions();
  const { code } = grade;
  const hidden = useApp((state) => state.header.settings.hiddenGrades.includes(code));
  const alloysAtTap = useApp((state) => state.header.settings.alloysAtTap);
  const isStandard = STANDARD_GRADES.includes(grade);
  return (
    <>
      <Panel>
        <Grid cell={200} gap="s">
          <SavedToggle
            testID="record-on"
            label={t('plant.grades.shown')}
            value={!hidden}
            save={(value) => showGrade(code, value)}
          />
          <Button
            testID="copy-grade"
            kind="tinted"
            icon={Copy}
            label={t('plant.grades.copy')}
            disabled={useApp((state) => state.header.settings.ownGrades.length >= MOST_OWN.grades)}
            onPress={() => selection.show(code, true)}
          />
        </Grid>
      </Panel>
      {isStandard ? (
        <Panel>
          <Hint>{t('plant.grades.fixed')}</Hint>
          <Table
            rows={fieldsIn(words).map(({ field, quantity, label }) => ({
              cells: [label, f.amount(quantity, grade[field])],
            }))}
          />
        </Panel>
      ) : (
        <GradeForm grade={grade} selection={selection} />
      )}
      {alloysAtTap && <AimsForm code={code} />}
      {!isStandard && (
        <DeleteRecord
          name={code}
          action={() => deleteGrade(code)}
          onDone={() => selection.leave()}
        />
      )}
    </>
  );
}

export function GradesScreen() {
  const words = useWords();
  const { t } = words;
  const settings = useApp((state) => state.header.settings);
  const selection = useSelection('/plant/grades');
  const grades = gradesOf(settings);
  const grade = gradeNamed(settings, selection.id ?? '') ?? grades[0];
  const { code } = grade;
  const Editor = selection.isCopy ? GradeForm : SavedGrade;
  return (
    <RecordsScreen
      title={t('plant.grades.title')}
      selection={selection}
      records={grades.map((each) => ({
        id: each.code,
        title: each.code,
        detail: windowText(words, each),
        off: settings.hiddenGrades.includes(each.code) && t('plant.grades.hidden'),
      }))}
      shown={
        selection.isCopy
          ? { id: '', title: t('plant.grades.copyOf', { code }) }
          : { id: code, title: code }
      }
    >
      <Editor grade={grade} selection={selection} />
    </RecordsScreen>
  );
}
