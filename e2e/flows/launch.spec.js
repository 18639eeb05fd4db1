import {expect} from '@playwright/test';
import {getPack, getSystem} from '../../dev/bundledContent';
import {buildAttempt, buildWorksheet} from '../../dev/sampleData';
import {getControl, launchApp, relaunchApp, tapButton, test} from '../support/app';

test('the disclaimer shows on a fresh install, and Home after acceptance and a relaunch', async ({page}) => {
  await page.goto('/');
  await tapButton(page, 'I understand');

  await relaunchApp(page);

  await expect(getControl(page, 'heading', 'Stratum RADS')).toBeVisible();
});

test('after Delete all and a relaunch, the disclaimer navigates to a Home without saved data', async ({page}) => {
  await launchApp(page, {
    worksheets: [buildWorksheet(getSystem('tirads'), {label: 'Test 1'})],
    attempts: [buildAttempt(getPack('tiradsPitfalls'), {score: 7})],
  });
  await getControl(page, 'button', 'Self-Assessment 3 to review').waitFor();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete all local data');
  await tapButton(page, 'Delete all data');
  await getControl(page, 'button', 'I understand').waitFor();

  await relaunchApp(page);
  await tapButton(page, 'I understand');

  await expect(getControl(page, 'button', 'Saved Worksheets')).toBeVisible();
  await expect(getControl(page, 'button', 'Self-Assessment')).toBeVisible();
});
