import {getSystem} from '../../../../dev/bundledContent';
import {evaluateCategory} from '../../../engine/evaluateCategory';
import {buildSteps} from '../form/buildSteps';
import {findScrollTargetSteps, getScrollOffset} from '../form/scrollPlan';

const inputs = {composition: 'solid', echogenicity: 'hypoechoic', shape: 'widerThanTall', margin: 'smooth'};
const steps = buildSteps({...evaluateCategory(getSystem('tirads'), inputs), edits: {}});
const listTargetStepIds = scrollTarget => findScrollTargetSteps(steps, scrollTarget).map(step => step.id);

test('after a choice, scrolls to the steps from the next toggles to the next required step', () => {
  expect(listTargetStepIds({answeredInputId: 'margin'})).toEqual(['hasMacrocalcifications', 'sizeMm']);
});

test('does not move after a tap in a toggle group', () => {
  expect(listTargetStepIds({answeredInputId: 'hasPunctateEchogenicFoci'})).toEqual([]);
});

test('scrolls to only the step that a prompt names', () => {
  expect(listTargetStepIds({inputId: 'sizeMm'})).toEqual(['sizeMm', 'sizeMm']);
});

test('does not scroll past the top of a range that is taller than the viewport', () => {
  expect(getScrollOffset({top: 600, bottom: 1500}, {offset: 0, height: 500})).toBe(596);
});

test('scrolls back to a range above the viewport', () => {
  expect(getScrollOffset({top: 100, bottom: 200}, {offset: 900, height: 500})).toBe(96);
});
