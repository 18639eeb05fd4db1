import uuid from 'react-native-uuid';

export const PRACTICE_RUN_LENGTH = 10;

function sampleQuestions(questions, count) {
  return questions
    .map(question => ({question, sortKey: Math.random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, count)
    .map(({question}) => question);
}

export function createAttempt(pack) {
  const questions = pack.isPractice ? sampleQuestions(pack.questions, PRACTICE_RUN_LENGTH) : pack.questions;
  return {
    id: uuid.v4(),
    packId: pack.id,
    packVersion: pack.version,
    questionIds: questions.map(question => question.id),
    answers: [],
    status: 'inProgress',
    score: 0,
    startedAt: new Date().toISOString(),
  };
}

export function countCorrectAnswers(answers) {
  return answers.filter(answer => answer.correct).length;
}

export function setAttemptAnswers(attempt, answers) {
  const answeredAttempt = {...attempt, answers, score: countCorrectAnswers(answers)};
  return answers.length < attempt.questionIds.length
    ? answeredAttempt
    : {...answeredAttempt, status: 'completed', completedAt: new Date().toISOString()};
}

export function getPercentage(score, questionCount) {
  return Math.round((score * 100) / questionCount);
}
