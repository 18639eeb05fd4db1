import {screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {getPack, getSystem} from '../../../../dev/bundledContent';
import {buildAttempt, buildWorksheet} from '../../../../dev/sampleData';
import {getControl, launchApp, pressButton, pressControl, relaunchApp} from '../../../../jest/app';
import {openSystem} from '../../../../jest/categoryCard';
import {mockStorageFailure, readStoredRecords, restoreStorageMethods} from '../../../../jest/storage';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../../theme/palettes';

async function openSettings(launchOptions) {
  await launchApp(launchOptions);
  await pressButton('Settings');
}

describe('appearance', () => {
  test.each([
    ['system', 'dark', DARK_PALETTE],
    ['system', 'light', LIGHT_PALETTE],
    ['light', 'dark', LIGHT_PALETTE],
    ['dark', 'light', DARK_PALETTE],
  ])('theme %s on a %s system selects its palette', async (theme, systemScheme, palette) => {
    useColorScheme.mockReturnValue(systemScheme);

    await openSettings({settings: {theme}});

    expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: palette.onSurface});
  });

  test.each([
    [/^Lung-RADS,/, 'Lung-RADS'],
    ['Self-Assessment', 'Self-Assessment'],
    ['Saved Worksheets', 'Saved Worksheets'],
  ])('the screen behind %p follows a dark system', async (buttonName, title) => {
    useColorScheme.mockReturnValue('dark');
    await launchApp();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', {name: title})).toHaveStyle({color: DARK_PALETTE.onSurface});
  });

  test('the chosen theme persists across a relaunch', async () => {
    useColorScheme.mockReturnValue('light');
    await openSettings();
    await pressControl('radio', 'Dark');

    await relaunchApp();

    expect(screen.getByText('Stratum RADS')).toHaveStyle({color: DARK_PALETTE.onSurface});
  });

  test('Retry after a failed write does not undo a later choice', async () => {
    await openSettings();
    mockStorageFailure('setItem');
    await pressControl('radio', 'Dark');
    restoreStorageMethods();
    await pressControl('radio', 'Light');

    await pressButton('Retry');

    expect(await readStoredRecords('settings')).toMatchObject([{theme: 'light'}]);
  });

  test('a larger text size enlarges the preview', async () => {
    await openSettings();

    await pressButton('Larger text');

    expect(screen.getByText('Probably benign')).toHaveStyle({fontSize: 17 * 1.1});
  });

  test.each([
    [0.85, 'Smaller text'],
    [1.5, 'Larger text'],
  ])('scale %d disables %j', async (textScale, buttonName) => {
    await openSettings({settings: {textScale}});

    expect(getControl('button', buttonName)).toBeDisabled();
  });
});

test.each([
  ['Content versions', 'v2.1'],
  ['Sources', /^Tessler FN/],
  ['Disclaimer', /not a medical device/],
  ['Privacy Policy', 'Nothing is collected'],
  ['About Stratum RADS', /No clinician has reviewed/],
])('%s opens its page', async (buttonName, expectedText) => {
  await openSettings();

  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Delete all local data', () => {
  beforeEach(async () => {
    await openSettings({
      worksheets: [buildWorksheet(getSystem('tirads'), {label: 'Test 1'})],
      attempts: [buildAttempt(getPack('tiradsPitfalls'), {score: 7})],
    });
    await pressButton('Delete all local data');
  });

  test.each(['worksheet:', 'attempt:'])('removes every %s record', async keyPrefix => {
    await pressButton('Delete all data');
    await relaunchApp();

    expect(await readStoredRecords(keyPrefix)).toEqual([]);
  });

  test('shows the disclaimer after a relaunch', async () => {
    await pressButton('Delete all data');
    await relaunchApp();

    expect(screen.getByText('Before you start')).toBeOnTheScreen();
  });

  test('keeps the subscription', async () => {
    await pressButton('Delete all data');
    await pressButton('I understand');

    await openSystem('tirads');

    expect(screen.getByText('Next: Composition')).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect(await readStoredRecords('worksheet:')).toHaveLength(1);
  });

  test('shows an error when it fails', async () => {
    mockStorageFailure('clear');

    await pressButton('Delete all data');

    expect(screen.getByText('The data could not be deleted. Try again.')).toBeOnTheScreen();
  });
});
