import {formatPoints} from '../../../engine/explainResult';
import {formatFindingName, isNextStepSuperseded} from '../../../engine/formatExamImpression';
import {strings} from '../strings';

const joinParts = parts => parts.filter(Boolean).join(' · ');

/** Returns the texts of a finding that has a category. */
export function summarizeFinding(system, {findings, overall}, finding) {
  const {category} = finding;
  const ownNextStep = isNextStepSuperseded(system, finding, findings)
    ? strings.supersededNextStep(system.findings.noun)
    : category.nextStep;
  return {
    ...category,
    context: findings.length > 1 ? formatFindingName(system, finding.number) : undefined,
    title: joinParts([category.displayName, formatPoints(system, finding)]),
    nextStep: overall?.category.nextStep ?? ownNextStep,
    isDimmed: finding.status === 'invalid',
  };
}

function summarizeOverall(system, {category, indexFindingNumber}) {
  const indexText = indexFindingNumber && strings.indexFinding(system.findings.noun, indexFindingNumber);
  return {...category, context: joinParts([strings.overall, indexText]), title: category.displayName};
}

/** Returns what the user must do about a blocking `finding`, and where. */
function describePrompt(system, finding, findingCount) {
  const findingName = findingCount > 1 ? formatFindingName(system, finding.number) : undefined;
  const findingIndex = finding.number - 1;
  if (
    finding.missingInput &&
    (finding.status === 'incomplete' || finding.errors[0].inputId === finding.missingInput.id)
  ) {
    const title = findingName ? strings.findingIncomplete(findingName) : strings.incomplete;
    return {
      title,
      detail: strings.nextInput(finding.missingInput.label),
      findingIndex,
      inputId: finding.missingInput.id,
    };
  }
  if (finding.status === 'invalid') {
    const [{inputId, message}] = finding.errors;
    const title = joinParts([findingName, strings.checkInput(system.inputsById.get(inputId).label)]);
    return {title, detail: message, findingIndex, inputId, isError: true};
  }
  const title = joinParts([findingName, finding.category?.label ?? strings.unmatched]);
  return {title, findingIndex, inputId: finding.visibleInputs[0].id, isError: true};
}

/**
 * Returns `{summary, prompt}` for the result card. `summary` is the exam category, or else that of the
 * active finding. `prompt` names what blocks the report. At least one of the two is present.
 */
export function describeResult(system, draftResult, activeFinding) {
  const {findings, blockingFinding, overall} = draftResult;
  if (overall) {
    return {summary: summarizeOverall(system, overall)};
  }
  const summary = activeFinding.category && summarizeFinding(system, draftResult, activeFinding);
  if (activeFinding.status !== 'complete') {
    return {summary, prompt: describePrompt(system, activeFinding, findings.length)};
  }
  const isBlockedByOther = blockingFinding && blockingFinding !== activeFinding;
  const prompt = isBlockedByOther ? describePrompt(system, blockingFinding, findings.length) : undefined;
  return {summary, prompt};
}
