import {isExamInput} from '../../../engine/exam';
import {useCardState} from '../draft/CardProvider';
import {strings} from '../strings';

/** Returns the `description` of an input or option. With several findings, that of an exam input says so. */
export function useInputDescription({id, description}) {
  const isShared = useCardState(({system, draftResult}) => draftResult.findings.length > 1 && isExamInput(system, id));
  return isShared ? [description, strings.appliesToExam].filter(Boolean).join(' · ') : description;
}
