import {matchesCondition} from './conditions';
import {createResultReader, formatTemplate, listModifierSentences} from './formatImpression';
import {joinSentences} from './sentences';

export function formatFindingName(system, findingNumber) {
  return `${system.findings.noun} ${findingNumber}`;
}

function buildParagraph(system, template, evaluation, overrides) {
  const getValue = createResultReader(system, evaluation, overrides);
  return {text: formatTemplate(system, template, getValue), nextStep: getValue('nextStep')};
}

/** Returns true when `finding` is in `routineCategoryCodes` and another of `findings` is not. */
export function isNextStepSuperseded(system, finding, findings) {
  const isRoutine = ({category}) => system.findings.routineCategoryCodes.includes(category.categoryCode);
  return findings.length > 1 && isRoutine(finding) && findings.some(other => other.category && !isRoutine(other));
}

function getFindingNextStep(system, finding, findings) {
  if (isNextStepSuperseded(system, finding, findings)) {
    return '';
  }
  const findingModifiers = finding.modifiers.filter(modifier => !modifier.isExamLevel);
  return joinSentences([finding.category.ruleNextStep, ...listModifierSentences(findingModifiers)]);
}

function getExamNextStep(system, findings) {
  const countMatches = condition =>
    findings.filter(finding => matchesCondition(condition, createResultReader(system, finding))).length;
  const countRules = system.findings.countRules.filter(({when, minCount}) => countMatches(when) >= minCount);
  const examModifiers = findings.flatMap(finding => finding.modifiers).filter(modifier => modifier.isExamLevel);
  return joinSentences([...countRules.map(countRule => countRule.nextStep), ...listModifierSentences(examModifiers)]);
}

function buildFindingParagraph(system, {rankedFindings, overall}, finding) {
  const template = system.findings.findingTemplate ?? finding.category.impressionTemplate;
  const paragraph = buildParagraph(system, template, finding, {
    findingCount: rankedFindings.length,
    isIndexFinding: finding.number === overall?.indexFindingNumber,
    nextStep: getFindingNextStep(system, finding, rankedFindings),
  });
  return {...paragraph, findingName: formatFindingName(system, finding.number), category: finding.category};
}

function buildClosingParagraph(system, {rankedFindings, overall}) {
  const paragraph = buildParagraph(system, system.findings.closingTemplate, overall ?? rankedFindings[0], {
    findingCount: rankedFindings.length,
    nextStep: overall ? overall.category.nextStep : getExamNextStep(system, rankedFindings),
  });
  return {...paragraph, category: overall?.category};
}

/**
 * Returns the impression of an `evaluateExam` result as `{text, nextStep, findingName, category}` paragraphs in rank
 * order. The array is empty while a finding blocks the report.
 */
export function listImpressionParagraphs(system, examResult) {
  if (examResult.blockingFinding) {
    return [];
  }
  if (examResult.findings.length === 1) {
    const [finding] = examResult.findings;
    return [{...buildParagraph(system, finding.category.impressionTemplate, finding), category: finding.category}];
  }
  return [
    ...examResult.rankedFindings.map(finding => buildFindingParagraph(system, examResult, finding)),
    buildClosingParagraph(system, examResult),
  ].filter(paragraph => paragraph.text !== '');
}

export function formatExamImpression(system, examResult) {
  return listImpressionParagraphs(system, examResult)
    .map(({findingName, text}) => (findingName ? `${findingName}: ${text}` : text))
    .join('\n\n');
}
