import {screen} from '@testing-library/react-native';
import {createFakeBilling} from '../../../../dev/fakeBilling';
import {launchApp, pressButton, pressControl} from '../../../../jest/app';
import {PRODUCT_IDS} from '../../../billing/productIds';
import {describeSubscription} from '../describeSubscription';

test.each([
  ['trial', 'Trial'],
  ['active', 'Active'],
  ['expired', 'Expired'],
  ['none', 'Not subscribed'],
  ['paymentProblem', 'On hold'],
])('store state %s reads %j', async (state, expectedStatus) => {
  await launchApp({billing: createFakeBilling({state})});

  await pressButton('Settings');

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('Manage subscription opens the store page', async () => {
  const billing = {...createFakeBilling({state: 'active'}), openManage: jest.fn().mockResolvedValue()};
  await launchApp({billing});
  await pressButton('Settings');

  await pressControl('link', 'Manage subscription');

  expect(billing.openManage).toHaveBeenCalledTimes(1);
});

const expiresAt = '2027-01-15T12:00:00';

test.each([
  [{expiresAt, willRenew: true}, 'Renews Jan 15, 2027'],
  [{expiresAt, willRenew: false}, 'Ends Jan 15, 2027'],
  [{expiresAt, inTrial: true, isExpiryEstimated: true}, 'Ends about Jan 15, 2027'],
  [{expiresAt: null, willRenew: true}, 'Renews automatically'],
  [{expiresAt: null, willRenew: false}, 'Will not renew'],
  [{expiresAt, hasPaymentProblem: true}, 'Check your payment method'],
])('describes an active plan with %j', (fields, expectedText) => {
  const {subtitle} = describeSubscription({active: true, productId: PRODUCT_IDS.monthly, ...fields});

  expect(subtitle).toBe(`1-month plan · ${expectedText}`);
});
