import {strings} from './strings';

export function findOption(input, value) {
  return input.options.find(option => option.value === value);
}

/** Returns the record that holds the `points` and `impressionText` of an answer: its option, or the enabled toggle. */
export function findSelection(input, value) {
  if (input.kind === 'choice') {
    return findOption(input, value);
  }
  return value === true ? input : undefined;
}

/** Returns the message for a `value` that `input` does not accept, or undefined. */
export function getValueError(input, value) {
  if (input.kind === 'choice') {
    return findOption(input, value) ? undefined : strings.unknownOption;
  }
  if (input.kind === 'toggle') {
    return typeof value === 'boolean' ? undefined : strings.unknownOption;
  }
  if (!Number.isFinite(value) || value < input.min || value > input.max) {
    return strings.outOfRange(input);
  }
  return input.isInteger && !Number.isInteger(value) ? strings.notWholeNumber : undefined;
}

/** Returns the entries of `inputs` for which `isIncluded(inputId, value)` is true. */
export function filterInputs(inputs, isIncluded) {
  return Object.fromEntries(Object.entries(inputs).filter(([inputId, value]) => isIncluded(inputId, value)));
}

export function isAnswered(value) {
  return value !== undefined && value !== false;
}

export function countAnswers(inputRecords) {
  return inputRecords.flatMap(inputs => Object.values(inputs)).filter(isAnswered).length;
}
