import {screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {renderAppWithTowns} from 'tests/support/dashboardActions';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, user} from 'tests/support/renderApp';

export const fillField = (label, text) => user.paste(screen.getByLabelText(label), text);

export const openStationForm = async services => {
  await renderAppWithTowns([TOWNS.lisbon], services);
  await openMoreRow(/Stations/);
  await pressButton('Add station');
};

export const fillCloudStation = async () => {
  await pressByRole('radio', 'Ecowitt cloud');
  await fillField('Application key', 'SECRET-APPLICATION');
  await fillField('API key', 'SECRET-API');
  await fillField('MAC address', 'a1:b2:c3:d4:e5:f6');
};

/** Adds "My station", linked to Lisbon, and opens its screen. */
export const openNewCloudStation = async services => {
  await openStationForm(services);
  await fillCloudStation();
  await pressButton('Save');
  await pressButton(/My station/);
};
