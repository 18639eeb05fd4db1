/** Returns a message for each of `values` that repeats an earlier one. */
export function listDuplicateErrors(fieldName, values) {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map(value => `Duplicate ${fieldName} "${value}"`);
}
