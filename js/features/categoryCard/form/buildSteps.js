import {isComputedMean} from '../../../engine/evaluateCategory';

function getStepKind(input) {
  if (input.kind === 'toggle') {
    return input.group ? 'toggleGroup' : 'switches';
  }
  return input.isDropdown ? 'dropdown' : input.kind;
}

function buildField(finding, input) {
  return {
    input,
    value: finding.inputs[input.id],
    edit: finding.edits[input.id],
    error: finding.errors.find(({inputId}) => inputId === input.id)?.message,
    isRequired: finding.requiredInputs.includes(input),
    isComputed: isComputedMean(input, finding.visibleInputs),
  };
}

function continuesStep(step, input) {
  const firstInput = step?.fields[0].input;
  return (
    input.kind === 'toggle' &&
    firstInput?.kind === 'toggle' &&
    firstInput.group === input.group &&
    firstInput.section === input.section
  );
}

/**
 * Groups the visible inputs of `finding` into the cards of the form, `{id, kind, section, fields}`. Consecutive
 * toggles share a step, and the child inputs of a number follow it in its step.
 */
export function buildSteps(finding) {
  const steps = [];
  finding.visibleInputs
    .filter(input => !input.parentInputId)
    .forEach(input => {
      const childInputs = finding.visibleInputs.filter(({parentInputId}) => parentInputId === input.id);
      const fields = [input, ...childInputs].map(fieldInput => buildField(finding, fieldInput));
      if (continuesStep(steps.at(-1), input)) {
        steps.at(-1).fields.push(...fields);
      } else {
        steps.push({id: input.id, kind: getStepKind(input), section: input.section, fields});
      }
    });
  return steps;
}

export function areStepsEqual(first, second) {
  const isFieldEqual = (field, index) => Object.keys(field).every(key => field[key] === second.fields[index][key]);
  return first.fields.length === second.fields.length && first.fields.every(isFieldEqual);
}

/** Returns true for a field that keeps the card from a result. */
export function isBlockingField({value, edit, error, isRequired}) {
  return Boolean(error || edit?.unitChoices) || (isRequired && value === undefined);
}
