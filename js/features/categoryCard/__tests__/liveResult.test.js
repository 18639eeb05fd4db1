import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {getControl, pressButton, pressControl, typeText} from '../../../../jest/app';
import {enterInputs, getResultCard, launchCard} from '../../../../jest/categoryCard';

test('names the next missing input while incomplete', async () => {
  await launchCard('lungrads', {findingType: 'solid', noduleStatus: 'baseline'});

  expect(getControl('button', 'Incomplete. Next: Mean diameter')).toBeOnTheScreen();
});

test('shows the category in the render of the last input', async () => {
  await launchCard('lungrads', {findingType: 'solid', noduleStatus: 'baseline'});

  fireEvent.changeText(screen.getByLabelText('Mean diameter'), '7');

  expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
});

test.each(['Probably benign Malignancy risk 1–2%', /Low-dose CT in 6 months/])(
  'shows %s with the category',
  async text => {
    await launchCard('lungrads');

    expect(getResultCard().getByText(text)).toBeOnTheScreen();
  },
);

test('gives a screen reader the category, label and risk as one control', async () => {
  await launchCard('lungrads');

  expect(getControl('button', '3. Lung-RADS 3. Probably benign. Malignancy risk 1–2%. Why?')).toBeOnTheScreen();
});

describe('when an answer hides an input', () => {
  const partSolidInputs = {findingType: 'partSolid', noduleStatus: 'baseline', sizeMm: 12, solidComponentMm: 9};

  test('recomputes the category', async () => {
    await launchCard('lungrads', partSolidInputs);

    await pressButton('Finding: Part-solid. Change');
    await pressControl('radio', 'Solid');

    expect(getResultCard().getByText('Lung-RADS 4A')).toBeOnTheScreen();
  });

  test('clears the hidden value', async () => {
    await launchCard('lungrads', partSolidInputs);

    await pressButton('Finding: Part-solid. Change');
    await pressControl('radio', 'Solid');
    await pressButton('Finding: Solid. Change');
    await pressControl('radio', 'Part-solid');

    expect(screen.getByLabelText(/^Solid component/)).toHaveDisplayValue('');
  });
});

describe('with contradictory answers', () => {
  const contradictoryInputs = {findingType: 'partSolid', noduleStatus: 'baseline', sizeMm: 8, solidComponentMm: 9};

  test('shows the message at the field', async () => {
    await launchCard('lungrads', contradictoryInputs);

    expect(screen.getByText('The solid component cannot be larger than the whole nodule.')).toBeOnTheScreen();
  });

  test('offers no Copy', async () => {
    await launchCard('lungrads', contradictoryInputs);

    expect(screen.queryByRole('button', {name: 'Copy impression'})).toBeNull();
  });
});

test('announces only the category that typing ends on', async () => {
  await launchCard('lungrads', {findingType: 'solid', noduleStatus: 'baseline'});

  await typeText('Mean diameter', '16');

  const {announceForAccessibility, announceForAccessibilityWithOptions} = AccessibilityInfo;
  const calls = [...announceForAccessibility.mock.calls, ...announceForAccessibilityWithOptions.mock.calls];
  expect(calls.map(([message]) => message)).toEqual(['Lung-RADS 4B. Very suspicious.']);
});

describe('Copy impression', () => {
  test('puts the impression on the clipboard', async () => {
    await launchCard('lungrads');

    await pressButton('Copy impression');

    expect(Clipboard.setString).toHaveBeenCalledWith(
      'Baseline 7 mm solid pulmonary nodule. Lung-RADS v2022 category 3 (probably benign). Low-dose CT in 6 months.',
    );
  });

  test('offers a new case, which starts empty', async () => {
    await launchCard('lungrads');
    await pressButton('Copy impression');

    await pressButton('New case');

    expect(getResultCard().getByText('Next: Finding')).toBeOnTheScreen();
  });

  test('is offered again after an answer changes', async () => {
    await launchCard('lungrads');
    await pressButton('Copy impression');

    await enterInputs('lungrads', {hasSpiculation: true});

    expect(getControl('button', 'Copy impression')).toBeEnabled();
  });
});

describe('the Why sheet', () => {
  test.each([
    ['a deciding answer', '7 mm'],
    ['the threshold above', 'Mean diameter 8 mm or more'],
    ['the threshold below', 'Mean diameter under 6 mm'],
    ['another answer that changes the category', 'Comparison: New'],
    ['the impression', /^Baseline 7 mm solid/],
    ['a note', /gives no malignancy risks/],
    ['the source', /^Christensen J/],
  ])('shows %s', async (partName, text) => {
    await launchCard('lungrads');

    await pressButton(/Why\?$/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('opens the impression in large type', async () => {
    await launchCard('lungrads');
    await pressButton(/Why\?$/);

    await pressButton(/Open in large type/);

    expect(within(screen.getByLabelText('Impression')).getByText(/^Baseline 7 mm solid/)).toHaveStyle({fontSize: 22});
  });
});
