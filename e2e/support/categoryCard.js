import {getSystem} from '../../dev/bundledContent';
import {findOption} from '../../js/engine/inputValues';
import {strings} from '../../js/features/categoryCard/strings';
import {getControl, tapButton, tapLocator} from './app';

export function getResultCard(page) {
  return page.getByRole('region', {name: 'Result'});
}

export function openSystem(page, systemId) {
  return tapButton(page, new RegExp(`^${getSystem(systemId).name},`));
}

/** Returns the control that gives `input` the answer `value`. */
export function getAnswerControl(page, input, value) {
  if (input.kind === 'number') {
    return getControl(page, 'textbox', input.label);
  }
  if (input.kind === 'toggle') {
    return getControl(page, input.group ? 'checkbox' : 'switch', input.label);
  }
  const scope = input.isDropdown ? page : getControl(page, 'radiogroup', input.label);
  return getControl(scope, 'radio', findOption(input, value).label);
}

async function expandToAnswer(page, input, value) {
  const collapsedSection = page.getByRole('button', {name: strings.sectionTitles[input.section], expanded: false});
  if (input.section !== 'main' && (await collapsedSection.isVisible())) {
    await tapLocator(collapsedSection);
  }
  if (input.isDropdown) {
    await tapButton(page, `${input.label}: ${strings.notSet}`);
  } else if (input.options && findOption(input, value).isRare) {
    await tapButton(page, strings.moreChoicesFor(input.label));
  }
}

/** Answers unanswered inputs of the open card, in step order. */
export async function enterInputs(page, systemId, inputs) {
  for (const input of getSystem(systemId).inputs.filter(({id}) => id in inputs)) {
    await expandToAnswer(page, input, inputs[input.id]);
    await tapLocator(getAnswerControl(page, input, inputs[input.id]));
    if (input.kind === 'number') {
      await page.keyboard.type(`${inputs[input.id]}\n`);
    }
  }
}

export async function enterCase(page, systemId, inputs) {
  await openSystem(page, systemId);
  await enterInputs(page, systemId, inputs);
}

export async function saveWorksheet(page, label) {
  await tapButton(page, 'Save');
  await getControl(page, 'textbox', 'Label (optional)').fill(label);
  await tapButton(page, 'Save worksheet');
  await page.getByText('Worksheet saved.').waitFor();
}
