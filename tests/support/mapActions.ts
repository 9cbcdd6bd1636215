import {act} from '@testing-library/react-native';

import {openTab, pressButton, pressByRole, renderApp, waitUntilSettled} from 'tests/support/renderApp';

export const openMap = () => openTab('Map');

export const renderAppOnMap = async services => {
  // The dashboard's cards would take most of each test's time.
  await services.database.runStatement('DELETE FROM card');
  await renderApp(services);
  await openMap();
};

export const selectLayer = async title => {
  await pressButton('Layers');
  await pressByRole('radio', title);
};

export const toggleHazardKind = async title => {
  await pressButton('Layers');
  await pressByRole('switch', title);
  await pressButton('Close');
};

/** Runs `action`, which calls the fake map host, and waits for the app's reaction. */
export const actOnMap = async action => {
  await act(action);
  await waitUntilSettled();
};
