import {evaluateExam, findBlockingFinding} from '../../../engine/evaluateExam';
import {getFindingInputs} from '../../../engine/exam';
import {filterInputs} from '../../../engine/inputValues';

function omitUnconfirmedSizes({exam, edits}) {
  const omitSizes = (inputs, editsById) => filterInputs(inputs, inputId => !editsById[inputId]?.unitChoices);
  return {
    examInputs: omitSizes(exam.examInputs, edits.examInputs),
    findingInputs: exam.findingInputs.map((inputs, index) => omitSizes(inputs, edits.findingInputs[index])),
  };
}

/** Invalid text keeps the `category` of the fallback value, so that the card can show it dimmed. */
function applyEdits(finding, edits) {
  const errors = finding.visibleInputs
    .filter(input => edits[input.id]?.error)
    .map(input => ({inputId: input.id, message: edits[input.id].error}));
  if (errors.length > 0) {
    return {...finding, edits, status: 'invalid', errors: [...errors, ...finding.errors]};
  }
  const unconfirmedInput = finding.visibleInputs.find(input => edits[input.id]?.unitChoices);
  if (unconfirmedInput) {
    return {
      ...finding,
      edits,
      status: 'incomplete',
      unconfirmedInput,
      missingInput: unconfirmedInput,
      category: undefined,
    };
  }
  return {...finding, edits};
}

/** Returns the `evaluateExam` result of `draft`, in which text that is not accepted also blocks the report. */
export function evaluateDraft(system, draft) {
  const examResult = evaluateExam(system, omitUnconfirmedSizes(draft));
  const findings = examResult.findings.map((finding, index) =>
    applyEdits(finding, getFindingInputs(draft.edits, index)),
  );
  const hasUnconfirmedSize = findings.some(finding => finding.unconfirmedInput);
  return {
    ...examResult,
    findings,
    overall: hasUnconfirmedSize ? undefined : examResult.overall,
    blockingFinding: findBlockingFinding(findings),
    hasInvalidField: hasUnconfirmedSize || findings.some(finding => finding.status === 'invalid'),
  };
}
