/**
 * Lists the fields that someone else changed to a value other than the user's. `isConflict` is true
 * where the user changed the field too. Each argument is a flat object of primitive values.
 */
export function listConcurrentChanges({ baseValues, storedValues, editedValues }) {
  return Object.keys(baseValues)
    .filter((name) => name !== 'version')
    .filter((name) => ![baseValues[name], editedValues[name]].includes(storedValues[name]))
    .map((name) => ({ name, isConflict: editedValues[name] !== baseValues[name] }));
}

/** Lays the user's edits, and then `chosenValues` for the conflicts, over the stored values. */
export function mergeValues({ baseValues, storedValues, editedValues }, chosenValues) {
  const edits = Object.entries(editedValues).filter(([name, value]) => value !== baseValues[name]);
  return { ...storedValues, ...Object.fromEntries(edits), ...chosenValues };
}
