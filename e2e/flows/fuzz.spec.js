import {expect} from '@playwright/test';
import fc from 'fast-check';
import {systems} from '../../dev/bundledContent';
import {buildWorksheet} from '../../dev/sampleData';
import {launchApp, relaunchApp, test} from '../support/app';
import {readStoredEntries} from '../support/database';

const SEED = 20270108;
const ACTION_COUNT = 2000;
const TEXTS = [
  '7',
  '16',
  '22.5',
  '1.8',
  '5,95',
  '999',
  '',
  '8 6',
  '1e2',
  'lr5',
  'solid',
  '{sizeMm}',
  '🫁',
  'x'.repeat(70),
];

const actionArbitrary = fc.record({
  kind: fc.oneof({weight: 99, arbitrary: fc.constant('useControl')}, {weight: 1, arbitrary: fc.constant('relaunch')}),
  controlIndex: fc.nat(),
  text: fc.constantFrom(...TEXTS),
});

/** Runs in the page. Scrolls one of the controls on top into view and describes it. Links would leave the app. */
async function pickControl(controlIndex) {
  await new Promise(requestAnimationFrame);
  const scope = [...document.querySelectorAll('[role="dialog"], [data-testid="menu-view"]')].at(-1) ?? document;
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'];
  const controls = [...scope.querySelectorAll(['input', ...roles.map(role => `[role="${role}"]`)].join())]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"], [aria-disabled="true"]'))
    // With all eight chips on offer, few cases would be finished.
    .filter(control => !control.matches('[aria-label="Systems"] > :not(:last-child)'));
  const control = controls[controlIndex % controls.length] ?? document.body;
  control.scrollIntoView({block: 'nearest', inline: 'nearest'});
  const {x, y, width, height} = control.getBoundingClientRect();
  return {
    x: x + width / 2,
    y: y + height / 2,
    name: control.ariaLabel ?? control.textContent,
    isField: control.matches('input'),
  };
}

async function listRecordKeys(page) {
  return Object.keys(await readStoredEntries(page)).filter(key => /^(worksheet|attempt):/.test(key));
}

/** Returns how many stored records the action is allowed to remove. */
async function performAction(page, {kind, controlIndex, text}) {
  if (kind === 'relaunch') {
    await relaunchApp(page);
    return 0;
  }
  const {x, y, name, isField} = await page.evaluate(pickControl, controlIndex);
  await page.mouse.click(x, y);
  if (isField) {
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(text);
  }
  if (!/^(Delete|Discard progress)/.test(name)) {
    return 0;
  }
  await page.waitForTimeout(500);
  return name === 'Delete all data' ? Infinity : 1;
}

test(`${ACTION_COUNT} random actions log no error and lose no saved record`, async ({page}) => {
  test.setTimeout(1200000);
  // Makes the draw of practice cases repeatable.
  await page.addInitScript(() => {
    let state = Number(sessionStorage.getItem('randomState') ?? 1);
    Math.random = () => {
      state = (state * 48271) % 2147483647;
      sessionStorage.setItem('randomState', state);
      return state / 2147483647;
    };
  });
  await launchApp(page, {worksheets: systems.map(system => buildWorksheet(system, {label: system.name}))});
  let recordKeys = await listRecordKeys(page);

  for (const [index, action] of fc.sample(fc.noBias(actionArbitrary), {seed: SEED, numRuns: ACTION_COUNT}).entries()) {
    const allowedRemovalCount = await performAction(page, action);
    const remainingKeys = await listRecordKeys(page);
    const removedKeys = recordKeys.filter(key => !remainingKeys.includes(key));
    expect(removedKeys.length, `records removed by action ${index}`).toBeLessThanOrEqual(allowedRemovalCount);
    recordKeys = remainingKeys;
  }
});
