import { sectionKey } from './layout';
import { UNREADABLE, type Vault } from './vault';
import { draftSchema, type Draft } from '../formats/draft';

const SLOTS = 4;

const storedSchema = draftSchema.nullable();

/** Where the setup form is kept. An unreadable slot is left alone, and the next one serves. */
export function createDraftSlot(vault: Vault, generation: number) {
  let slot = 0;
  const key = () => `${sectionKey(generation, 'draft')}/${slot}`;

  return {
    async read(): Promise<Draft | null> {
      for (; slot < SLOTS; slot++) {
        const stored = await vault.read(key(), storedSchema);
        if (stored !== UNREADABLE) return stored ?? null;
      }
      return null;
    },

    write: (draft: Draft | null) => vault.write(key(), draft),
  };
}
