import {getSystem} from '../../../dev/bundledContent';
import {exampleSystem} from '../../../jest/exampleSystem';
import {evaluateCategory} from '../evaluateCategory';
import {findChanges} from '../findChanges';

const findExampleChanges = inputs => findChanges(exampleSystem, evaluateCategory(exampleSystem, inputs));
const findDirectedChanges = (inputs, direction) =>
  findExampleChanges(inputs).filter(change => change.direction === direction);

test('returns only the nearest threshold above a number', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 7}, 'above')).toMatchObject([
    {value: 10, category: {categoryCode: 'B'}},
  ]);
});

test('returns the largest value below a threshold that the number equals', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 10}, 'below')).toMatchObject([
    {value: 9.9, category: {categoryCode: 'A'}},
  ]);
});

test('returns a threshold that changes only the next step', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 20}, 'above')).toMatchObject([
    {value: 50, category: {nextStep: 'Operate.'}},
  ]);
});

test('returns another answer that changes the category', () => {
  expect(findExampleChanges({lesionType: 'mass', sizeMm: 7}).at(-1)).toMatchObject({
    input: {id: 'hasRim'},
    value: true,
  });
});

test('omits changes that give no complete result', () => {
  expect(findExampleChanges({lesionType: 'cyst'})).toEqual([]);
});

test('does not pass over a threshold that needs another answer', () => {
  const system = getSystem('crads');
  const evaluation = evaluateCategory(system, {colonicFinding: 'polyp', sizeMm: 5, extracolonicFinding: 'unimportant'});

  expect(findChanges(system, evaluation).filter(change => change.direction)).toEqual([]);
});
