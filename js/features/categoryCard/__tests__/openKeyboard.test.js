import {Keyboard} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {getControl, pressButton, pressControl, typeText} from '../../../../jest/app';
import {getResultCard, launchCard} from '../../../../jest/categoryCard';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(async () => {
  useKeyboardState.mockImplementation(selectState => selectState({isVisible: true, height: 300}));
  await launchCard('lungrads');
});

test('the result card omits the next step', () => {
  expect(getResultCard().queryByText(/Low-dose CT/)).toBeNull();
});

test('the result card still offers Copy', () => {
  expect(getControl('button', 'Copy impression')).toBeEnabled();
});

test('the result card disables Copy while a field is invalid', async () => {
  await typeText('Mean diameter', '999');

  expect(getControl('button', 'Copy impression')).toBeDisabled();
});

test('a tap on the result card closes the keyboard, which expands the card', async () => {
  dismissKeyboard.mockClear();

  await pressButton('3. Lung-RADS 3. Show result');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each(['Finding 1', 'Finding 2 is incomplete'])(
  'with a second, unfinished finding, the result card shows "%s"',
  async text => {
    await pressButton('Add finding');

    await pressControl('tab', /^Finding 1/);

    expect(getResultCard().getByText(text)).toBeOnTheScreen();
  },
);
