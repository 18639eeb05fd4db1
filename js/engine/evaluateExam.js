import {evaluateCategory, listViolations} from './evaluateCategory';
import {createExam, getFindingInputs} from './exam';
import {listModifierSentences} from './formatImpression';
import {isTieBroken, rankFindings} from './rankFindings';
import {joinSentences, splitSentences} from './sentences';
import {createValueReader} from './valueReader';

function listSoleFindingViolations(system, evaluation) {
  return listViolations(system.findings.constraints, createValueReader(system, evaluation.values));
}

/** Returns one evaluation per finding, each with the finding's 1-based `number`. */
function evaluateFindings(system, exam) {
  return exam.findingInputs.map((inputs, index) => {
    const finding = {...evaluateCategory(system, getFindingInputs(exam, index)), number: index + 1};
    const errors = exam.findingInputs.length > 1 ? listSoleFindingViolations(system, finding) : [];
    return errors.length > 0 ? {...finding, status: 'invalid', errors, category: undefined} : finding;
  });
}

function buildOverallResult(system, rankedFindings) {
  const {nextStepSource, alwaysNextStepFor, indexCategoryCodes} = system.findings.overall;
  const [topFinding] = rankedFindings;
  const {categoryCode} = topFinding.category;
  const topFindings = rankedFindings.filter(finding => finding.category.categoryCode === categoryCode);
  // Within a category, the rules with a cautionary label, risk line or next step have the lower priority numbers.
  const [leadFinding] = [...topFindings].sort((first, second) => first.rule.priority - second.rule.priority);
  const nextStepFindings = [
    ...(nextStepSource === 'topCategory' ? topFindings : [leadFinding]),
    ...rankedFindings.filter(finding => alwaysNextStepFor.includes(finding.category.categoryCode)),
  ];
  const nextStep = joinSentences([
    ...nextStepFindings.flatMap(finding => splitSentences(finding.category.ruleNextStep)),
    ...rankedFindings.flatMap(finding => listModifierSentences(finding.modifiers)),
  ]);
  const hasIndexFinding =
    indexCategoryCodes.includes(categoryCode) &&
    topFindings.slice(1).every(finding => isTieBroken(system, topFinding, finding));
  return {
    ...leadFinding,
    category: {...leadFinding.category, nextStep},
    indexFindingNumber: hasIndexFinding ? topFinding.number : undefined,
  };
}

export function findBlockingFinding(findings) {
  return findings.find(finding => finding.status !== 'complete' || !finding.category.isReportable);
}

/**
 * Evaluates every finding of `exam`. Returns `{findings, blockingFinding}` while a finding has no reportable category,
 * and otherwise `{findings, rankedFindings, overall}`. `overall` exists where the guideline has an exam category.
 */
export function evaluateExam(system, exam) {
  const findings = evaluateFindings(system, exam);
  const blockingFinding = findBlockingFinding(findings);
  if (blockingFinding) {
    return {findings, blockingFinding};
  }
  const rankedFindings = rankFindings(system, findings);
  const hasOverallResult = findings.length > 1 && system.findings.overall;
  return {findings, rankedFindings, overall: hasOverallResult ? buildOverallResult(system, rankedFindings) : undefined};
}

/** Returns `exam` without hidden values. An exam input stays while at least one finding shows it. */
export function clearHiddenValues(system, exam) {
  const inputRecords = evaluateFindings(system, exam).map(finding => finding.inputs);
  return createExam(system, inputRecords);
}

/** Returns false without `system.findings`, or when one of `findings` matches `system.findings.constraints`. */
export function allowsSeveralFindings(system, findings) {
  return Boolean(system.findings) && findings.every(finding => listSoleFindingViolations(system, finding).length === 0);
}
