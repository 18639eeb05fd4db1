import {enterInputs, launchCard} from '../../../../jest/categoryCard';
import {ChoiceStep} from '../form/ChoiceStep';
import {NumberStep} from '../form/NumberStep';
import {SwitchesStep} from '../form/SwitchesStep';
import {ToggleGroupStep} from '../form/ToggleGroupStep';

function mockSpyOnStep(componentName) {
  return {[componentName]: jest.fn(jest.requireActual(`../form/${componentName}`)[componentName])};
}

jest.mock('../form/ChoiceStep', () => mockSpyOnStep('ChoiceStep'));
jest.mock('../form/NumberStep', () => mockSpyOnStep('NumberStep'));
jest.mock('../form/SwitchesStep', () => mockSpyOnStep('SwitchesStep'));
jest.mock('../form/ToggleGroupStep', () => mockSpyOnStep('ToggleGroupStep'));

function listRenderedStepIds() {
  const renderCalls = [ChoiceStep, NumberStep, SwitchesStep, ToggleGroupStep].flatMap(
    component => component.mock.calls,
  );
  return renderCalls.map(([{fields}]) => fields[0].input.id);
}

test.each([
  [{shape: 'tallerThanWide'}, ['shape']],
  [{hasPunctateEchogenicFoci: true}, ['hasMacrocalcifications']],
  [{hasSuspiciousLymphNode: true}, ['hasSuspiciousLymphNode']],
  [{margin: 'extrathyroidalExtension'}, ['margin', 'sizeMm']],
])('the tap for %j renders only the steps %j, once each', async (inputs, expectedStepIds) => {
  await launchCard('tirads');
  jest.clearAllMocks();

  await enterInputs('tirads', inputs);

  expect(listRenderedStepIds()).toEqual(expectedStepIds);
});
