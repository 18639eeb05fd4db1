import {launchApp} from '../support/app';
import {cardScenes, longestTextScenes} from './cardScenes';
import {paywallScenes} from './paywallScenes';
import {quizScenes} from './quizScenes';
import {referenceScenes} from './referenceScenes';

// Covers the result card's animation and the scroll that follows it.
const SETTLE_MS = 500;

/** Every screen and state. A scene drives the app and calls `capture(stateName, {scrolls})` in each state. */
export const SCENES = Object.entries({
  ...referenceScenes,
  ...cardScenes,
  ...longestTextScenes,
  ...quizScenes,
  ...paywallScenes,
});

/** Runs `scene` with the stored `settings`, calling `onCapture` once each state has settled. */
export function runScene(scene, page, settings, onCapture) {
  return scene({
    page,
    launch: options => launchApp(page, {...options, settings: {...settings, ...options?.settings}}),
    async capture(stateName, options = {}) {
      await page.waitForTimeout(SETTLE_MS);
      await onCapture(stateName, options);
    },
  });
}
