import {expect} from '@playwright/test';
import {getSystem} from '../../dev/bundledContent';
import {REFERENCE_SYSTEM_IDS, SAMPLE_INPUTS} from '../../dev/sampleData';
import {evaluateCategory} from '../../js/engine/evaluateCategory';
import {dragLocator, getControl, launchApp, readClipboard, tapButton, test} from '../support/app';
import {enterCase, enterInputs, getAnswerControl, getResultCard, openSystem} from '../support/categoryCard';

const EXPECTED_IMPRESSIONS = {
  lirads: /^22 mm liver observation with nonrim .+: LR-5, definitely HCC \(CT\/MRI LI-RADS v2018\)/,
  pirads: /PI-RADS v2\.1 category 4 .+ Consider targeted biopsy/,
  orads: /^42 mm simple ovarian cyst .+ O-RADS US 2 .+ Follow-up US in 12 months/,
  crads: /^14 mm polyp\. C-RADS v2023 category C3, .+ E1\/E2/,
  cadrads: /^Moderate coronary stenosis .+ CAD-RADS 3\/P2 /,
  lungrads: /^Baseline 7 mm solid .+ Lung-RADS v2022 category 3 .+ Low-dose CT in 6 months\.$/,
  tirads: /^16 mm solid, hypoechoic .+ TR4, .+ FNA recommended\.$/,
  bonerads: /ACR Bone-RADS 2 \(v2023, 4 points\)/,
};

test.beforeEach(({page}) => launchApp(page));

Object.entries(EXPECTED_IMPRESSIONS).forEach(([systemId, expectedImpression]) => {
  test(`a ${systemId} case copies its impression`, async ({page}) => {
    await enterCase(page, systemId, SAMPLE_INPUTS[systemId]);

    await tapButton(page, 'Copy impression');

    expect(await readClipboard(page)).toMatch(expectedImpression);
  });
});

test('the five reference cases take at most 24 interactions', async ({page}) => {
  await page.evaluate(() => window.addEventListener('pointerup', () => (window.tapCount += 1), true));
  let interactionCount = 0;

  for (const systemId of REFERENCE_SYSTEM_IDS) {
    await openSystem(page, systemId);
    await page.evaluate(() => (window.tapCount = 0));
    await enterInputs(page, systemId, SAMPLE_INPUTS[systemId]);
    await tapButton(page, 'Copy impression');
    interactionCount += await page.evaluate(() => window.tapCount);
    await tapButton(page, 'Back');
  }

  expect(interactionCount).toBeLessThanOrEqual(24);
});

REFERENCE_SYSTEM_IDS.forEach(systemId => {
  test(`one tap brings each next required ${systemId} input on screen`, async ({page}) => {
    const entries = Object.entries(SAMPLE_INPUTS[systemId]);
    await openSystem(page, systemId);

    for (const [index, entry] of entries.entries()) {
      const {missingInput} = evaluateCategory(getSystem(systemId), Object.fromEntries(entries.slice(0, index)));
      await tapButton(page, `Incomplete. Next: ${missingInput.label}`);
      await expect(getAnswerControl(page, missingInput, SAMPLE_INPUTS[systemId][missingInput.id])).toBeInViewport({
        ratio: 1,
      });
      await enterInputs(page, systemId, Object.fromEntries([entry]));
    }
  });
});

test('an answer scrolls the toggles after it into view', async ({page}) => {
  await enterCase(page, 'tirads', {
    composition: 'solid',
    echogenicity: 'hypoechoic',
    shape: 'widerThanTall',
    margin: 'smooth',
  });

  await expect(getControl(page, 'group', 'Echogenic foci')).toBeInViewport({ratio: 1});
});

test('a double tap does not answer the step that moves under the pointer', async ({page}) => {
  await openSystem(page, 'crads');

  await getControl(page, 'radio', 'Diverticular stricture').dblclick({delay: 40});

  await expect(getResultCard(page)).toContainText('Next: Assessment of the segment');
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('a dropdown opens again after a choice', async ({page}) => {
  await enterCase(page, 'cadrads', {...SAMPLE_INPUTS.cadrads, stenosisVessel: 'lad'});

  await tapButton(page, /: LAD$/);

  await expect(getControl(page, 'radio', 'LAD')).toBeChecked();
});

test('"Show full guidance" opens the whole next step', async ({page}) => {
  await enterCase(page, 'cadrads', {...SAMPLE_INPUTS.cadrads, presentation: 'acute', maxStenosis: 'severe'});

  await tapButton(page, 'Show full guidance');

  await expect(page.getByRole('dialog').getByText(/^Next step.+preventive pharmacotherapy\.$/)).toBeInViewport({
    ratio: 1,
  });
});

test('dragging a sheet down closes it', async ({page}) => {
  await enterCase(page, 'lungrads', SAMPLE_INPUTS.lungrads);
  await tapButton(page, /Why\?$/);

  await dragLocator(page.getByRole('dialog').getByText('Lung-RADS 3', {exact: true}), 0, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a hardware keyboard presses a control', async ({page}) => {
  await openSystem(page, 'tirads');

  await getControl(page, 'radio', 'Cystic').press('Enter');

  await expect(getResultCard(page)).toContainText('TR1');
});
