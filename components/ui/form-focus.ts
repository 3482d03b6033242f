import { createContext, use, useLayoutEffect } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

interface FieldHandle {
  focus: () => void;
  blur: () => void;
  /** A character, or `BACKSPACE`. */
  press: (key: string) => void;
  view: () => View | null;
}

interface FocusState {
  active: string | null;
  keypad: boolean;
}

/** Which field of a screen is being typed in. It outlasts focus, which a tap on a button may take. */
export function createFormFocus() {
  const fields = new Map<string, FieldHandle>();
  const store = createStore<FocusState>(() => ({ active: null, keypad: false }));
  const activeField = () => fields.get(store.getState().active ?? '');
  let typed: string | null = null;
  let locks = 0;
  const release = () => store.setState({ active: null, keypad: false });

  function finish() {
    activeField()?.blur();
    release();
  }

  return {
    store,
    activeField,
    finish,
    activate: (active: string, keypad: boolean) => store.setState({ active, keypad }),

    /** What the user has typed in the active field. Any other value is replaced by the first key. */
    noteTyped: (text: string | null) => void (typed = text),
    wasTyped: (text: string) => text === typed,

    isLocked: () => locks > 0,
    lock() {
      locks += 1;
      return () => void (locks -= 1);
    },

    register(id: string, handle: FieldHandle) {
      fields.set(id, handle);
      return () => {
        fields.delete(id);
        // Turning the device mounts the field anew, and it should then stay the active one.
        queueMicrotask(() => activeField() ?? release());
      };
    },

    /** Moves to the next of `order` that is on screen, or finishes after the last. */
    next(order: readonly string[]) {
      const { active } = store.getState();
      if (active !== null && !order.includes(active)) return finish();
      const after = order.slice(order.indexOf(active ?? '') + 1);
      const following = after.map((id) => fields.get(id)).find(Boolean);
      if (following) following.focus();
      else finish();
    },
  };
}

export const FormContext = createContext<{
  focus: ReturnType<typeof createFormFocus>;
  keypadFields: readonly string[];
} | null>(null);

export function useForm() {
  const form = use(FormContext);
  if (!form) throw new Error('A field must stand inside a Screen');
  return form;
}

/** While a form is being saved it takes no edit, since that would show and not be stored. */
export function useFormLock(locked: boolean) {
  const focus = use(FormContext)?.focus;
  useLayoutEffect(() => (locked ? focus?.lock() : undefined), [focus, locked]);
}

export const useFocusState = <Slice>(select: (state: FocusState) => Slice) =>
  useStore(useForm().focus.store, select);
