import {countCorrectAnswers, getPercentage} from './attempts';

function listLatestAnswers(packsById, attempts) {
  const answersByQuestion = new Map();
  const oldestFirst = [...attempts].sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1));
  oldestFirst.forEach(({packId, answers}) =>
    answers.forEach(answer =>
      answersByQuestion.set(packsById.get(packId)?.questionsById.get(answer.questionId), answer),
    ),
  );
  return [...answersByQuestion].filter(([question]) => question).map(([question, {correct}]) => ({question, correct}));
}

function groupAccuracy(answers, fieldName) {
  return [...new Set(answers.map(({question}) => question[fieldName]))]
    .map(groupId => {
      const groupAnswers = answers.filter(({question}) => question[fieldName] === groupId);
      const correctCount = countCorrectAnswers(groupAnswers);
      return {
        groupId,
        correctCount,
        answerCount: groupAnswers.length,
        percentage: getPercentage(correctCount, groupAnswers.length),
      };
    })
    .sort((first, second) => first.percentage - second.percentage);
}

/** Returns the accuracy `bySystem` and `byTag`, lowest first, over the latest answer to each bundled question. */
export function computeAccuracy(packsById, attempts) {
  const answers = listLatestAnswers(packsById, attempts);
  return {bySystem: groupAccuracy(answers, 'systemId'), byTag: groupAccuracy(answers, 'tag')};
}
