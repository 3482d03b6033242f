import { useApp } from '@/store/state/hooks';

/** The advice on screen, or null while a field is invalid. */
export const useAssessment = () => useApp((state) => state.results?.assessment ?? null);
