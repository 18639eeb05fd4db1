import {expect} from '@playwright/test';
import {runScenario, SCENARIOS} from '../scenarios';
import {test} from '../support/app';
import {listLayoutDefects} from '../support/layoutDefects';

const OUTPUT_DIRECTORY = 'build/screenshots';
const THEMES = ['light', 'dark'];
const TEXT_SCALES = [0.85, 1, 1.5];
const DEVICES = [
  {name: 'small', viewport: {width: 320, height: 568}, insets: {top: 20}},
  {name: 'phone', viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {name: 'landscape', viewport: {width: 844, height: 390}, insets: {left: 47, right: 47, bottom: 21}},
  {name: 'tablet', viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}},
];

const VARIANTS = DEVICES.flatMap(device =>
  THEMES.flatMap(theme =>
    TEXT_SCALES.map(textScale => ({...device, name: `${device.name}-${theme}-${textScale}x`, theme, textScale})),
  ),
);

/** Runs in the page. Scrolls the topmost scroll view to page `pageIndex`, and returns true when more follows. */
function scrollToPage(pageIndex) {
  const scrollView = [...document.querySelectorAll('div')].findLast(
    element =>
      element.checkVisibility() &&
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight > element.clientHeight,
  );
  if (!scrollView) {
    return false;
  }
  scrollView.scrollTop = pageIndex * scrollView.clientHeight * 0.9;
  return scrollView.scrollTop + scrollView.clientHeight < scrollView.scrollHeight - 24;
}

VARIANTS.forEach(({name, viewport, insets, theme, textScale}) => {
  test.describe(name, () => {
    test.use({viewport, colorScheme: theme});

    SCENARIOS.forEach(([scenarioName, scenario]) => {
      test(scenarioName, async ({page}) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {insets});

        await runScenario(scenario, page, {textScale}, async (stateName, {scrolls}) => {
          expect.soft(await page.evaluate(listLayoutDefects), stateName).toEqual([]);
          let hasNextPage = true;
          for (let pageIndex = 0; hasNextPage; pageIndex += 1) {
            hasNextPage = scrolls && (await page.evaluate(scrollToPage, pageIndex));
            await page.screenshot({
              path: `${OUTPUT_DIRECTORY}/${name}/${scenarioName}-${stateName}-${pageIndex + 1}.png`,
            });
          }
        });
      });
    });
  });
});
