import {act, screen} from '@testing-library/react-native';
import {BackHandler, View} from 'react-native';
import {advanceTime, pressButton} from '../../jest/app';
import {getResultCard, launchCard} from '../../jest/categoryCard';

const backListeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
  backListeners.add(listener);
  return {remove: () => backListeners.delete(listener)};
});

// Android calls the newest listener first, until one returns true.
async function pressBack() {
  act(() => [...backListeners].reverse().some(listener => listener()));
  await advanceTime();
}

test.each([/Why\?$/, 'Save', 'About Mean diameter'])(
  'Back closes what %j opened and stays on the card',
  async buttonName => {
    await launchCard('lungrads');
    await pressButton(buttonName);

    await pressBack();

    expect(screen.queryByRole('button', {name: /^(Close|Cancel)$/})).toBeNull();
    expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
  },
);

test('Back closes only the top of two sheets', async () => {
  await launchCard('lungrads');
  await pressButton(/Why\?$/);
  await pressButton(/Open in large type/);

  await pressBack();

  expect(screen.queryByLabelText('Impression')).toBeNull();
  expect(screen.getByText('What would change it')).toBeOnTheScreen();
});

test('Back closes an open dropdown and stays on the card', async () => {
  // Paper's Menu opens only once it has a size.
  View.prototype.measureInWindow.mockImplementation(onMeasured => onMeasured(0, 0, 300, 48));
  await launchCard('cadrads');
  await pressButton('Report details');
  await pressButton(/: Not set$/);

  await pressBack();

  expect(screen.queryByRole('radio', {name: 'LAD'})).toBeNull();
  expect(getResultCard().getByText('CAD-RADS 3/P2')).toBeOnTheScreen();
});

test('Back leaves the card when nothing is open', async () => {
  await launchCard('lungrads', {});

  await pressBack();

  expect(screen.getByRole('heading', {name: 'Stratum RADS'})).toBeOnTheScreen();
});
