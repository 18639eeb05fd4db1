import {screen} from '@testing-library/react-native';
import {getSystem} from '../../../../dev/bundledContent';
import {buildWorksheet} from '../../../../dev/sampleData';
import {launchApp, pasteText, pressButton} from '../../../../jest/app';
import {mockStorageFailure, readStoredRecords, restoreStorageMethods} from '../../../../jest/storage';

const worksheet = buildWorksheet(getSystem('lungrads'), {label: 'Test 1'});

async function openList(storedData) {
  await launchApp({worksheets: [worksheet], ...storedData});
  await pressButton('Saved Worksheets');
}

async function chooseFromMenu(actionName) {
  await pressButton('Actions for Test 1');
  await pressButton(actionName);
}

test('lists the newest worksheet first', async () => {
  const olderWorksheet = buildWorksheet(getSystem('tirads'), {label: 'Test 0', updatedAt: '2026-06-15T12:00:00.000Z'});

  await openList({worksheets: [olderWorksheet, worksheet]});

  expect(screen.getAllByText(/^Test/).map(title => title.props.children)).toEqual(['Test 1', 'Test 0']);
});

test('starts each section with one heading', async () => {
  const worksheets = [
    worksheet.updatedAt,
    worksheet.updatedAt,
    '2026-06-15T12:00:00.000Z',
    '2026-06-14T12:00:00.000Z',
  ].map((updatedAt, index) => ({...worksheet, id: String(index), updatedAt}));

  await openList({worksheets});

  const texts = screen.getAllByText(/^(Today|Earlier|Test 1)$/).map(text => text.props.children);
  expect(texts).toEqual(['Today', 'Test 1', 'Test 1', 'Earlier', 'Test 1', 'Test 1']);
});

test('shows the empty state after the last worksheet is deleted', async () => {
  await openList();

  await chooseFromMenu('Delete');

  expect(screen.getByText('No saved worksheets yet.')).toBeOnTheScreen();
});

test('Undo stores a deleted worksheet again, unchanged', async () => {
  await openList();
  await chooseFromMenu('Delete');

  await pressButton('Undo');

  expect(await readStoredRecords('worksheet:')).toEqual([worksheet]);
});

test('Rename changes only the label', async () => {
  await openList();
  await chooseFromMenu('Rename');

  await pasteText('Label (optional)', 'Renamed');
  await pressButton('Save label');

  expect(await readStoredRecords('worksheet:')).toEqual([{...worksheet, label: 'Renamed'}]);
});

test.each([
  ['shows the error', 'The worksheet could not be deleted.'],
  ['keeps the row', 'Test 1'],
])('a failed deletion %s', async (behavior, expectedText) => {
  await openList();
  mockStorageFailure('removeItem');

  await chooseFromMenu('Delete');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['Test 1', '1 saved item could not be read.'])('shows %j beside a corrupt record', async text => {
  await openList({rawEntries: {'worksheet:corrupt': '{'}});

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  mockStorageFailure('getAllKeys');
  await openList();
  restoreStorageMethods();

  await pressButton('Retry');

  expect(screen.getByText('Test 1')).toBeOnTheScreen();
});

test('a worksheet of an unknown system shows the unavailable message', async () => {
  await openList({worksheets: [{...worksheet, systemId: 'birads'}]});

  await pressButton('Test 1');

  expect(screen.getByText(/content for this worksheet is unavailable/)).toBeOnTheScreen();
});
