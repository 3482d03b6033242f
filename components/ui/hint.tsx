import type { ReactNode } from 'react';

import { Text } from './text';

/** A sentence that explains what stands beside it. */
export function Hint({ children }: { children: ReactNode }) {
  return (
    <Text variant="note" tone="muted">
      {children}
    </Text>
  );
}
