import {screen} from '@testing-library/react-native';
import {getControl, launchApp, pressButton} from '../../jest/app';
import {getResultCard, launchCard} from '../../jest/categoryCard';

jest.mock('../../json/systems/pirads/rules.json', () => ({rules: 'not an array'}));
jest.mock('../../json/packs/liradsMajorFeatures.json', () => ({title: 'Major features', questions: []}));
jest.mock('../../json/systems/tirads/rules.json', () => {
  const source = jest.requireActual('../../json/systems/tirads/rules.json');
  return {...source, rules: source.rules.filter(rule => rule.categoryCode !== 'TR1')};
});

test('a system that fails validation is unavailable on Home', async () => {
  await launchApp();

  expect(getControl('button', /^PI-RADS, Content unavailable/)).toBeDisabled();
});

test('evaluates a valid system when another fails validation', async () => {
  await launchCard('lungrads');

  expect(getResultCard().getByText('Lung-RADS 3')).toBeOnTheScreen();
});

test('complete answers that match no rule ask the user to check them', async () => {
  await launchCard('tirads', {composition: 'cystic'});

  expect(getResultCard().getByText('No category — check inputs.')).toBeOnTheScreen();
});

test('a pack that fails validation is unavailable', async () => {
  await launchApp();

  await pressButton('Self-Assessment');

  expect(getControl('button', 'Major features')).toBeDisabled();
});

test('opens a valid pack when another fails validation', async () => {
  await launchApp();
  await pressButton('Self-Assessment');

  await pressButton('Size thresholds');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});
