import { useState, type ReactNode } from 'react';

import { Column } from './stack';

/** Grows with its content but never shrinks, so that what follows does not slide under a finger. */
export function Steady({ children }: { children: ReactNode }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Column
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </Column>
  );
}
