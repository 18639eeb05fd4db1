import {screen} from '@testing-library/react-native';
import {SAMPLE_INPUTS} from '../../../../dev/sampleData';
import {getControl, pressButton, pressControl, typeText} from '../../../../jest/app';
import {enterInputs, getResultCard, launchCard} from '../../../../jest/categoryCard';

describe('typing 999, key by key, over a valid size', () => {
  beforeEach(async () => {
    await launchCard('lungrads');
    await typeText('Mean diameter', '999');
  });

  test('shows the range error', () => {
    expect(screen.getByText('Enter 1–300 mm.')).toBeOnTheScreen();
  });

  test('leaves the category unchanged', () => {
    expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
  });

  test('names the field on the result card', () => {
    expect(getResultCard().getByText('Check “Mean diameter”')).toBeOnTheScreen();
  });

  test.each(['Copy impression', 'Save'])('disables %s', buttonName => {
    expect(getControl('button', buttonName)).toBeDisabled();
  });

  test('keeps Copy disabled after another answer', async () => {
    await enterInputs('lungrads', {hasSpiculation: true});

    expect(getControl('button', 'Copy impression')).toBeDisabled();
  });
});

test('stays incomplete when 999 is typed into an empty field', async () => {
  await launchCard('lungrads', {...SAMPLE_INPUTS.lungrads, sizeMm: 999});

  expect(getResultCard().getByText('Incomplete')).toBeOnTheScreen();
});

test('shows the rounded value when the edit ends', async () => {
  await launchCard('lungrads');

  await typeText('Mean diameter', '5,95');

  expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('6');
});

test('keeps an answer that a half-typed number hides', async () => {
  await launchCard('crads', {colonicFinding: 'polyp', sizeMm: 7, smallPolypCount: 'threeOrMore'});

  await typeText('Largest dimension', '8');

  expect(getControl('radio', '3 or more')).toBeChecked();
});

test('clears an answer that the finished number hides', async () => {
  await launchCard('crads', {colonicFinding: 'polyp', sizeMm: 7, smallPolypCount: 'threeOrMore'});

  await typeText('Largest dimension', '12');
  await typeText('Largest dimension', '7');

  expect(getControl('radio', '3 or more')).not.toBeChecked();
});

test('asks for a Done key, which the iOS number pad lacks', async () => {
  await launchCard('lungrads', {findingType: 'solid'});

  expect(screen.getByLabelText('Mean diameter')).toHaveProp('returnKeyType', 'done');
});

describe('a size that may be in centimeters', () => {
  test('makes the card incomplete, even where the size is optional', async () => {
    await launchCard('tirads', {composition: 'cystic', sizeMm: 1.8});

    expect(getResultCard().getByText('Next: Maximum diameter')).toBeOnTheScreen();
  });

  test('does not leave the category of the earlier size', async () => {
    await launchCard('tirads');

    await typeText('Maximum diameter', '1.8');

    expect(getResultCard().queryByText(/TR4/)).toBeNull();
  });

  test.each([
    ['18 mm (1.8 cm)', /FNA recommended/],
    ['1.8 mm', /No FNA or follow-up/],
  ])('is applied once the user chooses %s', async (choice, expectedNextStep) => {
    await launchCard('tirads', {...SAMPLE_INPUTS.tirads, sizeMm: 1.8});

    await pressButton(choice);

    expect(getResultCard().getByText(expectedNextStep)).toBeOnTheScreen();
  });

  test.each([
    ['lungrads', 3.2, '32 mm (3.2 cm)'],
    ['crads', 5, '50 mm (5 cm)'],
    ['bonerads', 6, '60 mm (6 cm)'],
  ])('in %s, %d is also offered as %s', async (systemId, sizeMm, expectedChoice) => {
    await launchCard(systemId, {...SAMPLE_INPUTS[systemId], sizeMm});

    expect(getControl('button', expectedChoice)).toBeOnTheScreen();
  });
});

describe('the mean diameter from two axes', () => {
  beforeEach(() =>
    launchCard('lungrads', {...SAMPLE_INPUTS.lungrads, isMeasuredByAxes: true, longAxisMm: 9, shortAxisMm: 7.2}),
  );

  test('shows the mean', () => {
    expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('8.1');
  });

  test('is the mean of two axes that were typed in cm, once both are confirmed', async () => {
    await enterInputs('lungrads', {longAxisMm: 1.8, shortAxisMm: 1.4});

    await pressButton('18 mm (1.8 cm)');
    await pressButton('14 mm (1.4 cm)');

    expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('16');
  });

  test.each(['19..5', '1.8'])('is not the earlier mean when the axes are turned off while one reads %j', async text => {
    await typeText('Long axis', text);

    await pressControl('switch', 'From long and short axes');

    expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('');
  });

  test('does not show the earlier mean in cm while an axis is invalid', async () => {
    await typeText('Short axis', '999');

    expect(screen.queryByText(/0\.81 cm/)).toBeNull();
  });

  test('is read-only', () => {
    expect(screen.getByLabelText('Mean diameter')).toHaveProp('readOnly', true);
  });

  test.each(['', '999', '1.8'])('is empty while an axis reads %j', async text => {
    await typeText('Short axis', text);

    expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('');
  });
});
