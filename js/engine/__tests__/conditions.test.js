import {matchesCondition} from '../conditions';

const getValue = id => ({sizeMm: 6, side: 'left'})[id];
const isLeft = {inputId: 'side', op: 'eq', value: 'left'};
const isRight = {inputId: 'side', op: 'eq', value: 'right'};

test.each([
  ['eq', 6, true],
  ['neq', 6, false],
  ['gte', 6, true],
  ['gte', 6.1, false],
  ['lt', 6, false],
  ['lt', 6.1, true],
  ['in', [5, 6], true],
  ['in', [5, 7], false],
])('6 %s %j is %s', (op, value, expected) => {
  expect(matchesCondition({inputId: 'sizeMm', op, value}, getValue)).toBe(expected);
});

test.each(['eq', 'neq', 'gte', 'lt'])('%s is false for an operand without a value', op => {
  expect(matchesCondition({inputId: 'priorSizeMm', op, value: 1}, getValue)).toBe(false);
});

test.each([
  [{all: [isLeft, isRight]}, false],
  [{any: [isRight, isLeft]}, true],
  [{all: [isLeft, {any: [isRight, isLeft]}]}, true],
])('combines comparisons in %j', (condition, expected) => {
  expect(matchesCondition(condition, getValue)).toBe(expected);
});
