import type { FormText } from '@/store/formats/heat-forms';
import { useActions, useApp } from '@/store/state/hooks';

const UNTYPED: FormText = {};

/** What is typed lives in the store until it is saved or discarded, so Back loses none of it. */
export function useTypedRecord(name: string) {
  const { typeInForm } = useActions();
  const key = `${name}/plant`;
  const typed = useApp((state) => state.forms[key]) ?? UNTYPED;
  return {
    typed,
    edited: typed !== UNTYPED,
    type: (field: string, text: string) =>
      typeInForm(key, (before) => ({ ...before, [field]: text })),
    clear: () => typeInForm(key, () => UNTYPED),
  };
}

export type TypedRecord = ReturnType<typeof useTypedRecord>;
