import {screen, within} from '@testing-library/react-native';
import {getSystem} from '../dev/bundledContent';
import {SAMPLE_INPUTS} from '../dev/sampleData';
import {findOption} from '../js/engine/inputValues';
import {launchApp, pasteText, pressButton, pressControl, typeText} from './app';

export function getResultCard() {
  return within(screen.getByLabelText('Result'));
}

export function openSystem(systemId) {
  return pressButton(new RegExp(`^${getSystem(systemId).name},`));
}

function enterValue(input, value) {
  if (input.kind === 'number') {
    return typeText(input.label, String(value));
  }
  if (input.kind === 'toggle') {
    return pressControl(input.group ? 'checkbox' : 'switch', input.label);
  }
  return pressControl('radio', findOption(input, value).label, within(screen.getByLabelText(input.label)));
}

/** Answers inputs that are on the open card, in the order of `inputs`. */
export async function enterInputs(systemId, inputs) {
  for (const [inputId, value] of Object.entries(inputs)) {
    await enterValue(getSystem(systemId).inputsById.get(inputId), value);
  }
}

/** Launches the app, opens a system's card and enters `inputs`. */
export async function launchCard(systemId, inputs = SAMPLE_INPUTS[systemId], launchOptions = {}) {
  await launchApp(launchOptions);
  await openSystem(systemId);
  await enterInputs(systemId, inputs);
}

export async function saveWorksheet(label, actionName = 'Save worksheet') {
  await pressButton('Save');
  await pasteText('Label (optional)', label);
  await pressButton(actionName);
}
