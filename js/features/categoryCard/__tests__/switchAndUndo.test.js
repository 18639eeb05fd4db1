import {screen, within} from '@testing-library/react-native';
import {SAMPLE_INPUTS} from '../../../../dev/sampleData';
import {pressButton, pressControl, relaunchApp} from '../../../../jest/app';
import {enterInputs, getResultCard, launchCard, openSystem} from '../../../../jest/categoryCard';

function listChipNames() {
  return within(screen.getByLabelText('Systems'))
    .getAllByText(/RADS/)
    .map(chip => chip.props.children);
}

describe('a quick switch from PI-RADS to TI-RADS', () => {
  beforeEach(async () => {
    await launchCard('pirads', {...SAMPLE_INPUTS.pirads, sizeMm: 12});
    await pressControl('tab', 'TI-RADS');
  });

  test('opens TI-RADS', () => {
    expect(getResultCard().getByText('Next: Composition')).toBeOnTheScreen();
  });

  test('does not carry over an input with the same id', () => {
    expect(screen.getByLabelText('Maximum diameter')).toHaveDisplayValue('');
  });

  test('puts TI-RADS first in the chips', () => {
    expect(listChipNames().slice(0, 2)).toEqual(['TI-RADS', 'PI-RADS']);
  });

  test('keeps the recent systems after a relaunch', async () => {
    await relaunchApp();
    await openSystem('crads');

    expect(listChipNames().slice(0, 4)).toEqual(['C-RADS', 'TI-RADS', 'PI-RADS', 'LI-RADS']);
  });

  test('can be undone', async () => {
    await pressButton('Undo');

    expect(getResultCard().getByText('PI-RADS 4')).toBeOnTheScreen();
  });
});

test('Reset clears the answers', async () => {
  await launchCard('lungrads');

  await pressButton('Reset');

  expect(getResultCard().getByText('Next: Finding')).toBeOnTheScreen();
});

test.each(['Reset', 'Back'])('Undo restores the answers after %s', async buttonName => {
  await launchCard('lungrads');
  await pressButton(buttonName);

  await pressButton('Undo');

  expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
});

test('a new answer dismisses the Undo that would discard it', async () => {
  await launchCard('lungrads');
  await pressButton('Reset');

  await enterInputs('lungrads', {findingType: 'none'});

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('opening another card dismisses the Undo of the closed one', async () => {
  await launchCard('lungrads');
  await pressButton('Back');

  await openSystem('tirads');

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
