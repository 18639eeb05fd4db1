import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, relaunchApp, renderApp} from '../../../../jest/app';
import {mockStorageFailure, readStoredRecords} from '../../../../jest/storage';

test.each([
  /not a medical device and does not diagnose, treat, cure, or prevent any medical condition/,
  /Consult a healthcare professional/,
  /do not endorse this app/,
])('a fresh install shows %p', async text => {
  await renderApp();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Home opens directly after acceptance and a relaunch', async () => {
  await renderApp();
  await pressButton('I understand');

  await relaunchApp();

  expect(screen.getByRole('heading', {name: 'Stratum RADS'})).toBeOnTheScreen();
});

test('stores the time and the version of the acceptance', async () => {
  await renderApp();

  await pressButton('I understand');

  expect(await readStoredRecords('settings')).toMatchObject([
    {disclaimerAcceptedAt: expect.any(String), disclaimerAcceptedVersion: '1'},
  ]);
});

test('shows again when the accepted version differs', async () => {
  await launchApp({settings: {disclaimerAcceptedVersion: '0'}});

  expect(screen.getByText('Before you start')).toBeOnTheScreen();
});

test('shows an error when the acceptance was not stored', async () => {
  await renderApp();
  mockStorageFailure('setItem');

  await pressButton('I understand');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('reports unreadable settings', async () => {
  await launchApp({rawEntries: {settings: '{'}});

  expect(screen.getByText(/settings could not be read/)).toBeOnTheScreen();
});

test('navigates to the sources before acceptance', async () => {
  await renderApp();

  await pressButton('Sources');

  expect(screen.getByText(/^Tessler FN/)).toBeOnTheScreen();
});
