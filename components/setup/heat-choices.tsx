import { PLANT_NUMBER_LENGTH } from '@/store/logbook/plant-number';
import { gradesOf } from '@/store/logbook/settings';
import { gradeWindow } from '@/store/model/grades';
import { MODE_FIELDS, MODES, type Mode } from '@/store/model/heat-plan';
import { useActions, useApp } from '@/store/state/hooks';

import { useDraft, useGrade } from './use-draft';
import { useWords } from '../i18n/use-words';
import { Picker } from '../ui/picker';
import { Segmented } from '../ui/segmented';
import { Field } from '../ui/typing/field';
import { useForm } from '../ui/typing/form';

export function GradePicker() {
  const { t, f } = useWords();
  const { chooseGrade } = useActions();
  const gradeCode = useGrade().code;
  const options = gradesOf(useApp((state) => state.header.settings)).map((grade) => {
    const { code } = grade;
    const window = gradeWindow(grade);
    return {
      value: code,
      label: code,
      detail: `${f.range('c', window.c)} · ${f.range('t', window.t)}`,
    };
  });
  return (
    <Picker
      testID="grade"
      label={t('heat.grade')}
      options={options}
      value={gradeCode}
      onChange={chooseGrade}
    />
  );
}

export function ModeSwitch({ hug }: { hug?: boolean }) {
  const { t } = useWords();
  const { chooseMode } = useActions();
  const mode = useDraft((draft) => draft.mode);
  const form = useForm();

  function choose(chosen: Mode) {
    chooseMode(chosen);
    // The next keys are meant for what the mode asks for.
    if (form.store.getState().keypad) form.enter(MODE_FIELDS[chosen][0]);
  }

  return (
    <Segmented
      testID="mode"
      hug={hug}
      label={t('mode.name')}
      options={MODES}
      labelOf={(option) => t(`mode.${option}`)}
      value={mode}
      onChange={choose}
    />
  );
}

export function PlantNumberField() {
  const { t } = useWords();
  const { typePlantNumber } = useActions();
  const plantNumber = useDraft((draft) => draft.plantNumber);
  return (
    <Field
      id="plantNumber"
      label={t('heat.plantNumber')}
      placeholder={t('common.optional')}
      maxLength={PLANT_NUMBER_LENGTH}
      value={plantNumber}
      onChange={typePlantNumber}
    />
  );
}
