import {getPack} from '../../dev/bundledContent';
import {buildAttempt} from '../../dev/sampleData';
import {tapButton, tapControl, tapLocator} from '../support/app';
import {submitAnswers} from '../support/quiz';

export const quizScenarios = {
  async questionPack({page, launch, capture}) {
    const pack = getPack('lungradsSizeThresholds');
    const attempts = [
      buildAttempt(pack, {score: 7, answerCount: 8}),
      buildAttempt(getPack('liradsMajorFeatures'), {score: 8}),
    ];
    await launch({attempts});
    await tapButton(page, /^Self-Assessment/);
    await capture('list');
    await tapControl(page, 'radio', 'Accuracy');
    await capture('accuracy');
    await tapButton(page, /Resume$/);
    await capture('question');
    const [ninthAnswer, tenthAnswer] = buildAttempt(pack, {score: 7}).answers.slice(8);
    await submitAnswers(page, pack, [ninthAnswer]);
    await tapLocator(page.getByRole('radio').nth(tenthAnswer.chosenIndex));
    await capture('feedback');
    await tapButton(page, 'See results');
    await capture('results');
    await tapButton(page, 'Back to packs');
    await tapButton(page, /^Review missed/);
    await tapLocator(page.locator('[aria-expanded]').first());
    await capture('review-missed');
  },

  async practiceCase({page, launch, capture}) {
    await launch();
    await tapButton(page, /^Self-Assessment/);
    await tapControl(page, 'radio', 'Accuracy');
    await capture('no-accuracy');
    await tapControl(page, 'radio', 'Cases');
    await capture('list');
    await tapButton(page, /^TI-RADS/);
    await capture('question');
    await tapLocator(page.getByRole('radio').first());
    await capture('feedback');
  },
};
