import {buildActiveEntitlementCache} from '../../dev/sampleData';
import {tapButton, tapControl} from '../support/app';
import {openSystem} from '../support/categoryCard';

async function openPaywall({page, launch}, query) {
  await launch({query});
  await openSystem(page, 'lirads');
}

export const paywallScenarios = {
  async paywall(scenario) {
    const {page, capture} = scenario;
    await openPaywall(scenario, 'billing=none&failure=pending');
    await capture('trial-offer', {scrolls: true});
    await tapButton(page, /^Subscribe/);
    await capture('pending');
    await openPaywall(scenario, 'billing=expired&failure=refused');
    await tapButton(page, 'Restore');
    await capture('nothing-to-restore');
    await tapButton(page, 'Subscribe');
    await capture('refused');
    await openPaywall(scenario, 'billing=paymentProblem');
    await capture('payment-problem');
    await openPaywall(scenario, 'billing=none&failure=unavailable');
    await capture('prices-unavailable');
  },

  async slowStore(scenario) {
    const {page, capture} = scenario;
    await page.clock.install();
    await openPaywall(scenario, 'billing=none&delayMs=600000');
    await capture('checking');
    await page.clock.fastForward('10');
    await page.getByRole('progressbar', {name: 'Loading prices'}).waitFor();
    await capture('loading');
    await page.clock.fastForward('10');
    await capture('timed-out');
    await page.clock.fastForward('10:00');
    await tapButton(page, /^Subscribe with/);
    await capture('purchasing');
  },

  async subscriber({page, launch, capture}) {
    await launch();
    await tapButton(page, 'Settings');
    await tapButton(page, 'Change plan');
    await tapButton(page, 'Switch to 1 month');
    await capture('trial-warning');
    await tapButton(page, 'Cancel');
    await tapControl(page, 'radio', /Current plan/);
    await capture('current-plan');
    await launch({query: 'failure=unavailable', entitlementCache: buildActiveEntitlementCache(8)});
    await capture('stale-entitlement');
  },
};
