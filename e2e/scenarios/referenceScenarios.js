import {getSystem} from '../../dev/bundledContent';
import {buildWorksheet} from '../../dev/sampleData';
import {dragLocator, getControl, tapButton, tapControl} from '../support/app';
import {openSystem} from '../support/categoryCard';

const PAST_TIMESTAMP = '2026-12-18T10:00:00.000Z';

function buildSampleWorksheets() {
  return [
    buildWorksheet(getSystem('lungrads'), {label: 'Baseline solid nodule'}),
    buildWorksheet(getSystem('lirads'), {label: 'Tumor board, case 2'}),
    buildWorksheet(getSystem('crads'), {label: 'A label that takes up every one of the sixty characters here'}),
    buildWorksheet(getSystem('orads'), {
      id: 'unlabeled',
      label: '',
      inputs: {modality: 'us'},
      updatedAt: PAST_TIMESTAMP,
    }),
    buildWorksheet(getSystem('tirads'), {
      label: 'Teaching file',
      contentVersion: '2016',
      categoryCode: 'TR3',
      displayCode: 'TR3',
      riskLevel: 'intermediate',
      updatedAt: PAST_TIMESTAMP,
    }),
  ];
}

export const referenceScenarios = {
  async home({page, launch, capture}) {
    await launch({settings: {disclaimerAcceptedVersion: undefined}});
    await capture('disclaimer');
    await tapButton(page, 'I understand');
    await capture('systems', {scrolls: true});
    await page.getByRole('searchbox').fill('4a');
    await capture('search');
    await page.getByRole('searchbox').fill('pancreas');
    await capture('no-match');
  },

  async definitions({page, launch, capture}) {
    await launch();
    await openSystem(page, 'tirads');
    await tapButton(page, 'Definitions');
    await capture('categories');
    await tapControl(page, 'radio', 'Terms');
    await capture('terms');
    await tapControl(page, 'radio', 'Scope');
    await capture('scope');
    await page.getByRole('searchbox').fill('washout');
    await capture('no-match');
    await tapButton(page, 'Close');
    await tapControl(page, 'tab', 'LI-RADS');
    await tapButton(page, 'Definitions');
    await capture('algorithms');
    await page.getByRole('searchbox').fill('diagnostic table');
    await capture('table');
  },

  async worksheets({page, launch, capture}) {
    await launch();
    await tapButton(page, /^Saved Worksheets/);
    await capture('empty');
    await launch({worksheets: buildSampleWorksheets(), rawEntries: {'worksheet:corrupt': '{'}});
    await tapButton(page, /^Saved Worksheets/);
    await capture('list');
    await tapButton(page, 'Actions for Tumor board, case 2');
    await capture('menu');
    await tapButton(page, 'Rename');
    await getControl(page, 'textbox', 'Label (optional)').fill('Too long '.repeat(8));
    await capture('rename');
    await tapButton(page, 'Cancel');
    await dragLocator(getControl(page, 'button', /^3 Baseline/), -120, 0);
    await capture('swipe');
    await tapButton(page, /^TR3 Teaching file/);
    await capture('guideline-updated');
  },

  async settings({page, launch, capture}) {
    await launch();
    await tapButton(page, 'Settings');
    await capture('main', {scrolls: true});
    await tapButton(page, 'Delete all local data');
    await capture('delete');
    await tapButton(page, 'Cancel');
    for (const title of ['Content versions', 'Sources', 'Disclaimer', 'Terms of Use', 'Privacy Policy']) {
      await tapButton(page, new RegExp(`^${title}`));
      await capture(title.toLowerCase().replaceAll(' ', '-'));
      await tapButton(page, 'Back');
    }
    await tapButton(page, /^About Stratum RADS/);
    await capture('about');
    await tapButton(page, /^Open-source licenses/);
    await capture('licenses');
    await tapButton(page, /^Inter /);
    await capture('license');
  },
};
