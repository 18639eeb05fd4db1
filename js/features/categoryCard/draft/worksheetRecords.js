import {clearHiddenValues, evaluateExam} from '../../../engine/evaluateExam';
import {createExam, dropUnknownInputs, getFindingInputs} from '../../../engine/exam';
import {countAnswers} from '../../../engine/inputValues';
import {joinSentences} from '../../../engine/sentences';
import {strings} from '../strings';
import {createDraft} from './draftTransitions';

/** Returns the fields of a worksheet that follow from `exam`. Its category is that of the highest-ranked finding. */
export function buildWorksheetFields(system, exam) {
  const visibleExam = clearHiddenValues(system, exam);
  const category = evaluateExam(system, visibleExam).rankedFindings?.[0].category;
  return {
    systemId: system.id,
    contentVersion: system.contentVersion,
    inputs: getFindingInputs(visibleExam, 0),
    additionalFindings: visibleExam.findingInputs.slice(1),
    categoryCode: category?.categoryCode,
    displayCode: category?.displayCode,
    riskLevel: category?.riskLevel,
  };
}

function buildNotice(system, worksheet, exam, droppedCount) {
  const droppedText = droppedCount > 0 ? strings.droppedAnswers(droppedCount) : undefined;
  if (worksheet.contentVersion === system.contentVersion) {
    return droppedText && {message: droppedText};
  }
  const codeField = worksheet.displayCode ? 'displayCode' : 'categoryCode';
  const earlierCode = worksheet[codeField];
  const hasCategoryChanged = earlierCode && earlierCode !== buildWorksheetFields(system, exam)[codeField];
  return {
    message: strings.guidelineUpdated,
    detail: joinSentences([hasCategoryChanged && strings.earlierCategory(earlierCode), droppedText]),
  };
}

/** Opens `worksheet` under the current content, without the ids and values that it no longer has. */
export function createWorksheetDraft(system, worksheet) {
  const savedRecords = [worksheet.inputs, ...(worksheet.additionalFindings ?? [])];
  const supportedRecords = system.findings ? savedRecords : [worksheet.inputs];
  const knownRecords = supportedRecords.map(inputs => dropUnknownInputs(system, inputs));
  const exam = clearHiddenValues(system, createExam(system, knownRecords));
  const droppedCount = countAnswers(savedRecords) - countAnswers([exam.examInputs, ...exam.findingInputs]);
  return {...createDraft(system.id, exam), worksheet, notice: buildNotice(system, worksheet, exam, droppedCount)};
}
