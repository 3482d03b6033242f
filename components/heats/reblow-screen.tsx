import uniq from 'lodash/uniq';

import { readReblowForm } from '@/store/formats/heat-forms';
import { entryOf, type Heat } from '@/store/logbook/heat';
import { blownFields } from '@/store/logbook/measurement';
import { advisedAmounts } from '@/store/logbook/next-step';
import { trimsFor } from '@/store/model/coolant';
import { useActions } from '@/store/state/hooks';

import { AmountFields } from './amount-fields';
import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { useHeatForm } from './use-heat-form';
import { useWords } from '../i18n/use-words';
import { useNextStep } from '../shared/use-next-step';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';

function ReblowForm({ heat }: { heat: Heat }) {
  const { t, language } = useWords();
  const { logEvent } = useActions();
  const form = useHeatForm(heat, 'reblow');
  const { finish } = useNextStep(heat);

  const advised = finish ? advisedAmounts(finish) : { o2Volume: 0, additions: {} };
  const { amounts, ...fields } = readReblowForm(form.typed, heat, language, advised);
  const shown = uniq(['o2Volume', trimsFor(heat, heat).coolant, ...Object.keys(advised.additions)]);

  const save = {
    testID: 'save-reblow',
    label: t('finish.log'),
    disabled: !amounts,
    action: async () =>
      amounts && logEvent(heat.number, { kind: entryOf(heat) ? 'reblow' : 'followed', ...amounts }),
    onDone: () => form.leave(t('finish.logged')),
  };
  return (
    <HeatFormLayout save={save}>
      <Panel>
        <Hint>{t('finish.reblowText')}</Hint>
        <AmountFields heat={heat} form={form} fields={fields} shown={shown} autoFocus />
      </Panel>
    </HeatFormLayout>
  );
}

export function ReblowScreen() {
  const { t } = useWords();
  const title = (heat?: Heat) =>
    t(heat && !entryOf(heat) ? 'finish.otherAmounts' : 'finish.reblowOrCooling');
  return <HeatFormScreen title={title} keypadFields={blownFields} form={ReblowForm} />;
}
