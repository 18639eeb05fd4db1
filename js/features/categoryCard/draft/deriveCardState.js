import {allowsSeveralFindings} from '../../../engine/evaluateExam';
import {describeResult} from '../result/describeResult';
import {hasAnswers} from './draftTransitions';
import {evaluateDraft} from './evaluateDraft';

/** Returns everything that the parts of the card show for `draft`. `finding` is the active one. */
export function deriveCardState(system, draft) {
  const draftResult = evaluateDraft(system, draft);
  const finding = draftResult.findings[draft.activeIndex];
  return {
    system,
    draft,
    draftResult,
    finding,
    result: describeResult(system, draftResult, finding),
    canCopy: !draftResult.blockingFinding,
    canSave: hasAnswers(draft) && !draftResult.hasInvalidField,
    canAddFinding: hasAnswers(draft) && allowsSeveralFindings(system, draftResult.findings),
  };
}
