import {act, fireEvent, render, screen, userEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createFakeBilling} from '../dev/fakeBilling';
import {buildStorageEntries} from '../dev/sampleData';
import {App} from '../js/App';
import {asyncStorage} from './storage';

// Longer than a screen transition and the double-tap interval.
const SETTLE_MS = 700;

// The preset's window has a fontScale of 2.
Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on whatever is stored. */
export async function renderApp(billing = createFakeBilling({state: 'trial'})) {
  render(<App billing={billing} />);
  await advanceTime();
}

/** Renders the app past the disclaimer. All options but `billing` go to `buildStorageEntries`. */
export async function launchApp({billing, ...storedData} = {}) {
  await asyncStorage.setMany(buildStorageEntries(storedData));
  await renderApp(billing);
}

export async function relaunchApp(billing) {
  screen.unmount();
  await renderApp(billing);
}

/** Returns the topmost control with that role and name. */
export function getControl(role, name, scope = screen) {
  return scope.getAllByRole(role, {name}).at(-1);
}

export async function pressControl(role, name, scope) {
  await userEvent.press(getControl(role, name, scope));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of a field key by key. The field then loses the focus. */
export async function typeText(label, text) {
  const field = screen.getByLabelText(label);
  fireEvent.changeText(field, '');
  await userEvent.type(field, text);
  await advanceTime();
}

export async function pasteText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}
