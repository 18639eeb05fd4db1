import {screen} from '@testing-library/react-native';
import {getSystem} from '../../../../dev/bundledContent';
import {buildWorksheet, SAMPLE_INPUTS} from '../../../../dev/sampleData';
import {launchApp, pressButton} from '../../../../jest/app';
import {getResultCard, saveWorksheet} from '../../../../jest/categoryCard';
import {readStoredRecords} from '../../../../jest/storage';

const CONTENT_UPDATE_MESSAGE = 'Guideline updated; category recomputed.';

async function reopenWorksheet(fields) {
  const worksheet = {...buildWorksheet(getSystem('lungrads'), {label: 'Old'}), contentVersion: 'v1.1', ...fields};
  await launchApp({worksheets: [worksheet]});
  await pressButton('Saved Worksheets');
  await pressButton('Old');
  return worksheet;
}

test('shows the banner for an older contentVersion', async () => {
  await reopenWorksheet();

  expect(screen.getByText(CONTENT_UPDATE_MESSAGE)).toBeOnTheScreen();
});

test('shows no banner for the current contentVersion', async () => {
  await reopenWorksheet({contentVersion: getSystem('lungrads').contentVersion});

  expect(screen.queryByText(CONTENT_UPDATE_MESSAGE)).toBeNull();
});

test('names the earlier category when it changed', async () => {
  await reopenWorksheet({categoryCode: '2', displayCode: '2'});

  expect(screen.getByText('Earlier category: 2.')).toBeOnTheScreen();
});

test('names no earlier category when it is the same', async () => {
  await reopenWorksheet();

  expect(screen.queryByText(/Earlier category/)).toBeNull();
});

test('drops an id that no longer exists', async () => {
  await reopenWorksheet({inputs: {...SAMPLE_INPUTS.lungrads, volumeMm3: 180}});

  await saveWorksheet('Old', 'Update worksheet');

  expect((await readStoredRecords('worksheet:'))[0].inputs).toEqual(SAMPLE_INPUTS.lungrads);
});

test('asks again for an option value that no longer exists', async () => {
  await reopenWorksheet({inputs: {...SAMPLE_INPUTS.lungrads, noduleStatus: 'removedOption'}});

  expect(getResultCard().getByText('Next: Comparison')).toBeOnTheScreen();
});

test('reopening does not rewrite the record', async () => {
  const worksheet = await reopenWorksheet({inputs: {...SAMPLE_INPUTS.lungrads, volumeMm3: 180}});

  await pressButton('Back');

  expect(await readStoredRecords('worksheet:')).toEqual([worksheet]);
});
