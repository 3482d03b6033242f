import type { ComponentProps } from 'react';

import { useApp } from '@/store/state/hooks';

import { useAnsweredDraft } from './shown-results';
import { Column } from '../ui/stack';

/** Fades its figures from an edit until they have caught up with it. */
export function Fading({ style, ...props }: ComponentProps<typeof Column>) {
  const answered = useAnsweredDraft();
  const stale = useApp((state) => state.draft !== answered);
  return <Column aria-busy={stale} style={[style, stale && { opacity: 0.4 }]} {...props} />;
}
