import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../../dev/fakeBilling';
import {getControl, launchApp, pressButton, pressControl} from '../../../../jest/app';
import {PRODUCT_IDS} from '../../../billing/productIds';

async function openChangePlan(state, productId) {
  const billing = createFakeBilling({state, productId});
  jest.spyOn(billing, 'subscribe');
  await launchApp({billing});
  await pressButton('Settings');
  await pressButton('Change plan');
  return billing;
}

test('the current plan offers Manage subscription', async () => {
  await openChangePlan('trial', PRODUCT_IDS.annual);

  await pressControl('radio', 'Current plan');

  expect(getControl('button', 'Manage subscription')).toBeEnabled();
});

test.each([
  ['trial', PRODUCT_IDS.monthly, /^Any remaining trial time ends and billing starts immediately.$/],
  ['active', PRODUCT_IDS.monthly, /^Any remaining trial time ends and billing starts immediately.$/],
  ['trial', PRODUCT_IDS.annual, /immediately. The store may instead switch when the current period ends/],
])('a switch in state %s from %s warns first', async (state, productId, expectedWarning) => {
  await openChangePlan(state, productId);

  await pressButton(/^Switch to/);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('cancelling the warning buys nothing', async () => {
  const billing = await openChangePlan('trial', PRODUCT_IDS.monthly);
  await pressButton('Switch to 12 months');

  await pressButton('Cancel');

  expect(billing.subscribe).not.toHaveBeenCalled();
});

test('a confirmed switch returns to Settings with the new plan', async () => {
  await openChangePlan('trial', PRODUCT_IDS.monthly);
  await pressButton('Switch to 12 months');

  await pressButton('Continue');

  expect(screen.getByText(/^12-month plan · Renews/)).toBeOnTheScreen();
});

test('a switch that the store defers is not an error', async () => {
  const billing = await openChangePlan('active', PRODUCT_IDS.annual);
  billing.subscribe.mockImplementation(billing.readEntitlement);

  await pressButton('Switch to 1 month');

  expect(screen.getByText(/will switch your plan when the current period ends/)).toBeOnTheScreen();
});
