import {exampleSystem} from '../../../jest/exampleSystem';
import {evaluateCategory} from '../evaluateCategory';

const evaluateExample = inputs => evaluateCategory(exampleSystem, inputs);

describe('inputs', () => {
  test('lists the visible inputs in step order', () => {
    const {visibleInputs} = evaluateExample({lesionType: 'cyst'});

    expect(visibleInputs.map(input => input.id)).toEqual(['lesionType', 'sizeMm', 'priorSizeMm']);
  });

  test('clears a hidden value', () => {
    expect(evaluateExample({lesionType: 'cyst', hasRim: true}).inputs).toEqual({lesionType: 'cyst'});
  });

  test('drops an unknown id', () => {
    expect(evaluateExample({lesionType: 'cyst', color: 'red'}).inputs).toEqual({lesionType: 'cyst'});
  });

  test('rounds a number before comparing it', () => {
    expect(evaluateExample({lesionType: 'mass', sizeMm: 9.95}).category.categoryCode).toBe('B');
  });
});

describe('status', () => {
  test('is incomplete and names the first missing input', () => {
    expect(evaluateExample({lesionType: 'mass'})).toMatchObject({status: 'incomplete', missingInput: {id: 'sizeMm'}});
  });

  test('is invalid for a value out of range, even with a missing input', () => {
    expect(evaluateExample({sizeMm: 999})).toMatchObject({
      status: 'invalid',
      errors: [{inputId: 'sizeMm', message: 'Enter 1–300 mm.'}],
    });
  });

  test.each([{sizeMm: '7'}, {sizeMm: NaN}, {lesionType: 'polyp'}, {hasRim: 'true'}])(
    'is invalid for the malformed value %p',
    inputs => {
      expect(evaluateExample({lesionType: 'mass', sizeMm: 7, ...inputs}).status).toBe('invalid');
    },
  );

  test('is incomplete for a missing input, even with a violated constraint', () => {
    expect(evaluateExample({priorSizeMm: 250}).status).toBe('incomplete');
  });

  test('is invalid for a violated constraint', () => {
    expect(evaluateExample({lesionType: 'cyst', priorSizeMm: 250})).toMatchObject({
      status: 'invalid',
      errors: [{inputId: 'priorSizeMm', message: 'Check the prior size.'}],
    });
  });

  test('is unmatched without a matching rule', () => {
    expect(evaluateExample({lesionType: 'other'}).status).toBe('unmatched');
  });
});

describe('category', () => {
  test('takes its texts from the category', () => {
    expect(evaluateExample({lesionType: 'cyst'}).category).toMatchObject({
      categoryCode: 'A',
      displayCode: 'A',
      badgeText: 'A',
      label: 'Low',
      riskLevel: 'low',
      riskText: 'Low risk',
      nextStep: 'Follow up.',
    });
  });

  test('takes the override of the matching rule with the lowest priority', () => {
    expect(evaluateExample({lesionType: 'mass', sizeMm: 50}).category.nextStep).toBe('Operate.');
  });

  test('appends the code and sentence of a modifier', () => {
    const {category} = evaluateExample({lesionType: 'mass', sizeMm: 8, priorSizeMm: 5});

    expect(category).toMatchObject({displayCode: 'A/G', nextStep: 'Follow up. Refer.'});
  });

  test.each([
    [8, 'intermediate'],
    [20, 'high'],
  ])('has the higher risk level of category and modifier at %d mm', (sizeMm, expectedRiskLevel) => {
    expect(evaluateExample({lesionType: 'mass', sizeMm, priorSizeMm: 5}).category.riskLevel).toBe(expectedRiskLevel);
  });

  test('rounds a difference, so that 8.2 - 6.6 reaches 1.6', () => {
    expect(evaluateExample({lesionType: 'mass', sizeMm: 8.2, priorSizeMm: 6.6}).category.displayCode).toBe('A/G');
  });
});
