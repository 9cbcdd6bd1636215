import {screen} from '@testing-library/react-native';

import {saveLocation} from 'dev/fakes/fakeServices';
import * as moonEvents from 'domain/astronomy/moonEvents';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const openFailingScreen = async () => {
  const services = createTestServices();
  await saveLocation(services);
  await renderApp(services);
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(moonEvents, 'computeMoonEvents').mockImplementation(() => {
      throw new Error('injected failure');
    }),
  ];
  await openMoreRow(/Astronomy/);
  spies.forEach(spy => spy.mockRestore());
  return services;
};

it('renders a screen that threw again after Retry', async () => {
  await openFailingScreen();
  expect(screen.getByText("Couldn't show this screen")).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByText('Moonrise')).toBeVisible();
});

it('lets the user leave a screen that threw', async () => {
  await openFailingScreen();

  await pressButton('Go back');

  expect(screen.getByRole('heading', {name: 'More'})).toBeVisible();
});

it('tracks the failure', async () => {
  const {analytics} = await openFailingScreen();

  expect(analytics.trackedEvents.at(-1)).toEqual({name: 'screen_render_failed'});
});
