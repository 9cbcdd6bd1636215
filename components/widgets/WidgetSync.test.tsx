import {act, render} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {WidgetSync} from 'components/widgets/WidgetSync';
import {updateSettings} from 'database/settingsRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {ServicesContext} from 'hooks/useServices';
import {createBackup} from 'store/backup/createBackup';
import {importBackup} from 'store/backup/importBackup';
import {createStore} from 'store/createStore';
import {locationsApi} from 'store/locationsApi';
import {settingsApi} from 'store/settingsApi';
import {waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

/** Returns a function that dispatches an action and waits for its effects. */
const renderWidgetSync = async services => {
  const store = createStore(services);
  await store.dispatch(settingsApi.endpoints.getSettings.initiate());
  await render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <WidgetSync />
      </Provider>
    </ServicesContext>,
  );
  await waitUntilSettled();
  return async action => {
    await act(() => store.dispatch(action));
    await waitUntilSettled();
  };
};

it('writes the location and the units of an imported backup', async () => {
  const sourceServices = createTestServices();
  await saveLocation(sourceServices, TOWNS.lisbon);
  const porto = await saveLocation(sourceServices, TOWNS.porto);
  await updateSettings(sourceServices.database, {widgetLocationId: porto.id, units: UNITS_BY_MEASUREMENT_SYSTEM.us});
  const services = createTestServices();
  const dispatchAction = await renderWidgetSync(services);

  await dispatchAction(importBackup(await createBackup(sourceServices, {includesStationKeys: false})));

  expect(services.widgetWriter.getCurrentContent()).toMatchObject({locationName: 'Porto', temperature: '59°'});
});

it("replaces a deleted location's weather although the next one has no forecast", async () => {
  const services = createTestServices();
  const lisbon = await saveLocation(services, TOWNS.lisbon);
  await saveLocation(services, TOWNS.porto);
  const dispatchAction = await renderWidgetSync(services);
  await act(() => services.connectivity.setOnline(false));

  await dispatchAction(locationsApi.endpoints.deleteLocation.initiate(lisbon.id));

  expect(services.widgetWriter.getCurrentContent()).toMatchObject({locationName: 'Porto', headline: 'No forecast'});
});
