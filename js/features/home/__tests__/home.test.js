import {screen} from '@testing-library/react-native';
import {getControl, launchApp, pressButton, typeText} from '../../../../jest/app';

async function searchHome(query) {
  await launchApp();
  await typeText('System, category or term', query);
}

test('shows eight system cards', async () => {
  await launchApp();

  expect(screen.getAllByRole('button', {name: /-RADS, /})).toHaveLength(8);
});

test('a card gives the name, scope and content version', async () => {
  await launchApp();

  expect(getControl('button', 'Lung-RADS, Lung screening, v2022')).toBeEnabled();
});

test('a search result names the synonym that matched', async () => {
  await searchHome('hcc');

  expect(screen.getByText(/^Liver · matches “hcc”/i)).toBeOnTheScreen();
});

test.each([
  ['tirads', 'TI-RADS', 'Next: Composition'],
  ['tr5', 'TR5', /FNA at 10 mm or more/],
  ['spongiform', 'Spongiform', /^Small cystic spaces make up/],
])('the result for %j opens what matched', async (query, title, expectedText) => {
  await searchHome(query);

  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the no-match state', async () => {
  await searchHome('pancreas');

  expect(screen.getByText('No matches for “pancreas”')).toBeOnTheScreen();
});
