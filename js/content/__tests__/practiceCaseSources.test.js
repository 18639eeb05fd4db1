import {systems} from '../../../dev/bundledContent';
import {PRACTICE_CASE_SOURCES} from '../../../json/practiceCases';
import {evaluateCategory} from '../../engine/evaluateCategory';

describe.each(systems)('$id practice cases', system => {
  const practiceCases = PRACTICE_CASE_SOURCES[system.id];

  test('contain at least 30 cases', () => {
    expect(practiceCases.length).toBeGreaterThanOrEqual(30);
  });

  test('have distinct inputs', () => {
    const signatures = practiceCases.map(({inputs}) => JSON.stringify(evaluateCategory(system, inputs).inputs));

    expect(new Set(signatures).size).toBe(practiceCases.length);
  });

  test('reach a reportable category', () => {
    expect(practiceCases.filter(({inputs}) => !evaluateCategory(system, inputs).category?.isReportable)).toEqual([]);
  });

  test('hold no hidden or unknown input', () => {
    const inputRecords = practiceCases.map(({inputs}) => inputs);

    expect(inputRecords.map(inputs => evaluateCategory(system, inputs).inputs)).toEqual(inputRecords);
  });
});
