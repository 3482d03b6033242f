import { useEffect, useRef } from 'react';

import type { Fields, FormText } from '@/store/formats/heat-forms';
import { formKey, lastsBeyondScreen, type FormName } from '@/store/formats/typed-forms';
import type { Heat } from '@/store/logbook/heat';
import { useActions, useApp } from '@/store/state/hooks';

import { goBack } from '../ui/go-back';
import { useIsStillHere } from '../ui/screen';
import { confirmDone } from '../ui/toast';
import type { Edit } from '../ui/typing/form';

const UNTYPED: FormText = {};

/** One of a heat's forms. What is typed lives in the store, so it outlasts Back and a restart. */
export function useHeatForm(heat: Heat, name: FormName) {
  const { typeInForm } = useActions();
  const isStillHere = useIsStillHere();
  const key = formKey(heat, name);
  const typed = useApp((state) => state.forms[key]) ?? UNTYPED;

  // Only as the screen goes, or it would show an empty form on its way out.
  const saved = useRef(false);
  useEffect(
    () => () => {
      if (saved.current || !lastsBeyondScreen(key)) typeInForm(key, () => UNTYPED);
    },
    [typeInForm, key],
  );

  /** `untyped` is what the field shows until it is typed in. */
  const edit = (field: string, untyped: string, make: Edit) =>
    typeInForm(key, (text) => ({ ...text, [field]: make(text[field] ?? untyped) }));

  return {
    typed,
    edit,

    /** The props of a `NumberField`. */
    field: ({ text, problems }: Fields, field: string) => ({
      field,
      materials: heat.materials,
      value: text[field],
      problem: problems[field],
      onEdit: (make: Edit) => edit(field, text[field], make),
    }),

    leave(confirmation: string) {
      saved.current = true;
      confirmDone(confirmation);
      if (isStillHere()) goBack(`/heats/${heat.number}`);
    },
  };
}

export type HeatForm = ReturnType<typeof useHeatForm>;
