import {exampleSystem} from '../../../jest/exampleSystem';
import {evaluateCategory} from '../evaluateCategory';
import {findChanges} from '../findChanges';

const findExampleChanges = inputs => findChanges(exampleSystem, evaluateCategory(exampleSystem, inputs));
const findDirectedChanges = (inputs, direction) =>
  findExampleChanges(inputs).filter(change => change.direction === direction);

test('gives only the nearest threshold above a number', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 7}, 'above')).toMatchObject([
    {value: 10, category: {categoryCode: 'B'}},
  ]);
});

test('gives the largest value below a threshold that the number equals', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 10}, 'below')).toMatchObject([
    {value: 9.9, category: {categoryCode: 'A'}},
  ]);
});

test('gives a threshold that changes only the next step', () => {
  expect(findDirectedChanges({lesionType: 'mass', sizeMm: 20}, 'above')).toMatchObject([
    {value: 50, category: {nextStep: 'Operate.'}},
  ]);
});

test('gives another answer that changes the category', () => {
  expect(findExampleChanges({lesionType: 'mass', sizeMm: 7}).at(-1)).toMatchObject({
    input: {id: 'hasRim'},
    value: true,
  });
});

test('leaves out changes that give no complete result', () => {
  expect(findExampleChanges({lesionType: 'cyst'})).toEqual([]);
});
