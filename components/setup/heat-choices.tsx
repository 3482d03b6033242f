import { PLANT_NUMBER_LENGTH } from '@/store/logbook/plant-number';
import { GRADE_CODES } from '@/store/model/grades';
import { MODES } from '@/store/model/heat-plan';
import { gradeWindow } from '@/store/model/window';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Field } from '../ui/typing/field';
import { Picker } from '../ui/picker';
import { Segmented } from '../ui/segmented';

export function GradePicker() {
  const { t, f } = useWords();
  const { chooseGrade } = useActions();
  const gradeCode = useApp((state) => state.draft.gradeCode);
  const options = GRADE_CODES.map((code) => {
    const window = gradeWindow(code);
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
  const mode = useApp((state) => state.draft.mode);
  return (
    <Segmented
      testID="mode"
      hug={hug}
      label={t('mode.name')}
      options={MODES}
      labelOf={(option) => t(`mode.${option}`)}
      value={mode}
      onChange={chooseMode}
    />
  );
}

export function PlantNumberField() {
  const { t } = useWords();
  const { typePlantNumber } = useActions();
  const plantNumber = useApp((state) => state.draft.plantNumber);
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
