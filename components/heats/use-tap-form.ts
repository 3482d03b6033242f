import { readTapForm } from '@/store/formats/heat-forms';
import type { Heat } from '@/store/logbook/heat';
import { mixRequestFor } from '@/store/logbook/tap';
import { useApp } from '@/store/state/hooks';

import { useHeatForm } from './use-heat-form';
import { useWords } from '../i18n/use-words';
import { useLabKnowledge } from '../shared/use-next-step';

/** The alloys for a heat, with whatever the operator has typed over them. */
export function useTapForm(heat: Heat) {
  const { language } = useWords();
  const form = useHeatForm(heat, 'tap');
  const asked = mixRequestFor(
    heat,
    useApp((state) => state.header),
    useLabKnowledge(heat),
  );
  return { form, asked, ...readTapForm(form.typed, language, asked) };
}
