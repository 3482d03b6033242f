import { isClosed } from '@/store/logbook/clock';
import { converterOf } from '@/store/logbook/header';
import type { Heat } from '@/store/logbook/heat';
import { nextStep, type LabKnowledge, type NextStep } from '@/store/logbook/next-step';
import { useApp } from '@/store/state/hooks';

import { useNow } from './use-now';

export function useIsClosed(heat: Heat): boolean {
  const now = useNow();
  return useApp((state) => isClosed(heat, state.overview.latest, now));
}

export function useLabKnowledge({ converterId }: Heat): LabKnowledge {
  const history = useApp((state) => state.learned[converterId]?.lab);
  return {
    history: history ?? {},
    chemistry: useApp((state) => converterOf(state.header, converterId).chemistry),
  };
}

export const useNextStep = (heat: Heat): NextStep => nextStep(heat, useLabKnowledge(heat));
