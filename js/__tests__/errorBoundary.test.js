import {screen} from '@testing-library/react-native';
import {launchApp, pressButton} from '../../jest/app';

jest.mock('../features/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Render failed');
  },
}));

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await launchApp();
  await pressButton('Settings');
});

test('shows a message in place of a screen that throws', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('navigates back to Home', async () => {
  await pressButton('Back to Home');

  expect(screen.getByRole('heading', {name: 'Stratum RADS'})).toBeOnTheScreen();
});
