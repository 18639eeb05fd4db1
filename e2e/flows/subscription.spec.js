import {expect} from '@playwright/test';
import {getPack} from '../../dev/bundledContent';
import {buildAttempt, SAMPLE_INPUTS} from '../../dev/sampleData';
import {getControl, getText, launchApp, tapButton, test} from '../support/app';
import {enterCase, getResultCard, openSystem} from '../support/categoryCard';
import {submitAnswers, openPack} from '../support/quiz';

test('after the trial has expired, a system card opens the Paywall', async ({page}) => {
  await launchApp(page, {query: 'billing=expired'});

  await openSystem(page, 'lirads');

  await expect(getControl(page, 'button', 'Subscribe')).toBeEnabled();
});

test.describe('after starting a trial', () => {
  test.beforeEach(async ({page}) => {
    await launchApp(page, {query: 'billing=none'});
    await openSystem(page, 'lirads');
    await tapButton(page, 'Subscribe with 7 days free');
  });

  test('the card opens', async ({page}) => {
    await expect(getResultCard(page)).toBeVisible();
  });

  test('Settings shows Trial', async ({page}) => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Settings');

    await expect(getText(page, 'Trial')).toBeVisible();
  });
});

test('offline, every system and a quiz work without a network request', async ({page, context}) => {
  const pack = getPack('mixedThresholds');
  const requestUrls = [];
  await launchApp(page, {query: 'billing=active'});
  await context.setOffline(true);
  page.on('request', request => requestUrls.push(request.url()));

  for (const [systemId, inputs] of Object.entries(SAMPLE_INPUTS)) {
    await enterCase(page, systemId, inputs);
    await tapButton(page, 'Copy impression');
    await tapButton(page, 'Back');
  }
  await openPack(page, pack);
  await submitAnswers(page, pack, buildAttempt(pack, {score: 10}).answers);
  await getText(page, '100%').waitFor();

  expect(requestUrls).toEqual([]);
});
