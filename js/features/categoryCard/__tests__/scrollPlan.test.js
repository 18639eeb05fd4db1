import {getSystem} from '../../../../dev/bundledContent';
import {evaluateCategory} from '../../../engine/evaluateCategory';
import {buildSteps} from '../form/buildSteps';
import {findStepsToReveal, getRevealOffset} from '../form/scrollPlan';

const inputs = {composition: 'solid', echogenicity: 'hypoechoic', shape: 'widerThanTall', margin: 'smooth'};
const steps = buildSteps({...evaluateCategory(getSystem('tirads'), inputs), edits: {}});
const listRevealedIds = scrollTarget => findStepsToReveal(steps, scrollTarget).map(step => step.id);

test('after a choice, reveals from the next toggles to the next required step', () => {
  expect(listRevealedIds({answeredInputId: 'margin'})).toEqual(['hasMacrocalcifications', 'sizeMm']);
});

test('does not move after a tap in a toggle group', () => {
  expect(listRevealedIds({answeredInputId: 'hasPunctateEchogenicFoci'})).toEqual([]);
});

test('reveals only the step that a prompt names', () => {
  expect(listRevealedIds({inputId: 'sizeMm'})).toEqual(['sizeMm', 'sizeMm']);
});

test('does not scroll past the top of a range that is taller than the viewport', () => {
  expect(getRevealOffset({top: 600, bottom: 1500}, {offset: 0, height: 500})).toBe(596);
});

test('scrolls back to a range above the viewport', () => {
  expect(getRevealOffset({top: 100, bottom: 200}, {offset: 900, height: 500})).toBe(96);
});
