import {render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {BackButtonHandler} from 'components/navigation/BackButtonHandler';

const listeners = new Set();

/** Calls the listeners as Android does, newest first. Returns whether one handled the press. */
const pressBackButton = () => [...listeners].reverse().some(listener => listener());

beforeEach(() => {
  listeners.clear();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

it('keeps the press from the navigator', async () => {
  await render(<BackButtonHandler onPress={jest.fn()} />);

  expect(pressBackButton()).toBe(true);
});

it('calls the latest onPress', async () => {
  const onPress = jest.fn();
  await render(<BackButtonHandler onPress={jest.fn()} />);
  await screen.rerender(<BackButtonHandler onPress={onPress} />);

  pressBackButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves the press to a dialog that opened later, also after onPress changes', async () => {
  const closeDialog = jest.fn(() => true);
  await render(<BackButtonHandler onPress={jest.fn()} />);
  BackHandler.addEventListener('hardwareBackPress', closeDialog);
  await screen.rerender(<BackButtonHandler onPress={jest.fn()} />);

  pressBackButton();

  expect(closeDialog).toHaveBeenCalledTimes(1);
});

it('leaves the press to the navigator after it unmounts', async () => {
  await render(<BackButtonHandler onPress={jest.fn()} />);

  await screen.unmount();

  expect(pressBackButton()).toBe(false);
});
