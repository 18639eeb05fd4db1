import {getPercentage} from './attempts';

function isResumable(attempt, pack) {
  return (
    attempt.status === 'inProgress' &&
    attempt.packVersion === pack.version &&
    attempt.answers.length < attempt.questionIds.length &&
    attempt.questionIds.every(questionId => pack.questionsById.has(questionId))
  );
}

function findLatest(attempts) {
  return attempts.reduce((latest, attempt) => (attempt.startedAt >= latest.startedAt ? attempt : latest), attempts[0]);
}

/** `chosenIndex` is left out once the pack has changed, because the options may have moved. */
function listMissedAnswers(attempt, pack) {
  return attempt.answers
    .filter(answer => !answer.correct && pack.questionsById.has(answer.questionId))
    .map(({questionId, chosenIndex}) => ({
      question: pack.questionsById.get(questionId),
      chosenIndex: attempt.packVersion === pack.version ? chosenIndex : undefined,
    }));
}

function summarizePack(pack, attempts) {
  const completedAttempts = attempts.filter(attempt => attempt.status === 'completed');
  const latestAttempt = findLatest(attempts);
  const latestCompletedAttempt = findLatest(completedAttempts);
  // Each attempt is scored against the questions that it had.
  const percentages = completedAttempts.map(attempt => getPercentage(attempt.score, attempt.questionIds.length));
  return {
    bestPercentage: latestCompletedAttempt && percentages.reduce((best, percentage) => Math.max(best, percentage)),
    resumableAttempt: latestAttempt && isResumable(latestAttempt, pack) ? latestAttempt : undefined,
    missedAnswers: latestCompletedAttempt ? listMissedAnswers(latestCompletedAttempt, pack) : [],
  };
}

/**
 * Returns `progressByPackId`, a Map of `{bestPercentage, resumableAttempt, missedAnswers}`, and the `missedAnswers` of
 * all packs. Attempts of a pack that is no longer bundled are ignored.
 */
export function summarizeAttempts(packs, attempts) {
  const attemptsByPackId = new Map(packs.map(pack => [pack.id, []]));
  attempts.forEach(attempt => attemptsByPackId.get(attempt.packId)?.push(attempt));
  const progressByPackId = new Map(packs.map(pack => [pack.id, summarizePack(pack, attemptsByPackId.get(pack.id))]));
  return {progressByPackId, missedAnswers: [...progressByPackId.values()].flatMap(progress => progress.missedAnswers)};
}
