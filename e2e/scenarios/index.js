import {launchApp} from '../support/app';
import {cardScenarios, longestTextScenarios} from './cardScenarios';
import {paywallScenarios} from './paywallScenarios';
import {quizScenarios} from './quizScenarios';
import {referenceScenarios} from './referenceScenarios';

// Covers the result card's animation and the scroll that follows it.
const SETTLE_MS = 500;

/** Every screen and state. A scenario drives the app and calls `capture(stateName, {scrolls})` in each state. */
export const SCENARIOS = Object.entries({
  ...referenceScenarios,
  ...cardScenarios,
  ...longestTextScenarios,
  ...quizScenarios,
  ...paywallScenarios,
});

/** Runs `scenario` with the stored `settings`, calling `onCapture` once each state has settled. */
export function runScenario(scenario, page, settings, onCapture) {
  return scenario({
    page,
    launch: options => launchApp(page, {...options, settings: {...settings, ...options?.settings}}),
    async capture(stateName, options = {}) {
      await page.waitForTimeout(SETTLE_MS);
      await onCapture(stateName, options);
    },
  });
}
