import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const EditorStoreContext = createContext(null);

/** Each section subscribes to its own fields, so a keystroke renders one section. */
export function createEditorStore({ calendarId, baseEvent, initialFields }) {
  return createStore((setState) => ({
    calendarId,
    baseEvent,
    fields: initialFields,
    errors: {},
    isDirty: false,
    /** Merges `changes` and clears the error at `errorKey`. */
    changeFields: (changes, errorKey) =>
      setState(({ fields, errors }) => ({
        fields: { ...fields, ...changes },
        errors: errors[errorKey] ? { ...errors, [errorKey]: undefined } : errors,
        isDirty: true,
      })),
  }));
}

export function useEditorState(selector) {
  return useStore(useContext(EditorStoreContext), useShallow(selector));
}

export function useChangeFields() {
  return useEditorState((state) => state.changeFields);
}
