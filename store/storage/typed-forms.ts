import { pageSchemaOf, UNREADABLE, type CheckedStore } from './checked-store';
import { sectionKey } from './layout';
import { NOTHING_TYPED, typedFormsSchema, type TypedForms } from '../formats/typed-forms';

const SLOTS = 4;

const storedSchema = pageSchemaOf(typedFormsSchema);

/** Where unsaved forms are kept. An unreadable slot is left alone, and the next one serves. */
export function typedFormsSlot(store: CheckedStore, generation: number) {
  let slot = 0;
  const key = () => `${sectionKey(generation, 'draft')}/${slot}`;

  return {
    async read(): Promise<TypedForms> {
      for (; slot < SLOTS; slot++) {
        const stored = await store.read(key(), storedSchema);
        if (stored !== UNREADABLE) return stored ?? NOTHING_TYPED;
      }
      return NOTHING_TYPED;
    },

    write: (forms: TypedForms) => store.writePage(key(), forms),
  };
}
