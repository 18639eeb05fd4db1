import {expect} from '@playwright/test';
import axe from 'axe-core';
import {runScenario, SCENARIOS} from '../scenarios';
import {test} from '../support/app';
import {listLayoutDefects} from '../support/layoutDefects';

/** Runs in the page. */
async function listSeriousViolations() {
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(violation => `${violation.id}: ${violation.nodes[0].html}`);
}

/** Runs in the page. Returns the background colors that are light in all three channels. */
function listLightBackgrounds() {
  const colors = [...document.querySelectorAll('#root *')].map(element => getComputedStyle(element).backgroundColor);
  return colors.filter(color =>
    color
      .match(/\d+/g)
      .slice(0, 3)
      .every(channel => Number(channel) > 200),
  );
}

const CHECKS = [
  {colorScheme: 'light', title: 'has no serious accessibility violation', listDefects: listSeriousViolations},
  {
    colorScheme: 'light',
    title: 'has no layout defect at text scale 1.5',
    textScale: 1.5,
    listDefects: listLayoutDefects,
  },
  {colorScheme: 'dark', title: 'is dark on a dark system', listDefects: listLightBackgrounds},
];

CHECKS.forEach(({colorScheme, title, textScale = 1, listDefects}) => {
  SCENARIOS.forEach(([scenarioName, scenario]) => {
    test(`${scenarioName} ${title}`, async ({page}) => {
      await page.emulateMedia({colorScheme});
      await page.addInitScript(axe.source);

      await runScenario(scenario, page, {textScale}, async stateName => {
        expect.soft(await page.evaluate(listDefects), stateName).toEqual([]);
      });
    });
  });
});
