import { tapFields } from '@/store/formats/heat-forms';
import type { Heat } from '@/store/logbook/heat';
import { alloysInUse } from '@/store/logbook/settings';
import { useActions, useApp } from '@/store/state/hooks';

import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { MixOutcome } from './ladle-table';
import { useTapForm } from './use-tap-form';
import { NO_FIGURE } from '../i18n/format';
import { alloyName } from '../i18n/names';
import { useWords } from '../i18n/use-words';
import { alloysText } from '../shared/advice-text';
import { SavedToggle } from '../shared/autosave';
import { NumberField } from '../shared/number-field';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Columns } from '../ui/stack';
import { useLayout } from '../ui/use-layout';

function TapForm({ heat }: { heat: Heat }) {
  const words = useWords();
  const { t, f } = words;
  const { cramped, roomy, tablet } = useLayout();
  const { logEvent, stockAlloy } = useActions();
  const { form, asked, advice, ...fields } = useTapForm(heat);
  const columns = cramped ? 1 : roomy ? 5 : tablet ? 3 : 2;

  const save = {
    testID: 'save-tap',
    label: t('tap.record'),
    disabled: !advice,
    action: async () => advice && logEvent(heat.number, { kind: 'tap', ...advice.tap }),
    onDone: () => form.leave(t('finish.logged')),
  };
  return (
    <HeatFormLayout save={save} answer={advice && alloysText(words, advice.tap)}>
      <Panel>
        <Hint>{t('tap.formText')}</Hint>
        <Columns count={columns} gap="xs">
          <NumberField
            {...form.field(fields, 'steelYield')}
            placeholder={f.figure('steelYield', asked.steel.steelTonnes)}
          />
          {asked.alloys.map((alloy) => (
            <NumberField
              key={alloy.id}
              {...form.field(fields, alloy.id)}
              quantity="kilograms"
              label={alloyName(words, alloy)}
              placeholder={advice ? f.number(advice.mix.weights[alloy.id] ?? 0) : NO_FIGURE}
            />
          ))}
        </Columns>
      </Panel>
      {advice && (
        <Panel>
          <MixOutcome aims={asked.aims} mix={advice.mix} />
        </Panel>
      )}
      <Panel title={t('tap.inStock')}>
        <Columns count={roomy ? 4 : tablet ? 2 : 1}>
          {asked.alloys.map((alloy) => (
            <SavedToggle
              key={alloy.id}
              testID={`in-stock-${alloy.id}`}
              label={alloyName(words, alloy)}
              value={!alloy.outOfStock}
              save={(value) => stockAlloy(alloy.id, value)}
            />
          ))}
        </Columns>
      </Panel>
    </HeatFormLayout>
  );
}

export function TapScreen() {
  const { t } = useWords();
  const fields = tapFields(alloysInUse(useApp((state) => state.header.settings)));
  return <HeatFormScreen title={() => t('tap.title')} keypadFields={() => fields} form={TapForm} />;
}
