import {Dimensions} from 'react-native';
import {getControl} from '../../../../jest/app';
import {getResultCard, launchCard} from '../../../../jest/categoryCard';

beforeEach(async () => {
  Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale: 1.5}});
  await launchCard('lungrads');
});

test('the result card is compact', () => {
  expect(getControl('button', '3. Lung-RADS 3. Show result')).toBeOnTheScreen();
});

test('the compact result card shows the next step', () => {
  expect(getResultCard().getByText(/Low-dose CT/)).toBeOnTheScreen();
});
