import {exampleSystem} from '../../../jest/exampleSystem';
import {evaluateCategory} from '../evaluateCategory';
import {formatImpression} from '../formatImpression';

const formatExample = inputs => formatImpression(exampleSystem, evaluateCategory(exampleSystem, inputs));

test('fills in answers and result fields', () => {
  expect(formatExample({lesionType: 'mass', hasRim: true, sizeMm: 7.5})).toBe(
    '7.5 mm mass with a rim: Example B. Biopsy.',
  );
});

test('omits unanswered inputs', () => {
  expect(formatExample({lesionType: 'cyst'})).toBe('Cyst: Example A. Follow up.');
});

test.each([{}, {lesionType: 'cyst', sizeMm: 999}, {lesionType: 'other'}])('is empty without a category: %j', inputs => {
  expect(formatExample(inputs)).toBe('');
});
