import {screen, userEvent} from '@testing-library/react-native';
import {advanceTime, getControl, pasteText, pressButton, relaunchApp, typeText} from '../../../../jest/app';
import {getResultCard, launchCard, saveWorksheet} from '../../../../jest/categoryCard';
import {mockStorageFailure, readStoredRecords, restoreStorageMethods, suspendWrites} from '../../../../jest/storage';

const readWorksheets = () => readStoredRecords('worksheet:');

beforeEach(() => launchCard('lungrads'));

test('a saved worksheet reopens after a relaunch with its inputs and category', async () => {
  await saveWorksheet('Test 1');
  await relaunchApp();
  await pressButton('Saved Worksheets');

  await pressButton('Test 1');

  expect(screen.getByLabelText('Mean diameter')).toHaveDisplayValue('7');
  expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
});

test('Update replaces the saved worksheet', async () => {
  await saveWorksheet('Test 1');
  await typeText('Mean diameter', '9');

  await saveWorksheet('Test 1', 'Update worksheet');

  expect(await readWorksheets()).toMatchObject([{categoryCode: '4A', inputs: {sizeMm: 9}}]);
});

test('Save as new keeps the saved worksheet', async () => {
  await saveWorksheet('Test 1');
  await typeText('Mean diameter', '9');

  await saveWorksheet('Test 2', 'Save as new');

  expect(await readWorksheets()).toMatchObject([{categoryCode: '3'}, {categoryCode: '4A'}]);
});

test.each(['🫁 follow-up', '"quoted" \\ <b>', '{sizeMm} [x]', 'حالة تعليمية', '🫁'.repeat(60)])(
  'the label %j stays that text',
  async label => {
    await saveWorksheet(label);
    await relaunchApp();

    await pressButton('Saved Worksheets');

    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);

test('the dialog warns against patient identifiers', async () => {
  await pressButton('Save');

  expect(screen.getByText(/patient identifiers/)).toBeOnTheScreen();
});

describe('a label of 61 characters', () => {
  beforeEach(async () => {
    await pressButton('Save');
    await pasteText('Label (optional)', 'x'.repeat(61));
  });

  test('shows the limit', () => {
    expect(screen.getByText('Shorten the label to 60 characters.')).toBeOnTheScreen();
  });

  test('cannot be saved', () => {
    expect(getControl('button', 'Save worksheet')).toBeDisabled();
  });
});

test('a double tap saves once', async () => {
  await pressButton('Save');
  const resumeWrites = suspendWrites();

  await userEvent.press(getControl('button', 'Save worksheet'));
  await userEvent.press(getControl('button', 'Save worksheet'));
  resumeWrites();
  await advanceTime();

  expect(await readWorksheets()).toHaveLength(1);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    mockStorageFailure('setItem');
    await saveWorksheet('Test 1');
  });

  test('the dialog shows the error', () => {
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('a retry saves the same label and inputs', async () => {
    restoreStorageMethods();

    await pressButton('Save worksheet');

    expect(await readWorksheets()).toMatchObject([{label: 'Test 1', inputs: {sizeMm: 7}}]);
  });

  test('the list does not show the worksheet', async () => {
    await pressButton('Cancel');
    await pressButton('Back');

    await pressButton('Saved Worksheets');

    expect(screen.getByText('No saved worksheets yet.')).toBeOnTheScreen();
  });
});
