import type { ComponentProps } from 'react';

import { draftOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { Column } from '../ui/stack';

/** Fades its figures from an edit until they have caught up with it. */
export function Fading({ style, ...props }: ComponentProps<typeof Column>) {
  const stale = useApp((state) => draftOf(state) !== state.results?.draft);
  return <Column aria-busy={stale} style={[style, stale && { opacity: 0.4 }]} {...props} />;
}
