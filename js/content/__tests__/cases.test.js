import {systems} from '../../../dev/bundledContent';
import {evaluateCategory} from '../../engine/evaluateCategory';

describe.each(systems)('$id', system => {
  test.each(require(`./fixtures/cases/${system.id}.json`))('$name', ({inputs, expected}) => {
    const {nextStepIncludes = [], ...expectedCodes} = expected;

    const {category} = evaluateCategory(system, inputs);

    expect(category).toMatchObject(expectedCodes);
    expect(nextStepIncludes.filter(text => !category.nextStep.includes(text))).toEqual([]);
  });
});
