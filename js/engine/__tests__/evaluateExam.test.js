import {getSystem} from '../../../dev/bundledContent';
import {SAMPLE_INPUTS} from '../../../dev/sampleData';
import {allowsSeveralFindings, clearHiddenValues, evaluateExam} from '../evaluateExam';
import {createExam} from '../exam';
import {formatExamImpression} from '../formatExamImpression';

const evaluateFindings = (systemId, inputRecords) =>
  evaluateExam(getSystem(systemId), createExam(getSystem(systemId), inputRecords));

test('names the first incomplete finding', () => {
  expect(evaluateFindings('tirads', [SAMPLE_INPUTS.tirads, {}]).blockingFinding.number).toBe(2);
});

test('has no impression while a finding is incomplete', () => {
  expect(formatExamImpression(getSystem('tirads'), evaluateFindings('tirads', [SAMPLE_INPUTS.tirads, {}]))).toBe('');
});

test('has no impression for a category that is only a prompt', () => {
  const examResult = evaluateFindings('orads', [
    {modality: 'us', usFinding: 'follicle', menopausalStatus: 'postmenopausal'},
  ]);

  expect(formatExamImpression(getSystem('orads'), examResult)).toBe('');
});

test('rejects a finding that must stand alone beside another', () => {
  const {blockingFinding} = evaluateFindings('lungrads', [SAMPLE_INPUTS.lungrads, {findingType: 'none'}]);

  expect(blockingFinding).toMatchObject({status: 'invalid', errors: [{inputId: 'findingType'}]});
});

test('prints a sentence that two next steps share once', () => {
  const {overall} = evaluateFindings('lungrads', [
    {findingType: 'solid', noduleStatus: 'new', sizeMm: 7},
    {findingType: 'solid', noduleStatus: 'baseline', sizeMm: 9},
  ]);

  expect(overall.category.nextStep.match(/Low-dose CT in 3 months/g)).toHaveLength(1);
});

test.each([
  ['tirads', SAMPLE_INPUTS.tirads, true],
  ['lirads', SAMPLE_INPUTS.lirads, true],
  ['lirads', {examType: 'usSurveillance'}, false],
  ['pirads', {zone: 'none'}, false],
  ['cadrads', SAMPLE_INPUTS.cadrads, false],
  ['crads', SAMPLE_INPUTS.crads, false],
  ['bonerads', SAMPLE_INPUTS.bonerads, false],
])('%s with %j allows several findings: %s', (systemId, inputs, expected) => {
  expect(allowsSeveralFindings(getSystem(systemId), evaluateFindings(systemId, [inputs]).findings)).toBe(expected);
});

test.each([
  ['simpleCyst', 'postmenopausal'],
  ['solid', undefined],
])('keeps an exam input only while a finding shows it: %s', (usFinding, expectedStatus) => {
  const system = getSystem('orads');
  const exam = createExam(system, [
    {modality: 'us', usFinding: 'solid', menopausalStatus: 'postmenopausal'},
    {usFinding},
  ]);

  expect(clearHiddenValues(system, exam).examInputs.menopausalStatus).toBe(expectedStatus);
});
