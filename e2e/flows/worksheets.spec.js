import {expect} from '@playwright/test';
import {getSystem} from '../../dev/bundledContent';
import {buildWorksheet, SAMPLE_INPUTS} from '../../dev/sampleData';
import {
  dragLocator,
  getControl,
  getText,
  launchApp,
  readClipboard,
  relaunchApp,
  tapButton,
  tapLocator,
  test,
} from '../support/app';
import {enterCase, enterInputs, getResultCard, saveWorksheet} from '../support/categoryCard';

async function reopenAfterRelaunch(page, label) {
  await saveWorksheet(page, label);
  await relaunchApp(page);
  await openWorksheetList(page);
  await tapLocator(getText(page, label));
}

/** Waits for the swipe actions, which mount after the rows. */
async function openWorksheetList(page) {
  await tapButton(page, /^Saved Worksheets/);
  await page.getByText('Rename').waitFor({state: 'attached'});
}

test('a worksheet reopens after a relaunch with its inputs and category', async ({page}) => {
  await launchApp(page);
  await enterCase(page, 'lungrads', SAMPLE_INPUTS.lungrads);

  await reopenAfterRelaunch(page, 'Test 1');

  await expect(getControl(page, 'textbox', 'Mean diameter')).toHaveValue('7');
  await expect(getResultCard(page)).toContainText('Lung-RADS 3');
});

test('three thyroid nodules are saved, reopened after a relaunch and copied in rank order', async ({page}) => {
  await launchApp(page);
  await enterCase(page, 'tirads', {composition: 'spongiform'});
  await tapButton(page, 'Add nodule');
  await enterInputs(page, 'tirads', {...SAMPLE_INPUTS.tirads, shape: 'tallerThanWide'});
  await tapButton(page, 'Add nodule');
  await enterInputs(page, 'tirads', SAMPLE_INPUTS.tirads);
  await reopenAfterRelaunch(page, 'Three nodules');

  await tapButton(page, 'Copy impression');

  expect(await readClipboard(page)).toMatch(/^Nodule 2: .+TR5.+\n\nNodule 3: .+TR4.+\n\nNodule 1: .+TR1.+$/);
});

test.describe('after a swipe on a row', () => {
  test.beforeEach(async ({page}) => {
    await launchApp(page, {worksheets: [buildWorksheet(getSystem('lungrads'), {label: 'Test 1'})]});
    await openWorksheetList(page);
    await dragLocator(getControl(page, 'button', /^3 Test 1/), -150, 0);
  });

  test('Delete leaves the empty state', async ({page}) => {
    await tapLocator(getText(page, 'Delete'));

    await expect(getText(page, 'No saved worksheets yet.')).toBeVisible();
  });

  test('Rename changes the label', async ({page}) => {
    await tapLocator(getText(page, 'Rename'));
    await getControl(page, 'textbox', 'Label (optional)').fill('Renamed');

    await tapButton(page, 'Save label');

    await expect(getText(page, 'Renamed')).toBeVisible();
  });
});
