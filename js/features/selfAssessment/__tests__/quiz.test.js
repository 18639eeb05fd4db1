import {screen} from '@testing-library/react-native';
import {getPack} from '../../../../dev/bundledContent';
import {buildAttempt} from '../../../../dev/sampleData';
import {launchApp, pressButton, pressControl, relaunchApp} from '../../../../jest/app';
import {getResultCard} from '../../../../jest/categoryCard';
import {mockStorageFailure, readStoredRecords, restoreStorageMethods} from '../../../../jest/storage';

const pack = getPack('lungradsSizeThresholds');
const completedAttempt = buildAttempt(pack, {score: 7});
const [firstQuestion] = pack.questions;
const missedQuestions = pack.questions.slice(7);
const readAttempts = () => readStoredRecords('attempt:');
const listShownQuestions = () => pack.questions.filter(question => screen.queryByText(question.stem));

async function openSelfAssessment(attempts) {
  await launchApp({attempts});
  await pressButton('Self-Assessment');
}

async function startPack() {
  await openSelfAssessment();
  await pressButton(pack.title);
}

async function submitAnswers(answers) {
  for (const {questionId, chosenIndex} of answers) {
    await pressControl('radio', pack.questionsById.get(questionId).options[chosenIndex]);
    await pressButton(/^(Next|See results)$/);
  }
}

describe('a pack completed with 7 of 10 correct', () => {
  beforeEach(async () => {
    await startPack();
    await submitAnswers(completedAttempt.answers);
  });

  test('scores 70%', () => {
    expect(screen.getByText('70%')).toBeOnTheScreen();
  });

  test('lists the 3 missed questions', () => {
    expect(listShownQuestions()).toEqual(missedQuestions);
  });

  test('puts those 3 in Review missed', async () => {
    await pressButton('Back to packs');

    await pressButton('Review missed');

    expect(listShownQuestions()).toEqual(missedQuestions);
  });

  test('restarts on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  });
});

test('an answer shows the explanation', async () => {
  await startPack();

  await pressControl('radio', firstQuestion.options[0]);

  expect(screen.getByText(firstQuestion.explanation)).toBeOnTheScreen();
});

test('a second tap does not answer again', async () => {
  await startPack();

  await pressControl('radio', firstQuestion.options[0]);
  await pressControl('radio', firstQuestion.options[1]);

  expect(await readAttempts()).toMatchObject([{status: 'inProgress', answers: [{chosenIndex: 0}]}]);
});

test('resumes at the same question after a relaunch', async () => {
  await startPack();
  await submitAnswers(completedAttempt.answers.slice(0, 3));
  await relaunchApp();
  await pressButton('Self-Assessment');

  await pressButton('Resume');

  expect(listShownQuestions()).toEqual([pack.questions[3]]);
});

describe('Discard on an attempt in progress', () => {
  const partialAttempt = buildAttempt(pack, {id: 'partial', score: 2, answerCount: 3, ageDays: 0});

  beforeEach(() => openSelfAssessment([completedAttempt, partialAttempt]));

  test('removes only that attempt', async () => {
    await pressButton(/^Discard/);

    expect(await readAttempts()).toEqual([completedAttempt]);
  });

  test('can be undone', async () => {
    await pressButton(/^Discard/);

    await pressButton('Undo');

    expect(await readAttempts()).toEqual([completedAttempt, partialAttempt]);
  });

  test('cannot be undone from a new quiz', async () => {
    await pressButton(/^Discard/);

    await pressButton(pack.title);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('reports a failed removal', async () => {
    mockStorageFailure('removeItem');

    await pressButton(/^Discard/);

    expect(screen.getByText('Your progress could not be discarded.')).toBeOnTheScreen();
  });
});

test('a failed save can be retried', async () => {
  await startPack();
  mockStorageFailure('setItem');
  await pressControl('radio', firstQuestion.options[0]);
  restoreStorageMethods();

  await pressButton('Retry');

  expect(await readAttempts()).toMatchObject([{answers: [{chosenIndex: 0}]}]);
});

test('Results reports an attempt whose last write failed', async () => {
  await openSelfAssessment([buildAttempt(pack, {score: 7, answerCount: 9})]);
  await pressButton('Resume');
  mockStorageFailure('setItem');

  await submitAnswers(completedAttempt.answers.slice(9));

  expect(screen.getByText('Your progress could not be saved.')).toBeOnTheScreen();
});

test('an attempt in progress on a changed pack restarts', async () => {
  await openSelfAssessment([buildAttempt(pack, {score: 3, answerCount: 3, packVersion: '0'})]);

  await pressButton(pack.title);

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('shows accuracy by system', async () => {
  await openSelfAssessment([completedAttempt]);

  await pressControl('radio', 'Accuracy');

  expect(screen.getByText('7 of 10 correct')).toBeOnTheScreen();
});

describe('Review missed', () => {
  beforeEach(async () => {
    await openSelfAssessment([completedAttempt]);
    await pressButton('Review missed');
  });

  test.each([
    ['chosen answer', missedQuestions[0].options[completedAttempt.answers[7].chosenIndex]],
    ['correct answer', missedQuestions[0].options[missedQuestions[0].correctIndex]],
    ['explanation', missedQuestions[0].explanation],
  ])('expands a question to its %s', async (partName, text) => {
    await pressButton(missedQuestions[0].stem);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('changes no attempt when it is practiced', async () => {
    await pressButton('Practice 3 questions');

    await submitAnswers(buildAttempt(pack, {score: 10}).answers.slice(7));

    expect(await readAttempts()).toEqual([completedAttempt]);
  });
});

describe('a run of practice cases', () => {
  beforeEach(async () => {
    await openSelfAssessment();
    await pressControl('radio', 'Cases');
    await pressButton('Lung-RADS');
    await pressControl('radio', /^Lung-RADS/);
  });

  test('draws ten different cases', async () => {
    const [attempt] = await readAttempts();

    expect(new Set(attempt.questionIds).size).toBe(10);
  });

  test('opens a case in the Category Card with the correct answer as its category', async () => {
    const [categoryName] = screen.getByLabelText(/Correct answer$/).props.accessibilityLabel.split('.');

    await pressButton('Open in Category Card');

    expect(getResultCard().getByRole('button', {name: /Why\?$/})).toHaveTextContent(categoryName, {exact: false});
  });
});
