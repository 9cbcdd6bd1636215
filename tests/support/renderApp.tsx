import {act, render, screen, userEvent} from '@testing-library/react-native';

import {App} from 'App';

const SETTLE_STEP_COUNT = 3;
const SETTLE_STEP_MS = 200;

export const user = userEvent.setup();

/** Lets pending queries, debounces and transitions finish. Timers are fake, so this takes no real time. */
export const waitUntilSettled = async () => {
  // React runs effects only when act() ends, and they can start further work.
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
};

export const renderApp = async services => {
  await render(<App services={services} />);
  await waitUntilSettled();
};

/** Discards everything in memory and starts the app again on `services`. */
export const restartApp = async services => {
  await screen.unmount();
  await renderApp(services);
};

export const pressByRole = async (role, name) => {
  await user.press(await screen.findByRole(role, {name}));
  await waitUntilSettled();
};

export const pressButton = name => pressByRole('button', name);

// A tab's role differs between iOS and Android.
export const openTab = async name => {
  await user.press(screen.getByLabelText(name));
  await waitUntilSettled();
};

export const advanceClock = async (services, durationMs) => {
  await act(() => services.clock.advanceTime(durationMs));
  await waitUntilSettled();
};
