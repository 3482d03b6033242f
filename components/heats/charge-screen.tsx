import { readChargeForm } from '@/store/formats/heat-forms';
import { assessUpdate } from '@/store/logbook/events';
import type { Heat } from '@/store/logbook/heat';
import type { Assessment } from '@/store/logbook/new-heat';
import { HOT_METAL_FIELDS } from '@/store/model/charge';
import { inputsOf, MODE_FIELDS, planFields } from '@/store/model/heat-plan';
import { MAIN_MATERIALS } from '@/store/model/materials';
import type { Change } from '@/store/model/suggestions';
import { useActions, useApp } from '@/store/state/hooks';

import { AmountFields } from './amount-fields';
import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { useHeatForm } from './use-heat-form';
import { UNITS } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { AdviceNotices } from '../shared/advice-notices';
import { ordersIn, recipeText } from '../shared/advice-text';
import { useLabKnowledge } from '../shared/use-next-step';
import { WarningChips } from '../shared/warning-chips';
import { Button } from '../ui/button';
import { Figure } from '../ui/figure';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Row } from '../ui/stack';
import { space } from '../ui/theme';

function NewRecipe({
  assessment,
  onApply,
}: {
  assessment: Assessment;
  onApply: (changes: Change[]) => void;
}) {
  const words = useWords();
  const { t, f } = words;
  const { plan, advice, conditions, quiet } = assessment;
  const { all } = advice.suggestions;
  return (
    <Panel title={t('update.result')}>
      <Row wrap gap="xl" style={{ rowGap: space.s }}>
        <Figure
          size="figure"
          testID="result-o2Volume"
          label={t('results.oxygen')}
          value={f.figure('o2Volume', advice.o2Volume)}
          unit={UNITS.o2Volume}
        />
        <Figure
          size="figure"
          testID="result-predC"
          label={t('quantity.c')}
          value={f.figure('c', advice.predC)}
          unit={UNITS.c}
        />
        <Figure
          size="figure"
          testID="result-predT"
          label={t('quantity.t')}
          value={f.figure('t', advice.predT)}
          unit={UNITS.t}
        />
      </Row>
      <AdviceNotices {...assessment} />
      {advice.warnings.length > 0 && (
        <WarningChips
          warnings={advice.warnings}
          quiet={quiet}
          estimates={advice}
          plan={plan}
          plant={conditions.plant}
        />
      )}
      {all && (
        <Button
          testID="apply-all"
          kind="tinted"
          label={`${ordersIn(words, all).join('\n')} →\u00A0${f.amount('t', all.after.predT)}`}
          onPress={() => onApply(all.changes)}
        />
      )}
    </Panel>
  );
}

function ChargeUpdateForm({ heat }: { heat: Heat }) {
  const words = useWords();
  const { t, f } = words;
  const { updateCharge } = useActions();
  const form = useHeatForm(heat, 'charge');
  const { chemistry } = useLabKnowledge(heat);
  const learned = useApp((state) => state.learned[heat.converterId]);

  const { plan, changed, ...fields } = readChargeForm(form.typed, heat, words.language);
  const assessment = plan && assessUpdate(heat, plan, chemistry, learned);
  const apply = (changes: Change[]) =>
    changes.forEach(({ field, to }) => form.edit(field, '', () => f.number(to)));

  const save = {
    testID: 'save-charge',
    label: t('update.save'),
    disabled: !assessment || !changed,
    action: async () => assessment && updateCharge(heat.number, assessment),
    onDone: () => form.leave(t('timeline.update')),
  };
  return (
    <HeatFormLayout save={save} answer={assessment && recipeText(words, assessment.advice)}>
      <Panel>
        <Hint>{t('update.text')}</Hint>
        <AmountFields
          autoFocus
          heat={heat}
          form={form}
          fields={fields}
          shown={[...HOT_METAL_FIELDS, ...MAIN_MATERIALS, ...MODE_FIELDS[heat.mode]]}
          planned={inputsOf(heat)}
        />
      </Panel>
      {assessment && <NewRecipe assessment={assessment} onApply={apply} />}
    </HeatFormLayout>
  );
}

export function ChargeScreen() {
  const { t } = useWords();
  return (
    <HeatFormScreen
      title={() => t('update.title')}
      keypadFields={({ mode, materials }) => planFields(mode, materials)}
      form={ChargeUpdateForm}
    />
  );
}
