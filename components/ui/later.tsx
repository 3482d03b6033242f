import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Draws its content just after the screen's first frame, so that what matters most shows at once. */
export function Later({ needed, children }: { needed?: boolean; children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return (due || needed) && children;
}
