import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { afterPaint } from './after-paint';

/** False until the component's first frame is on the screen. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => void afterPaint().then(() => startTransition(() => setPainted(true))), []);
  return painted;
}

/** Draws its content just after the screen's first frame, so that what matters most shows at once. */
export function Later({ needed, children }: { needed?: boolean; children: ReactNode }) {
  return (usePainted() || needed) && children;
}
