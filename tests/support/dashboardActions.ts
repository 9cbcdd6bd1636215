import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';

import {saveLocation} from 'dev/fakes/fakeServices';
import {renderApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

// The draggable list passes dependency arrays, which Reanimated ignores with a warning on every render.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

/** Starts the app with `towns` saved and the last of them selected. */
export const renderAppWithTowns = async (towns, services = createTestServices()) => {
  for (const town of towns) {
    await saveLocation(services, town);
  }
  await renderApp(services);
  return services;
};

/** `actionName` is "moveUp" or "moveDown", as a screen reader sends it. */
export const moveItem = async (itemName, actionName) => {
  await fireEvent(screen.getByRole('button', {name: `Reorder ${itemName}`}), 'accessibilityAction', {nativeEvent: {actionName}});
  await waitUntilSettled();
};

export const listReorderableItems = () =>
  screen.getAllByLabelText(/^Reorder /).map(handle => handle.props.accessibilityLabel.replace('Reorder ', ''));

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

export const resumeApp = async () => {
  await act(() => appStateListeners.forEach(listener => listener('active')));
  await waitUntilSettled();
};
