import {act, screen, userEvent} from '@testing-library/react-native';
import {createFakeBilling} from '../../../../dev/fakeBilling';
import {advanceTime, getControl, launchApp, pressButton, pressControl} from '../../../../jest/app';
import {openSystem} from '../../../../jest/categoryCard';
import {PRODUCT_IDS} from '../../../billing/productIds';

const TRIAL_BUTTON = 'Subscribe with 7 days free';
const REQUESTED_SCREEN_TEXT = 'Next: Composition';

/** `storeOptions` apply after the launch has read the entitlement. */
async function openPaywall(state, storeOptions = {}) {
  const billing = createFakeBilling({state});
  jest.spyOn(billing, 'subscribe');
  await launchApp({billing});
  billing.configure(storeOptions);
  await openSystem('tirads');
  return billing;
}

describe('products', () => {
  test.each(['$39.99 / year', '$4.99 / month', /^7 days free, then \$39.99 a year. Renews automatically/])(
    'shows %p',
    async text => {
      await openPaywall('none');

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('omits the trial offer for a user who is not eligible', async () => {
    await openPaywall('expired');

    expect(getControl('button', 'Subscribe')).toBeEnabled();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('shows a spinner until 10 s have passed', async () => {
    await openPaywall('none', {delayMs: 60000});

    await advanceTime(9000);

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  });

  test('offers a Retry after 10 s, which loads the prices', async () => {
    const billing = await openPaywall('none', {delayMs: 60000});
    await advanceTime(10000);
    billing.configure({delayMs: 0});

    await pressButton('Retry');

    expect(screen.getByText('$39.99 / year')).toBeOnTheScreen();
  });

  test('shows "Prices unavailable" when the store is unreachable', async () => {
    await openPaywall('none', {failure: 'unavailable'});

    expect(screen.getByText('Prices unavailable')).toBeOnTheScreen();
  });

  test('disables Subscribe while prices are unavailable', async () => {
    await openPaywall('none', {failure: 'unavailable'});

    expect(getControl('button', 'Subscribe')).toBeDisabled();
  });
});

describe('a purchase', () => {
  test('continues to the screen that the user asked for', async () => {
    await openPaywall('none');

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText(REQUESTED_SCREEN_TEXT)).toBeOnTheScreen();
  });

  test('of a trial shows Trial in Settings', async () => {
    await openPaywall('none');
    await pressButton(TRIAL_BUTTON);
    await pressButton('Back');

    await pressButton('Settings');

    expect(screen.getByText('Trial')).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    const billing = await openPaywall('none');
    await pressControl('radio', '1 month');

    await pressButton(TRIAL_BUTTON);

    expect(billing.subscribe).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
  });

  test('waits for the store without a timeout', async () => {
    const billing = await openPaywall('none');
    billing.configure({delayMs: 60000});

    await pressButton(TRIAL_BUTTON);
    await advanceTime(30000);

    expect(getControl('button', 'Waiting for the store')).toBeBusy();
  });

  test('starts once on a double tap', async () => {
    const billing = await openPaywall('none');
    billing.configure({delayMs: 5000});
    const button = getControl('button', TRIAL_BUTTON);

    await userEvent.press(button);
    await userEvent.press(button);

    expect(billing.subscribe).toHaveBeenCalledTimes(1);
  });

  test('that is cancelled returns to the offer without a message', async () => {
    await openPaywall('none', {failure: 'cancelled'});

    await pressButton(TRIAL_BUTTON);

    expect(getControl('button', TRIAL_BUTTON)).toBeEnabled();
    expect(screen.queryByText(/^The store/)).toBeNull();
  });

  test.each([
    ['pending', /awaiting approval/],
    ['refused', /declined the purchase/],
    ['unavailable', /could not be reached/],
  ])('that is %s shows its message', async (failure, expectedMessage) => {
    const billing = await openPaywall('none');
    billing.configure({failure});

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('that is approved later opens the requested screen', async () => {
    const billing = await openPaywall('none', {failure: 'pending'});
    await pressButton(TRIAL_BUTTON);

    await act(async () => billing.configure({state: 'trial'}));

    expect(screen.getByText(REQUESTED_SCREEN_TEXT)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('hides its message when a purchase starts', async () => {
    const billing = await openPaywall('expired');
    await pressButton('Restore');
    billing.configure({failure: 'refused'});

    await pressButton('Subscribe');

    expect(screen.queryByText(/No active subscription was found/)).toBeNull();
  });

  test.each([
    [null, /No active subscription was found/],
    ['unavailable', /could not be reached/],
  ])('with failure %p shows the outcome', async (failure, expectedMessage) => {
    const billing = await openPaywall('expired');
    billing.configure({failure});

    await pressButton('Restore');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('continues when it finds a subscription', async () => {
    const billing = await openPaywall('none');
    billing.restore = createFakeBilling({state: 'active'}).restore;

    await pressButton('Restore');

    expect(screen.getByText(REQUESTED_SCREEN_TEXT)).toBeOnTheScreen();
  });
});

test('a payment problem offers Manage subscription in place of a second purchase', async () => {
  await openPaywall('paymentProblem');

  expect(getControl('button', 'Manage subscription')).toBeEnabled();
  expect(screen.queryByRole('button', {name: /^Subscribe/})).toBeNull();
});

test.each([
  ['Terms of Use', /renews automatically unless you cancel/],
  ['Privacy Policy', /has no account, server/],
])('%s is readable while the store is unreachable', async (buttonName, expectedText) => {
  await openPaywall('none', {failure: 'unavailable'});

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
