/** Compares JSON values whose keys are in the same order. */
export const areValuesEqual = (first, second) =>
  first === second || JSON.stringify(first) === JSON.stringify(second);

/** Builds a PATCH body: the changed `values`, and what each one replaces. */
export const buildEdit = (baseValues, values) => {
  const edit = {expectedValues: {}};
  for (const [name, value] of Object.entries(values)) {
    if (!areValuesEqual(value, baseValues[name])) {
      edit[name] = value;
      edit.expectedValues[name] = baseValues[name];
    }
  }
  return edit;
};
