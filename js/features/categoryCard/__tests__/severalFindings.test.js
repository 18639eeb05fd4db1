import Clipboard from '@react-native-clipboard/clipboard';
import {screen} from '@testing-library/react-native';
import {getControl, pressButton, pressControl} from '../../../../jest/app';
import {enterInputs, getResultCard, launchCard} from '../../../../jest/categoryCard';

describe('with an incomplete second nodule', () => {
  beforeEach(async () => {
    await launchCard('tirads', {composition: 'cystic', hasSuspiciousLymphNode: true});
    await pressButton('Add nodule');
  });

  test('the exam inputs are already set', () => {
    expect(getControl('switch', 'Suspicious lymph node')).toBeChecked();
  });

  test('Copy is disabled on the complete nodule', async () => {
    await pressControl('tab', /^Nodule 1/);

    expect(getControl('button', 'Copy impression')).toBeDisabled();
  });

  test('the card names it and navigates to it', async () => {
    await pressControl('tab', /^Nodule 1/);

    await pressButton(/^Nodule 2 is incomplete/);

    expect(getControl('tab', /^Nodule 2/)).toBeSelected();
  });

  test('removing it allows Copy', async () => {
    await pressButton('Remove nodule 2');

    expect(getControl('button', 'Copy impression')).toBeEnabled();
  });

  test('Undo restores a removed nodule with its answers', async () => {
    await enterInputs('tirads', {composition: 'solid'});
    await pressButton('Remove nodule 2');

    await pressButton('Undo');

    expect(getControl('button', 'Nodule 2 is incomplete. Next: Echogenicity')).toBeOnTheScreen();
  });

  test('removing the first nodule keeps the exam inputs', async () => {
    await pressControl('tab', /^Nodule 1/);

    await pressButton('Remove nodule 1');

    expect(getControl('switch', 'Suspicious lymph node')).toBeChecked();
  });

  test('a fifth nodule is refused with the limit', async () => {
    await pressButton('Add nodule');
    await pressButton('Add nodule');

    await pressButton('Add nodule');

    expect(screen.getByText('A card takes up to 4 nodules.')).toBeOnTheScreen();
  });
});

test('invalid text in another finding blocks Copy', async () => {
  await launchCard('tirads', {composition: 'cystic', sizeMm: 999});
  await pressButton('Add nodule');

  await enterInputs('tirads', {composition: 'cystic'});

  expect(getControl('button', 'Copy impression')).toBeDisabled();
});

describe('with a higher second prostate lesion', () => {
  beforeEach(async () => {
    await launchCard('pirads');
    await pressButton('Add lesion');
    await enterInputs('pirads', {zone: 'peripheral', dwiFinding: 'score4or5', sizeMm: 16});
    await pressControl('tab', /^Lesion 1/);
  });

  test.each(['PI-RADS 5', 'Overall · index lesion 2'])('the card of the first shows %s', text => {
    expect(getResultCard().getByText(text)).toBeOnTheScreen();
  });

  test('the Why sheet names the lesion that it explains', async () => {
    await pressButton(/Why\?$/);

    expect(screen.getByText('Lesion 1 (PI-RADS 4) · Why this category')).toBeOnTheScreen();
  });

  test('invalid text in the first leaves the overall category', async () => {
    await enterInputs('pirads', {sizeMm: 999});

    expect(getResultCard().getByText('PI-RADS 5')).toBeOnTheScreen();
  });

  test('an incomplete third lesion hides the next step', async () => {
    await pressButton('Add lesion');

    await pressControl('tab', /^Lesion 1/);

    expect(getResultCard().queryByText(/biopsy/)).toBeNull();
  });

  test('the impression ranks the lesions and keeps their numbers', async () => {
    await pressButton('Copy impression');

    expect(Clipboard.setString).toHaveBeenCalledWith(
      expect.stringMatching(/^Lesion 2: .+\n\nLesion 1: .+\n\nOverall /),
    );
  });
});

test('Undo restores the answers of other findings that an exam input cleared', async () => {
  await launchCard('lirads');
  await pressButton('Add observation');
  await enterInputs('lirads', {examType: 'ceus'});

  await pressButton('Undo');

  expect(getControl('tab', 'Observation 1, LR-5')).toBeOnTheScreen();
});

test('a benign liver observation does not advise surveillance beside a cancer', async () => {
  await launchCard('lirads');
  await pressButton('Add observation');

  await enterInputs('lirads', {observationType: 'definitelyBenign'});

  expect(getResultCard().getByText(/Follow the next step of the higher-ranked observation/)).toBeOnTheScreen();
});
