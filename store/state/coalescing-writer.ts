import { accepted, type Outcome } from '../logbook/outcome';
import type { WriteRefusal } from '../storage/checked-store';
import type { Logbook, Transaction } from '../storage/logbook';

type Write = (transaction: Transaction) => Promise<unknown>;
type Written = Promise<Outcome<unknown, WriteRefusal>>;

/**
 * For what is stored as it is typed. Of the writes under one name that wait for their turn, only
 * the last is made, and all their callers get its outcome.
 */
export function createCoalescingWriter(transact: Logbook['transact']) {
  const waiting = new Map<string, { write: Write; outcome: Written }>();

  return (name: string, write: Write): Written => {
    const outcome: Written =
      waiting.get(name)?.outcome ??
      transact(async (transaction) => {
        const last = waiting.get(name);
        waiting.delete(name);
        return accepted(await last?.write(transaction));
      }).finally(() => waiting.get(name)?.outcome === outcome && waiting.delete(name));
    waiting.set(name, { write, outcome });
    return outcome;
  };
}
