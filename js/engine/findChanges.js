import {visitComparisons} from './conditions';
import {evaluateCategory} from './evaluateCategory';
import {filterInputs, findOption, isAnswered} from './inputValues';
import {getValueBelow} from './numbers';

const MAX_ANSWER_CHANGE_COUNT = 3;

/** Returns, in ascending order, the values that the result-deciding conditions compare a number input with. */
export function listThresholds(system, inputId) {
  const tableRows = system.derivedValues.flatMap(derivedValue => derivedValue.rows ?? []);
  const conditions = [
    ...system.inputs.map(input => input.visibleWhen),
    ...[...tableRows, ...system.rules, ...system.modifiers].map(record => record.when),
  ];
  const thresholds = new Set();
  conditions.forEach(condition =>
    visitComparisons(condition, comparison => comparison.inputId === inputId && thresholds.add(comparison.value)),
  );
  return [...thresholds].sort((first, second) => first - second);
}

/** Returns `inputs` with `input` set to `value`. Its child inputs are removed, because they would override the value. */
export function applyChange(system, inputs, {input, value}) {
  const otherInputs = filterInputs(inputs, inputId => system.inputsById.get(inputId).parentInputId !== input.id);
  return {...otherInputs, [input.id]: value};
}

/** Adds to each of `changes` its `category`, which is undefined when the result is not complete. */
function evaluateChanges(system, evaluation, changes) {
  return changes.map(change => {
    const {category, inputs} = evaluateCategory(system, applyChange(system, evaluation.inputs, change));
    const clearedAnswerCount = Object.keys(evaluation.inputs).filter(inputId => !(inputId in inputs)).length;
    return {...change, category, clearedAnswerCount};
  });
}

function findNumberChanges(system, evaluation, input) {
  const currentValue = evaluation.inputs[input.id];
  const thresholds = listThresholds(system, input.id);
  const changesAbove = thresholds
    .filter(threshold => threshold > currentValue)
    .map(threshold => ({input, direction: 'above', threshold, value: threshold}));
  const changesBelow = thresholds
    .filter(threshold => threshold <= currentValue)
    .reverse()
    .map(threshold => ({input, direction: 'below', threshold, value: getValueBelow(input, threshold)}));
  const {displayCode, nextStep} = evaluation.category;
  const changesResult = ({category}) => category?.displayCode !== displayCode || category.nextStep !== nextStep;
  // The search ends at a threshold without a result too; naming a farther one would imply no change in between.
  return [changesAbove, changesBelow]
    .map(changes => evaluateChanges(system, evaluation, changes).find(changesResult))
    .filter(change => change?.category?.isReportable);
}

/** Returns the other values of `input`, with the options next to the current one first. */
function listAlternativeValues(input, currentValue) {
  if (input.kind === 'toggle') {
    return [!currentValue];
  }
  const currentIndex = input.options.indexOf(findOption(input, currentValue));
  return input.options
    .map(({value}, index) => ({value, distance: Math.abs(index - currentIndex)}))
    .filter(({distance}) => distance > 0)
    .sort((first, second) => first.distance - second.distance)
    .map(({value}) => value);
}

function findAnswerChanges(system, evaluation) {
  const isNewAnswer = change => Number(!isAnswered(evaluation.inputs[change.input.id]));
  // A change that clears other answers describes another finding, so it is the least informative.
  const compareChanges = (first, second) =>
    first.clearedAnswerCount - second.clearedAnswerCount || isNewAnswer(first) - isNewAnswer(second);
  return evaluation.visibleInputs
    .filter(input => input.kind !== 'number' && input.section !== 'report' && !input.parentInputId)
    .flatMap(input => {
      const changes = listAlternativeValues(input, evaluation.values[input.id]).map(value => ({input, value}));
      return (
        evaluateChanges(system, evaluation, changes)
          // A neutral category means an incomplete or out-of-scope exam, not another reading of this one.
          .filter(({category}) => category && category.riskLevel !== 'neutral')
          .filter(({category}) => category.categoryCode !== evaluation.category.categoryCode)
          .sort(compareChanges)
          .slice(0, 1)
      );
    })
    .sort(compareChanges)
    .slice(0, MAX_ANSWER_CHANGE_COUNT);
}

/**
 * Returns single changes `{input, value, category}` to a complete `evaluation`: for each number the nearest value
 * above and below that changes the code or next step (with `direction` and `threshold`), then a few other answers
 * that change the category.
 */
export function findChanges(system, evaluation) {
  const numberChanges = evaluation.visibleInputs
    .filter(input => input.kind === 'number' && input.section !== 'report' && input.id in evaluation.inputs)
    .flatMap(input => findNumberChanges(system, evaluation, input));
  return [...numberChanges, ...findAnswerChanges(system, evaluation)];
}
