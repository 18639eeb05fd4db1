import {formatPoints} from '../../../engine/explainResult';
import {formatFindingName, isNextStepSuperseded} from '../../../engine/formatExamImpression';
import {strings} from '../strings';

const joinParts = parts => parts.filter(Boolean).join(' · ');

function getFindingNextStep(system, finding, findings) {
  if (findings.length > 1 && system.findings.overall) {
    return strings.pendingNextStep(system.findings.noun);
  }
  return isNextStepSuperseded(system, finding, findings)
    ? strings.supersededNextStep(system.findings.noun)
    : finding.category.nextStep;
}

function summarizeFinding(system, finding, findings) {
  return {
    ...finding.category,
    context: findings.length > 1 ? formatFindingName(system, finding.number) : undefined,
    title: joinParts([finding.category.displayName, formatPoints(system, finding)]),
    nextStep: getFindingNextStep(system, finding, findings),
    isDimmed: finding.status === 'invalid',
  };
}

function summarizeOverall(system, {overall: {category, indexFindingNumber}, blockingFinding}) {
  const indexText = indexFindingNumber && strings.indexFinding(system.findings.noun, indexFindingNumber);
  return {
    ...category,
    context: joinParts([strings.overall, indexText]),
    title: category.displayName,
    isDimmed: Boolean(blockingFinding),
  };
}

/** Returns what the user must do about a blocking `finding`, and where. */
function describePrompt(system, finding, findingCount) {
  const {number, missingInput, errors, category, visibleInputs} = finding;
  const findingName = findingCount > 1 ? formatFindingName(system, number) : undefined;
  const findingIndex = number - 1;
  const [error] = errors;
  // With one finding, invalid text in the next missing input leaves the card incomplete.
  if (error && (findingName || error.inputId !== missingInput?.id)) {
    const title = joinParts([findingName, strings.checkInput(system.inputsById.get(error.inputId).label)]);
    return {title, detail: error.message, findingIndex, inputId: error.inputId, isError: true};
  }
  if (missingInput) {
    const title = findingName ? strings.findingIncomplete(findingName) : strings.incomplete;
    return {title, detail: strings.nextInput(missingInput.label), findingIndex, inputId: missingInput.id};
  }
  return {
    title: joinParts([findingName, category?.label ?? strings.unmatched]),
    findingIndex,
    inputId: visibleInputs[0].id,
    isError: true,
  };
}

/**
 * Returns `{summary, prompt}` for the result card. `summary` is the exam category, or else that of the active finding.
 * `prompt` names what blocks the report. At least one of the two is present.
 */
export function describeResult(system, draftResult, activeFinding) {
  const {findings, blockingFinding, overall} = draftResult;
  const otherBlockingFinding = blockingFinding === activeFinding ? undefined : blockingFinding;
  const promptFinding = activeFinding.status === 'complete' ? otherBlockingFinding : activeFinding;
  return {
    summary: overall
      ? summarizeOverall(system, draftResult)
      : activeFinding.category && summarizeFinding(system, activeFinding, findings),
    prompt: promptFinding && describePrompt(system, promptFinding, findings.length),
  };
}
