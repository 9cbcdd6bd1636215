import {act, screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {DAY_MS} from 'domain/time/instant';
import {openMoreRow} from 'tests/support/moreTab';
import {advanceClock, pressButton, renderApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const ENDED_TITLE = 'This alert has ended or been replaced';
const HAZARD_TARGET = {type: 'hazard', hazardId: 'alert-1'};

let services;
let lisbon;

// Porto is selected, and the notifications concern Lisbon.
beforeEach(async () => {
  services = createTestServices();
  lisbon = await saveLocation(services, TOWNS.lisbon);
  await saveLocation(services, TOWNS.porto);
  await services.database.runStatement('DELETE FROM card');
});

const tapNotification = async target => {
  await services.notifier.showNotification({
    id: 'test',
    channel: 'alerts',
    title: '',
    body: '',
    target: {locationId: lisbon.id, ...target},
  });
  await act(() => services.notifier.tapNotification('test'));
  await waitUntilSettled();
};

it("opens the location's dashboard from another screen", async () => {
  await renderApp(services);
  await openMoreRow(/Settings/);

  await tapNotification({type: 'location'});

  expect(screen.getByRole('button', {name: /^Lisbon/})).toBeVisible();
  expect(screen.queryByText('Share anonymous usage', {includeHiddenElements: true})).toBeNull();
});

it('opens the factors of an activity window', async () => {
  await renderApp(services);

  await tapNotification({type: 'activity', activityId: 'cycle', windowStart: Date.parse('2026-06-02T04:00:00Z')});

  expect(screen.getByRole('heading', {name: 'Tomorrow 05:00–22:00'})).toBeOnTheScreen();
});

it('opens the lightning layer of the map', async () => {
  await renderApp(services);

  await tapNotification({type: 'lightning'});

  expect(screen.getByText(/by the age of the strike/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Lisbon/})).toBeOnTheScreen();
});

it("closes the map's sheet, which would cover the target", async () => {
  await renderApp(services);
  await tapNotification({type: 'lightning'});
  await pressButton('Layers');

  await tapNotification({type: 'location'});

  expect(screen.queryByRole('radio', {name: 'Radar'})).toBeNull();
});

it('says that a location has been deleted', async () => {
  await renderApp(services);

  await tapNotification({type: 'location', locationId: services.createUuid()});

  expect(screen.getByText('That place is no longer in your locations.')).toBeOnTheScreen();
});

describe('an official alert', () => {
  it('opens on a cold start', async () => {
    services.hazardSource.updateFeeds({hazards: [createHazard()]});
    await tapNotification(HAZARD_TARGET);

    await renderApp(services);

    expect(screen.getByText('Stay away from open ground.')).toBeOnTheScreen();
  });

  it('says that it has ended', async () => {
    await renderApp(services);

    await tapNotification(HAZARD_TARGET);

    expect(screen.getByRole('heading', {name: ENDED_TITLE})).toBeOnTheScreen();
    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  it('leads to the update that has replaced it since the last check', async () => {
    await renderApp(services);
    await tapNotification({type: 'location'});
    services.hazardSource.updateFeeds({hazards: [createHazard({id: 'alert-2', severity: 'moderate', instruction: 'Stay indoors.'})]});

    await tapNotification(HAZARD_TARGET);
    await pressButton(/Thunderstorms and heavy rain/);

    expect(screen.getByText('Stay indoors.')).toBeOnTheScreen();
  });

  it('is not reported as ended when the server is unreachable', async () => {
    services.connectivity.setOnline(false);
    await renderApp(services);

    await tapNotification(HAZARD_TARGET);

    expect(screen.getByRole('heading', {name: 'Details unavailable'})).toBeOnTheScreen();
  });

  it('is reported as ended when its end passes while it is open', async () => {
    services.hazardSource.updateFeeds({hazards: [createHazard()]});
    await renderApp(services);
    await tapNotification(HAZARD_TARGET);

    await advanceClock(services, DAY_MS);

    expect(screen.getByRole('heading', {name: ENDED_TITLE})).toBeOnTheScreen();
  });
});
