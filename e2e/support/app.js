import {expect, test as baseTest} from '@playwright/test';
import {buildStorageEntries} from '../../dev/sampleData';
import {replaceStoredEntries} from './database';

// Touchable ignores a faster second tap on a control that has moved under the pointer.
const TAP_INTERVAL_MS = 320;
const BLANK_HTML = '<link rel="icon" href="data:,">';

/** Playwright's `test`, which also fails on an uncaught error or a console error. */
export const test = baseTest.extend({
  async page({page}, runTest) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

async function waitForApp(page) {
  await page.getByRole('button').first().waitFor();
}

/** Opens the app past the disclaimer. `query` configures the fake store; the rest goes to `buildStorageEntries`. */
export async function launchApp(page, {query = '', ...storedData} = {}) {
  // A blank document of the same origin writes the database before the app starts.
  await page.route('/blank', route => route.fulfill({contentType: 'text/html', body: BLANK_HTML}), {times: 1});
  await page.goto('/blank');
  await replaceStoredEntries(page, buildStorageEntries(storedData));
  await page.goto(`/?${query}`);
  await waitForApp(page);
}

export async function relaunchApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** Returns the topmost control with that role and exact or matching name. */
export function getControl(scope, role, name) {
  return scope.getByRole(role, {name, exact: true}).last();
}

export function getText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true}).last();
}

export async function tapLocator(locator) {
  await locator.click();
  await locator.page().waitForTimeout(TAP_INTERVAL_MS);
}

export function tapControl(scope, role, name) {
  return tapLocator(getControl(scope, role, name));
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function dragLocator(locator, offsetX, offsetY) {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {steps: 20});
  await mouse.up();
}
