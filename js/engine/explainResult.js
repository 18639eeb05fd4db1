import {filterMatches} from './conditions';
import {evaluateCategory} from './evaluateCategory';
import {createResultReader, formatTemplate} from './formatImpression';
import {findSelection, isAnswered} from './inputValues';

const RESULT_FIELDS = ['displayCode', 'label', 'riskText', 'nextStep'];

function isDecisive(system, evaluation, input) {
  if (input.kind === 'toggle' || evaluation.requiredInputs.includes(input)) {
    return true;
  }
  const {category} = evaluateCategory(system, {...evaluation.inputs, [input.id]: undefined});
  return RESULT_FIELDS.some(field => category?.[field] !== evaluation.category[field]);
}

/** Returns `{input, value}` for each answer of `evaluation`, without child inputs (`parentInputId`). */
export function listAnswers({visibleInputs, inputs}) {
  return visibleInputs
    .filter(input => !input.parentInputId && isAnswered(inputs[input.id]))
    .map(input => ({input, value: inputs[input.id]}));
}

/** Returns the point total of a complete `evaluation` in words, or '' where the algorithm shows none. */
export function formatPoints(system, evaluation) {
  return system.showsPoints
    ? formatTemplate(system, system.pointsTemplate, createResultReader(system, evaluation))
    : '';
}

/** Returns the answers that decided a complete `evaluation`, and the adjustments and notes that apply to it. */
export function explainResult(system, evaluation) {
  const getValue = createResultReader(system, evaluation);
  const formatMatches = records =>
    filterMatches(records, getValue).map(({text}) => formatTemplate(system, text, getValue));
  const reasons = listAnswers(evaluation)
    .filter(({input}) => isDecisive(system, evaluation, input))
    .map(({input, value}) => ({
      input,
      value,
      points: system.showsPoints ? findSelection(input, value)?.points : undefined,
    }));
  return {reasons, adjustments: formatMatches(system.adjustments), notes: formatMatches(system.notes)};
}
