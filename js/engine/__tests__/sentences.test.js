import {joinWithAnd, lowerFirstLetter, normalizeSentences, splitSentences} from '../sentences';

test.each([
  [' solid  nodule . stable.', 'Solid nodule. Stable.'],
  ['With a 8 mm part.', 'With an 8 mm part.'],
  ['With a 11.5 mm part.', 'With an 11.5 mm part.'],
  ['With a 110 mm part.', 'With a 110 mm part.'],
  ['iCCA is possible.', 'iCCA is possible.'],
])('normalizes %j', (text, expectedText) => {
  expect(normalizeSentences(text)).toBe(expectedText);
});

test.each([
  ['Probably HCC', 'probably HCC'],
  ['ACS likely', 'ACS likely'],
])('lowers %j for use inside a sentence', (text, expectedText) => {
  expect(lowerFirstLetter(text)).toBe(expectedText);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins %j', (items, expectedText) => {
  expect(joinWithAnd(items)).toBe(expectedText);
});

test('does not split a sentence at a decimal point', () => {
  expect(splitSentences('Density is 0.10 or more. Consider biopsy.')).toEqual([
    'Density is 0.10 or more.',
    'Consider biopsy.',
  ]);
});
