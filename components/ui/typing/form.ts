import { createContext, use, useLayoutEffect } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { NOT_TYPING, typingReducer, withKey, type TypingEvent, type TypingState } from './reducer';

/** Gives a field's new text from the one that its owner holds now, however far behind the screen is. */
export type Edit = (text: string) => string;

interface FieldHandle {
  focus: () => void;
  blur: () => void;
  edit: (edit: Edit) => void;
  view: () => View | null;
}

/** Joins one screen's fields to its keypad. */
export function createForm() {
  const fields = new Map<string, FieldHandle>();
  const store = createStore(() => NOT_TYPING);
  const activeField = () => fields.get(store.getState().field ?? '');
  let locks = 0;

  const dispatch = (event: TypingEvent) =>
    store.setState((state) => typingReducer(state, event, performance.now()));

  /** A field that is about to appear takes the focus as it does. */
  function enter(field: string, keypad = true) {
    // Android leaves its keyboard up unless the field that has it is blurred first.
    if (keypad && !store.getState().keypad) activeField()?.blur();
    dispatch({ type: 'enter', field, keypad });
    activeField()?.focus();
  }

  function finish() {
    activeField()?.blur();
    dispatch({ type: 'leave' });
  }

  return {
    store,
    dispatch,
    activeField,
    enter,
    finish,

    /** A character, or `BACKSPACE`. */
    press(key: string) {
      if (locks > 0) return;
      const { caret } = store.getState();
      activeField()?.edit((text) => withKey(text, caret, key));
      dispatch({ type: 'keypadKey' });
    },

    /** Moves to the next of `order` that is on screen, or finishes after the last. */
    next(order: readonly string[]) {
      const { field } = store.getState();
      const following = order.slice(order.indexOf(field ?? '') + 1).find((id) => fields.has(id));
      if (following && (field === null || order.includes(field))) enter(following);
      else finish();
    },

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
        queueMicrotask(() => activeField() ?? dispatch({ type: 'leave' }));
      };
    },
  };
}

export const FormContext = createContext<ReturnType<typeof createForm> | null>(null);

/** The screen's keypad fields, in the order that Next visits them. */
export const FieldOrderContext = createContext<readonly string[]>([]);

export function useForm() {
  const form = use(FormContext);
  if (!form) throw new Error('A field must stand inside a Screen');
  return form;
}

/** While a form is being saved it takes no edit, since that would show and not be stored. */
export function useFormLock(locked: boolean) {
  const form = use(FormContext);
  useLayoutEffect(() => (locked ? form?.lock() : undefined), [form, locked]);
}

export const useTyping = <Slice>(select: (state: TypingState) => Slice) =>
  useStore(useForm().store, select);
