import {SPACING} from '../../../theme/metrics';
import {isBlockingField} from './buildSteps';

// Space in dp below the target step for the result card, which grows when the last input is answered.
const BOTTOM_OFFSET = 132;

function findStepIndex(steps, inputId) {
  return steps.findIndex(step => step.fields.some(field => field.input.id === inputId));
}

/**
 * Returns the `[first, last]` steps to bring into view, or none. After an answer these run from the next step to
 * the next one that blocks the result. Toggles can take further taps, so their own step stays in view.
 */
export function findScrollTargetSteps(steps, {inputId, answeredInputId}) {
  const stepIndex = findStepIndex(steps, inputId ?? answeredInputId);
  const step = steps[stepIndex];
  if (!step) {
    return [];
  }
  if (inputId || step.fields.some(isBlockingField)) {
    return [step, step];
  }
  const laterSteps = steps.slice(stepIndex + 1);
  const isToggleAnswer = step.fields.some(({input}) => input.id === answeredInputId && input.kind === 'toggle');
  if (laterSteps.length === 0 || (isToggleAnswer && step.kind !== 'switches')) {
    return [];
  }
  return [
    isToggleAnswer ? step : laterSteps[0],
    laterSteps.find(({fields}) => fields.some(isBlockingField)) ?? laterSteps[0],
  ];
}

/** Returns the nearest scroll offset that shows as much as fits from `top` to `bottom` and never passes `top`. */
export function getScrollOffset({top, bottom}, {offset, height}) {
  return Math.max(0, Math.min(top - SPACING.xs, Math.max(offset, bottom + BOTTOM_OFFSET - height)));
}

export function isRangeVisible({top, bottom}, {offset, height}) {
  return top >= offset && bottom <= offset + height;
}
