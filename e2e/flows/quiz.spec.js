import {expect} from '@playwright/test';
import {getPack} from '../../dev/bundledContent';
import {buildAttempt} from '../../dev/sampleData';
import {getText, launchApp, relaunchApp, tapButton, test} from '../support/app';
import {submitAnswers, openPack} from '../support/quiz';

const pack = getPack('lungradsSizeThresholds');
const {answers} = buildAttempt(pack, {score: 7});
const missedStems = pack.questions.slice(7).map(question => question.stem);
const getMissedQuestions = page => page.locator('[aria-expanded]:visible');

test.beforeEach(async ({page}) => {
  await launchApp(page);
  await openPack(page, pack);
});

test('7 of 10 correct shows 70%', async ({page}) => {
  await submitAnswers(page, pack, answers);

  await expect(getText(page, '70%')).toBeVisible();
});

test('Results lists the 3 missed questions', async ({page}) => {
  await submitAnswers(page, pack, answers);

  await expect(getMissedQuestions(page)).toHaveCount(3);
});

test('Review missed holds the missed questions', async ({page}) => {
  await submitAnswers(page, pack, answers);
  await tapButton(page, 'Back to packs');

  await tapButton(page, 'Review missed 3 questions');

  await expect(getMissedQuestions(page)).toContainText(missedStems);
});

test('a relaunch resumes at the same question', async ({page}) => {
  await submitAnswers(page, pack, answers.slice(0, 4));
  await relaunchApp(page);

  await openPack(page, pack);

  await expect(getText(page, 'Question 5 of 10')).toBeVisible();
});
