import { readingFields, readReadingForm } from '@/store/formats/heat-forms';
import { entryOf, type Heat } from '@/store/logbook/heat';
import { nextStep } from '@/store/logbook/next-step';
import { useActions } from '@/store/state/hooks';

import { FinishAdvice } from './finish-advice';
import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { useHeatForm } from './use-heat-form';
import { useWords } from '../i18n/use-words';
import { headlineText } from '../shared/advice-text';
import { NumberField } from '../shared/number-field';
import { useLabKnowledge } from '../shared/use-next-step';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';

/** The advice follows the typing, since the lance may still be blowing. */
function ReadingForm({ heat }: { heat: Heat }) {
  const words = useWords();
  const { t } = words;
  const { logEvent } = useActions();
  const form = useHeatForm(heat, 'reading');
  const lab = useLabKnowledge(heat);

  const fields = readReadingForm(form.typed, heat, words.language);
  const event = fields.reading && ({ kind: 'reading', ...fields.reading } as const);
  const ifSaved = event && { ...heat, events: [...heat.events, { ...event, at: heat.createdAt }] };
  const step = ifSaved && nextStep(ifSaved, lab);

  const save = {
    testID: 'save-reading',
    label: t('finish.log'),
    disabled: !event,
    action: async () => event && logEvent(heat.number, event),
    onDone: () => form.leave(t('finish.logged')),
  };
  return (
    <HeatFormLayout save={save} answer={step && headlineText(words, heat, step)}>
      <Panel>
        <Grid cell={130} gap="s">
          {readingFields(heat).map((field) => (
            <NumberField
              key={field}
              autoFocus={field === 'c'}
              hint={field === 't' ? undefined : t('common.optional')}
              {...form.field(fields, field)}
            />
          ))}
        </Grid>
      </Panel>
      <Panel>
        {ifSaved && step ? (
          <FinishAdvice heat={ifSaved} step={step} />
        ) : (
          <Hint>{t('finish.readingText')}</Hint>
        )}
      </Panel>
    </HeatFormLayout>
  );
}

export function ReadingScreen() {
  const { t } = useWords();
  const title = (heat?: Heat) => t(heat && entryOf(heat) ? 'finish.sample' : 'finish.reading');
  return <HeatFormScreen title={title} keypadFields={readingFields} form={ReadingForm} />;
}
