import fc from 'fast-check';
import {systems} from '../../dev/bundledContent';
import {buildWorksheet, SAMPLE_INPUTS} from '../../dev/sampleData';
import {createCompleteInputsArbitrary, PROPERTY_OPTIONS} from '../../jest/inputArbitraries';
import {evaluateCategory} from '../../js/engine/evaluateCategory';
import {getControl, tapButton, tapControl} from '../support/app';
import {enterCase, enterInputs, openSystem} from '../support/categoryCard';

export const cardScenarios = {
  async lungCard({page, launch, capture}) {
    await launch();
    await openSystem(page, 'lungrads');
    await capture('empty');
    await enterInputs(page, 'lungrads', {...SAMPLE_INPUTS.lungrads, sizeMm: 7.4});
    await capture('complete');
    await tapButton(page, /(Why\?|Show result)$/);
    await capture('why', {scrolls: true});
    await tapButton(page, 'Close');
    await tapButton(page, 'Copy impression');
    await capture('copied');
    await tapButton(page, 'Save');
    await capture('save');
    await tapButton(page, 'Cancel');
    await getControl(page, 'textbox', 'Mean diameter').fill('999');
    await capture('invalid');
    await enterInputs(page, 'lungrads', {isMeasuredByAxes: true, longAxisMm: 9, shortAxisMm: 7.2});
    await capture('axes');
    await getControl(page, 'textbox', 'Long axis').fill('1.8');
    await getControl(page, 'button', '18 mm (1.8 cm)').scrollIntoViewIfNeeded();
    await capture('axis-unit-choice');
    await tapButton(page, 'Reset');
    await capture('reset');
  },

  async thyroidCard({page, launch, capture}) {
    await launch();
    await enterCase(page, 'tirads', {
      ...SAMPLE_INPUTS.tirads,
      margin: 'lobulatedOrIrregular',
      hasPunctateEchogenicFoci: true,
    });
    await capture('complete', {scrolls: true});
    await tapButton(page, 'About Margin');
    await capture('help');
    await tapButton(page, 'Close');
    await tapButton(page, 'Add nodule');
    await enterInputs(page, 'tirads', {...SAMPLE_INPUTS.tirads, echogenicity: 'hyperechoicOrIsoechoic', sizeMm: 1.8});
    await capture('unit-choice');
    await tapControl(page, 'tab', /^Nodule 1/);
    await capture('blocked');
    await tapControl(page, 'tab', /^Nodule 2/);
    await tapButton(page, '18 mm (1.8 cm)');
    await capture('two-findings');
    await tapButton(page, /(Why\?|Show result)$/);
    await tapButton(page, /Open in large type$/);
    await capture('dictation');
  },

  async prostateCard({page, launch, capture}) {
    await launch();
    await enterCase(page, 'pirads', SAMPLE_INPUTS.pirads);
    await tapButton(page, 'Add lesion');
    await enterInputs(page, 'pirads', {zone: 'peripheral', dwiFinding: 'score2'});
    await capture('overall');
    await tapButton(page, /(Why\?|Show result)$/);
    await capture('why');
    await tapButton(page, 'Close');
    await enterInputs(page, 'pirads', {hasInvasiveBehavior: true});
    await capture('contradiction');
  },

  async coronaryCard({page, launch, capture}) {
    await launch();
    await enterCase(page, 'cadrads', SAMPLE_INPUTS.cadrads);
    await tapButton(page, 'Report details');
    await tapButton(page, /^Vessel with the most severe stenosis/);
    await capture('dropdown');
  },
};

function buildLongestWorksheet(system, label, getLength) {
  const [longest] = fc
    .sample(createCompleteInputsArbitrary(system), {...PROPERTY_OPTIONS, numRuns: 3000})
    .map(inputs => evaluateCategory(system, inputs))
    .sort((first, second) => getLength(second) - getLength(first));
  return buildWorksheet(system, {label, inputs: longest.inputs});
}

function createLongestTextScenario(system) {
  return async ({page, launch, capture}) => {
    const worksheets = [
      buildLongestWorksheet(system, 'Longest form', evaluation => evaluation.visibleInputs.length),
      buildLongestWorksheet(system, 'Longest next step', evaluation => evaluation.category.nextStep.length),
    ];
    await launch({worksheets});
    await openSystem(page, system.id);
    await capture('empty');
    await tapButton(page, 'Back');
    await tapButton(page, /^Saved Worksheets/);
    await tapButton(page, /Longest form .+·/);
    await capture('form', {scrolls: true});
    await tapButton(page, 'Back');
    await tapButton(page, /Longest next step .+·/);
    await capture('next-step');
  };
}

export const longestTextScenarios = Object.fromEntries(
  systems.map(system => [`${system.id}Longest`, createLongestTextScenario(system)]),
);
