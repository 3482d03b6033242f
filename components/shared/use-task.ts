import { useRef, useState } from 'react';

import type { Outcome } from '@/store/logbook/outcome';

/** Runs an action for a control: one at a time, keeping its refusal until the next try. */
export function useTask<Value, Refusal>(
  action: () => Promise<Outcome<Value, Refusal> | null>,
  onDone?: (value: Value) => void,
) {
  const [state, setState] = useState<{ busy?: boolean; done?: boolean; refusal?: Refusal }>({});
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      const outcome = await action();
      setState(outcome?.ok ? { done: true } : { refusal: outcome?.refusal });
      if (outcome?.ok) onDone?.(outcome.value);
    } catch (error) {
      // An exception is a bug. Thrown from here, it reaches the screen's error boundary.
      setState(() => {
        throw error;
      });
    }
    running.current = false;
  }

  return { ...state, run };
}
