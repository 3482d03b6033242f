import { ladleFields, readLadleForm } from '@/store/formats/heat-forms';
import { courseOf } from '@/store/logbook/course';
import type { Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { useHeatForm } from './use-heat-form';
import { symbolOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

function LadleForm({ heat }: { heat: Heat }) {
  const { t, f, language } = useWords();
  const { cramped, tablet } = useLayout();
  const { logEvent } = useActions();
  const form = useHeatForm(heat, 'ladle');
  const { analysis, ...fields } = readLadleForm(form.typed, heat, language);
  const expected = courseOf(heat).tap?.expected;

  const save = (
    <TaskButton
      testID="save-ladle"
      kind="primary"
      once
      label={t('finish.log')}
      disabled={!analysis}
      action={async () => analysis && logEvent(heat.number, { kind: 'ladle', analysis })}
      onDone={() => form.leave(t('finish.logged'))}
    />
  );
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
              hint={`${t('tap.expected')} ${f.number(expected?.[element] ?? 0, 3)}`}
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
