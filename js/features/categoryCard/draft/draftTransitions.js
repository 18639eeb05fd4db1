import {evaluateCategory} from '../../../engine/evaluateCategory';
import {clearHiddenValues} from '../../../engine/evaluateExam';
import {createEmptyExam, createExam, getFindingInputs, setExamValue} from '../../../engine/exam';
import {countAnswers, filterInputs} from '../../../engine/inputValues';
import {parseNumber} from '../../../engine/parseNumber';

/**
 * A draft is the state of an open card. `edits` has the shape of an exam and holds, per number input, the
 * `{text, fallbackValue, error, unitChoices}` of text that is being typed or has not been accepted.
 */
export function createDraft(systemId, exam = createEmptyExam(1)) {
  const edits = createEmptyExam(exam.findingInputs.length);
  return {systemId, exam, edits, activeIndex: 0, hasUnsavedChanges: false, isCopied: false};
}

export function hasAnswers({exam, edits}) {
  const records = [exam, edits].flatMap(({examInputs, findingInputs}) => [examInputs, ...findingInputs]);
  return countAnswers(records) > 0;
}

export function countOtherFindingAnswers({exam, activeIndex}) {
  return countAnswers(exam.findingInputs.filter((inputs, index) => index !== activeIndex));
}

function changeDraft(draft, changes) {
  return {...draft, hasUnsavedChanges: true, isCopied: false, scrollTarget: undefined, ...changes};
}

function setField(system, draft, inputId, value, edit) {
  return changeDraft(draft, {
    exam: setExamValue(system, draft.exam, draft.activeIndex, inputId, value),
    edits: setExamValue(system, draft.edits, draft.activeIndex, inputId, edit),
  });
}

export function isRejectedEdit(edit) {
  return Boolean(edit?.error || edit?.unitChoices);
}

/** Clears hidden values, and keeps only the edits that still need the user's correction. */
export function endEdits(system, draft) {
  const editRecords = draft.exam.findingInputs.map((inputs, findingIndex) => {
    const isVisible = inputId => inputId in evaluateCategory(system, getFindingInputs(draft.exam, findingIndex)).values;
    return filterInputs(
      getFindingInputs(draft.edits, findingIndex),
      (inputId, edit) => isRejectedEdit(edit) && isVisible(inputId),
    );
  });
  return {...draft, exam: clearHiddenValues(system, draft.exam), edits: createExam(system, editRecords)};
}

export function submitAnswer(system, draft, inputId) {
  return {...endEdits(system, draft), scrollTarget: {answeredInputId: inputId}};
}

/** Drops the text typed into `parentInputId`, and its value when that comes from a child input with rejected text. */
function resetParentField(system, draft, parentInputId) {
  const edits = getFindingInputs(draft.edits, draft.activeIndex);
  const hasRejectedChild = system.inputs.some(
    input => input.parentInputId === parentInputId && isRejectedEdit(edits[input.id]),
  );
  const value = hasRejectedChild ? undefined : getFindingInputs(draft.exam, draft.activeIndex)[parentInputId];
  return setField(system, draft, parentInputId, value);
}

export function setAnswer(system, draft, inputId, value) {
  const {parentInputId} = system.inputsById.get(inputId);
  const settledDraft = endEdits(system, draft);
  const baseDraft = parentInputId ? resetParentField(system, settledDraft, parentInputId) : settledDraft;
  return submitAnswer(system, setField(system, baseDraft, inputId, value), inputId);
}

function getFallbackValue(edit, currentValue, text) {
  if (!edit) {
    return currentValue;
  }
  // In a field that was empty, a number counts as entered once the user starts to replace it.
  return edit.fallbackValue ?? (text.startsWith(edit.text) ? undefined : currentValue);
}

/** Typing 999 passes through 9 and 99, so text that is not accepted restores the value from before the edit. */
export function typeNumber(system, draft, inputId, text) {
  const edit = getFindingInputs(draft.edits, draft.activeIndex)[inputId];
  const fallbackValue = getFallbackValue(edit, getFindingInputs(draft.exam, draft.activeIndex)[inputId], text);
  const {value, error, unitChoices} = parseNumber(system.inputsById.get(inputId), text);
  const nextEdit = {text, fallbackValue, error, unitChoices};
  return setField(system, draft, inputId, isRejectedEdit(nextEdit) ? fallbackValue : value, nextEdit);
}

function changeFindings(draft, changeList, activeIndex) {
  const changeExam = exam => ({...exam, findingInputs: changeList(exam.findingInputs)});
  return changeDraft(draft, {exam: changeExam(draft.exam), edits: changeExam(draft.edits), activeIndex});
}

export function addFinding(system, draft) {
  return changeFindings(endEdits(system, draft), list => [...list, {}], draft.exam.findingInputs.length);
}

export function removeFinding(system, draft) {
  const removeActive = list => list.filter((inputs, index) => index !== draft.activeIndex);
  return endEdits(system, changeFindings(draft, removeActive, Math.max(0, draft.activeIndex - 1)));
}

/** With `inputId`, the form also scrolls to that input. */
export function selectFinding(system, draft, findingIndex, inputId) {
  return {...endEdits(system, draft), activeIndex: findingIndex, scrollTarget: inputId && {inputId}};
}

export function cancelScroll(system, draft) {
  return {...draft, scrollTarget: undefined};
}

export function markCopied(system, draft) {
  return {...draft, isCopied: true};
}

export function markSaved(system, draft, worksheet) {
  return {...draft, worksheet, hasUnsavedChanges: false, notice: undefined};
}
