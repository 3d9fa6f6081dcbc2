import { createContext, useContext } from 'react';
import { temporal } from 'zundo';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { extractFields } from './eventFields';
import { convertRequestError, findFirstError, validateFields } from './validation';

const MAX_UNDO_STEP_COUNT = 50;
// A longer pause between two keystrokes starts a new undo step.
const UNDO_GROUP_TIMEOUT_MS = 2000;

export const EditorStoreContext = createContext(null);

const areFieldsEqual = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

export const selectIsDirty = ({ fields, baseFields }) => !areFieldsEqual(fields, baseFields);

function createActions(setState, getState, store) {
  let lastKeystroke;

  /** Merges `changes` as one undo step, and clears the form's error and the one at `errorKey`. */
  function changeFields(changes, errorKey) {
    setState(({ fields, errors }) => ({
      fields: { ...fields, ...changes },
      errors:
        errors[errorKey] || errors.form
          ? { ...errors, [errorKey]: undefined, form: undefined }
          : errors,
    }));
  }

  /** Like changeFields, but consecutive keystrokes in the input `inputKey` share an undo step. */
  function typeText(changes, errorKey, inputKey = errorKey) {
    const history = store.temporal.getState();
    const continuesUndoGroup =
      lastKeystroke?.inputKey === inputKey &&
      lastKeystroke.fields === getState().fields &&
      history.futureStates.length === 0 &&
      Date.now() - lastKeystroke.time < UNDO_GROUP_TIMEOUT_MS;

    if (continuesUndoGroup) history.pause();
    changeFields(changes, errorKey);
    if (continuesUndoGroup) history.resume();
    lastKeystroke = { inputKey, fields: getState().fields, time: Date.now() };
  }

  /** Continues from `baseEvent`. An earlier undo step would revert other editors' changes. */
  function rebaseDraft(baseEvent, fields = baseEvent) {
    const baseFields = extractFields(baseEvent);
    setState({ baseEvent, baseFields, fields: extractFields(fields), errors: {} });
    store.temporal.getState().clear();
  }

  /** Returns the fields, or marks the invalid ones and returns null. */
  function validateDraft() {
    const { fields } = getState();
    const errors = validateFields(fields);
    setState({ errors });
    return findFirstError(errors) ? null : fields;
  }

  function showError(apiError, formMessages) {
    setState({ errors: convertRequestError(apiError, formMessages) });
  }

  return { changeFields, typeText, rebaseDraft, validateDraft, showError };
}

/**
 * Holds one form. `baseEvent` is the published snapshot that an edit started from; a new event
 * passes `baseFields` instead. Each section subscribes to its own fields, so a keystroke renders
 * one section.
 */
export function createEditorStore({
  calendarId,
  scope = 'all',
  occurrenceId,
  idempotencyKey,
  baseEvent = null,
  baseFields = extractFields(baseEvent),
  fields = baseFields,
  pastStates = [],
  futureStates = [],
}) {
  const initialState = {
    calendarId,
    scope,
    occurrenceId,
    idempotencyKey,
    baseEvent,
    baseFields,
    fields,
    errors: {},
    isUploading: false,
  };
  return createStore(
    temporal((...storeApi) => ({ ...initialState, ...createActions(...storeApi) }), {
      limit: MAX_UNDO_STEP_COUNT,
      partialize: (state) => ({ fields: state.fields }),
      equality: (a, b) => areFieldsEqual(a.fields, b.fields),
      // zundo mutates these arrays.
      pastStates: [...pastStates],
      futureStates: [...futureStates],
    }),
  );
}

/** Returns the options with which createEditorStore recreates `store`. */
export function serializeEditorStore(store) {
  const { calendarId, scope, occurrenceId, idempotencyKey, baseEvent, baseFields, fields } =
    store.getState();
  const { pastStates, futureStates } = store.temporal.getState();
  return {
    calendarId,
    scope,
    occurrenceId,
    idempotencyKey,
    baseEvent,
    baseFields,
    fields,
    pastStates: [...pastStates],
    futureStates: [...futureStates],
  };
}

export function useEditorState(selector) {
  return useStore(useContext(EditorStoreContext), useShallow(selector));
}

export function useEditorActions() {
  return useEditorState(({ changeFields, typeText }) => ({ changeFields, typeText }));
}
