import fc from 'fast-check';
import {
  createAllInputsArbitrary,
  createCompleteInputsArbitrary,
  listBoundaryValues,
  PROPERTY_OPTIONS,
} from '../../../jest/inputArbitraries';
import {systems} from '../../../dev/bundledContent';
import {evaluateCategory} from '../../engine/evaluateCategory';
import {evaluateExam} from '../../engine/evaluateExam';
import {createExam} from '../../engine/exam';
import {explainResult} from '../../engine/explainResult';
import {applyChange, findChanges} from '../../engine/findChanges';
import {formatExamImpression} from '../../engine/formatExamImpression';
import {formatImpression} from '../../engine/formatImpression';
import {filterInputs} from '../../engine/inputValues';

const TEXT_DEFECT_PATTERNS = {
  placeholder: /[{}[\]]|undefined|null|NaN|\btrue\b/,
  rawId: /\b[a-z]{2,}[A-Z\d]\w*/,
  spacing: / {2}| [.,;:)]|\( |[,;:][A-Za-z]|[a-z]\.[A-Z]/,
  repeatedPunctuation: /[.,;:]\s*[.,;:]|\([.,;:)]|[,;:]\)/,
  repeatedWord: /\b([a-z]+) \1\b(?!-)/i,
  danglingWord: /\b(with|and|the|of|an?)[.,;:]/,
  lowercaseSentence: /(^|\. )[a-z]{2}/,
  leadingPunctuation: /^[.,;:]/,
  missingPeriod: /(^|[^.])$/,
};

function listTextDefects(text) {
  return Object.entries(TEXT_DEFECT_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([defectName]) => `${defectName}: ${text}`);
}

/**
 * Returns the `targets` that `listReachedTargets(evaluation)` never returns. It tries every single change to seeded
 * samples, and continues from each change that reaches another target.
 */
function listUnreachedTargets(system, targets, listReachedTargets) {
  const unreachedTargets = new Set(targets);
  const removeReachedTargets = inputs =>
    listReachedTargets(evaluateCategory(system, inputs)).filter(target => unreachedTargets.delete(target));
  const changes = system.inputs.flatMap(input =>
    [undefined, ...listBoundaryValues(system, input)].map(value => ({[input.id]: value})),
  );
  const stack = fc.sample(createAllInputsArbitrary(system), {...PROPERTY_OPTIONS, numRuns: 2000});
  while (unreachedTargets.size > 0 && stack.length > 0) {
    const sample = stack.pop();
    const neighbors = changes.map(change => ({...sample, ...change}));
    stack.push(...neighbors.filter(inputs => removeReachedTargets(inputs).length > 0));
  }
  return [...unreachedTargets];
}

describe.each(systems)('$id', system => {
  function assertForCompleteInputs(checkEvaluation, options = PROPERTY_OPTIONS) {
    const checkInputs = inputs => checkEvaluation(evaluateCategory(system, inputs));
    fc.assert(fc.property(createCompleteInputsArbitrary(system), checkInputs), options);
  }

  test('passes validation', () => {
    expect(system.contentError).toBeUndefined();
  });

  test('defines at least 20 terms', () => {
    expect(system.definitions.length).toBeGreaterThanOrEqual(20);
  });

  test('complete, valid inputs reach a category', () => {
    assertForCompleteInputs(evaluation => expect(evaluation.status).toBe('complete'));
  });

  test('a category belongs to the edition in use', () => {
    assertForCompleteInputs(({category, edition}) => {
      const {editionIds = system.editions.map(({id}) => id)} = system.categoriesByCode.get(category.categoryCode);

      expect(editionIds).toContain(edition?.id);
    });
  });

  test('every rule is reachable', () => {
    expect(listUnreachedTargets(system, system.rules, ({rule}) => [rule])).toEqual([]);
  });

  test('every constraint can be violated', () => {
    const listMessages = records => records.map(record => record.message);

    expect(listUnreachedTargets(system, listMessages(system.constraints), ({errors}) => listMessages(errors))).toEqual(
      [],
    );
  });

  test('hidden values do not affect the result', () => {
    const property = fc.property(createAllInputsArbitrary(system), allInputs => {
      const evaluation = evaluateCategory(system, allInputs);
      const visibleInputs = filterInputs(allInputs, id => evaluation.visibleInputs.some(input => input.id === id));

      expect(evaluateCategory(system, visibleInputs)).toEqual(evaluation);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('report details do not affect the category or next step', () => {
    assertForCompleteInputs(({inputs, category}) => {
      const decidingInputs = filterInputs(inputs, inputId => system.inputsById.get(inputId).section !== 'report');

      expect(evaluateCategory(system, decidingInputs).category).toEqual(category);
    });
  });

  test('impressions have no leftover placeholder, raw id or broken punctuation', () => {
    assertForCompleteInputs(evaluation => expect(listTextDefects(formatImpression(system, evaluation))).toEqual([]), {
      ...PROPERTY_OPTIONS,
      numRuns: 1000,
    });
  });

  test('adjustments and notes have no leftover placeholder, raw id or broken punctuation', () => {
    assertForCompleteInputs(evaluation => {
      const {adjustments, notes} = explainResult(system, evaluation);

      expect([...adjustments, ...notes].flatMap(listTextDefects)).toEqual([]);
    });
  });

  test('applying a "What would change it" row gives the result that it states', () => {
    assertForCompleteInputs(
      evaluation => {
        const changes = findChanges(system, evaluation);

        const evaluations = changes.map(change =>
          evaluateCategory(system, applyChange(system, evaluation.inputs, change)),
        );

        expect(evaluations.map(({category}) => category)).toEqual(changes.map(({category}) => category));
      },
      {...PROPERTY_OPTIONS, numRuns: 100},
    );
  });
});

describe.each(systems.filter(system => system.findings))('$id with several findings', system => {
  test('impressions have no leftover placeholder, raw id or broken punctuation', () => {
    const reportableExams = fc
      .array(createCompleteInputsArbitrary(system), {minLength: 2, maxLength: 3})
      .map(inputRecords => evaluateExam(system, createExam(system, inputRecords)))
      .filter(examResult => !examResult.blockingFinding);
    const property = fc.property(reportableExams, examResult => {
      expect(listTextDefects(formatExamImpression(system, examResult))).toEqual([]);
    });

    fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 150});
  });
});
