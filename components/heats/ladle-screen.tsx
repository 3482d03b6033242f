import { ladleFields, readLadleForm } from '@/store/formats/heat-forms';
import { courseOf } from '@/store/logbook/course';
import type { Heat } from '@/store/logbook/heat';
import type { LadleElement } from '@/store/model/tap/alloys';
import { useActions } from '@/store/state/hooks';

import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { useHeatForm } from './use-heat-form';
import { symbolOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

const FAR = { pct: 0.04, share: 0.15 };

function LadleForm({ heat }: { heat: Heat }) {
  const { t, f, language } = useWords();
  const { cramped, tablet } = useLayout();
  const { logEvent } = useActions();
  const form = useHeatForm(heat, 'ladle');
  const { analysis, ...fields } = readLadleForm(form.typed, heat, language);
  const expected = courseOf(heat).tap?.expected;

  function remarkOn(element: LadleElement) {
    const [pct = 0, found = pct] = [expected?.[element], analysis?.[element]];
    const text = f.number(pct, 3);
    return Math.abs(found - pct) > FAR.pct + FAR.share * pct
      ? { warning: t('tap.farOff', { expected: text }) }
      : { hint: `${t('tap.expected')} ${text}` };
  }

  const save = {
    testID: 'save-ladle',
    label: t('finish.log'),
    disabled: !analysis,
    action: async () => analysis && logEvent(heat.number, { kind: 'ladle', analysis }),
    onDone: () => form.leave(t('finish.logged')),
  };
  return (
    <HeatFormLayout save={save}>
      <Panel>
        <Hint>{t(expected ? 'tap.ladleText' : 'tap.notTapped')}</Hint>
        <Columns count={cramped ? 1 : tablet ? 3 : 2} gap="xs">
          {ladleFields(heat).map((element, i) => (
            <NumberField
              key={element}
              autoFocus={i === 0}
              {...form.field(fields, element)}
              quantity="content"
              label={symbolOf(element)}
              {...remarkOn(element)}
            />
          ))}
        </Columns>
      </Panel>
    </HeatFormLayout>
  );
}

export function LadleScreen() {
  const { t } = useWords();
  return (
    <HeatFormScreen title={() => t('tap.ladle')} keypadFields={ladleFields} form={LadleForm} />
  );
}
