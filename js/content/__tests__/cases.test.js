import {systems} from '../../../dev/bundledContent';
import {evaluateCategory} from '../../engine/evaluateCategory';

describe.each(systems)('$id', system => {
  describe.each(require(`./fixtures/cases/${system.id}.json`))('$name', ({inputs, expected}) => {
    const {nextStepIncludes = [], ...expectedCodes} = expected;

    test('has the expected codes', () => {
      expect(evaluateCategory(system, inputs).category).toMatchObject(expectedCodes);
    });

    nextStepIncludes.forEach(text => {
      test(`has "${text}" in its next step`, () => {
        expect(evaluateCategory(system, inputs).category.nextStep).toContain(text);
      });
    });
  });
});
