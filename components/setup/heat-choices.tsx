import union from 'lodash/union';

import { PLANT_NUMBER_LENGTH } from '@/store/logbook/plant-number';
import { shownGrades } from '@/store/logbook/settings';
import { MODE_FIELDS, MODES, type Mode } from '@/store/model/heat-plan';
import { useActions, useApp } from '@/store/state/hooks';

import { useDraft, useGrade } from './use-draft';
import { useWords } from '../i18n/use-words';
import { windowText } from '../shared/plant-text';
import { Picker } from '../ui/picker';
import { Segmented } from '../ui/segmented';
import { Field } from '../ui/typing/field';
import { useForm } from '../ui/typing/form';

export function GradePicker() {
  const words = useWords();
  const { t } = words;
  const { chooseGrade } = useActions();
  const chosen = useGrade();
  const grades = union(shownGrades(useApp((state) => state.header.settings)), [chosen]);
  const options = grades.map((grade) => ({
    value: grade.code,
    label: grade.code,
    detail: windowText(words, grade),
  }));
  return (
    <Picker
      testID="grade"
      label={t('heat.grade')}
      options={options}
      value={chosen.code}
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
