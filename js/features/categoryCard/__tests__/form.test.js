import {screen, userEvent} from '@testing-library/react-native';
import {advanceTime, getControl, pressButton, pressControl} from '../../../../jest/app';
import {enterInputs, getResultCard, launchCard} from '../../../../jest/categoryCard';

test('collapses a long choice once it is answered', async () => {
  await launchCard('lungrads', {findingType: 'solid'});

  expect(screen.queryByRole('radio', {name: 'Part-solid'})).toBeNull();
});

test('hides a rare option at first', async () => {
  await launchCard('lungrads', {});

  expect(screen.queryByRole('radio', {name: 'Known lung cancer'})).toBeNull();
});

test('shows a rare option after More', async () => {
  await launchCard('lungrads', {});

  await pressButton('More choices for Finding');

  expect(getControl('radio', 'Known lung cancer')).toBeOnTheScreen();
});

test('clears an optional choice when its selected tile is tapped', async () => {
  await launchCard('tirads', {});
  await pressButton('Report details');
  await pressControl('radio', 'Isthmus');

  await pressControl('radio', 'Isthmus');

  expect(getControl('radio', 'Isthmus')).not.toBeChecked();
});

test('shows what is set in a section that was collapsed by hand', async () => {
  await launchCard('tirads', {});
  await pressButton('Report details');
  await enterInputs('tirads', {side: 'left', lobePosition: 'upper'});

  await pressButton('Report details');

  expect(screen.getByText('Left lobe, Upper')).toBeOnTheScreen();
});

test('opens a collapsed section when one of its inputs becomes invalid', async () => {
  await launchCard('lungrads', {findingType: 'solid', noduleStatus: 'growing', sizeMm: 9});
  await pressButton('Report details');
  await enterInputs('lungrads', {priorSizeMm: 6});
  await pressButton('Report details');

  await enterInputs('lungrads', {sizeMm: 7});

  expect(screen.getByText(/^Growth means more than 1.5 mm/)).toBeOnTheScreen();
});

test('shows the definitions of an input from its info icon', async () => {
  await launchCard('tirads', {composition: 'solid'});

  await pressButton('About Margin');

  expect(screen.getByRole('heading', {name: 'Lobulated margin'})).toBeOnTheScreen();
});

test('ignores the second tap of a double tap when another step has moved under the finger', async () => {
  await launchCard('lungrads', {});

  await userEvent.press(getControl('radio', 'Solid'));
  await userEvent.press(getControl('radio', 'Baseline'));
  await advanceTime();

  expect(getResultCard().getByText('Next: Comparison')).toBeOnTheScreen();
});

test('names the edition of the algorithm in use', async () => {
  await launchCard('lirads', {examType: 'ceus'});

  expect(screen.getByText('CEUS v2017')).toBeOnTheScreen();
});
