import {screen} from '@testing-library/react-native';

import {createHazard} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {actOnMap, openMap, renderAppOnMap, toggleHazardKind} from 'tests/support/mapActions';
import {advanceClock, pressButton, restartApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const STORM_WARNING = createHazard();
const FLOOD_WARNING = createHazard({id: 'alert-2', eventType: 'flood', title: 'River flooding', instruction: 'Avoid the banks.'});

let services;

const renderMap = async feeds => {
  services = createTestServices();
  services.hazardSource.updateFeeds(feeds);
  await saveLocation(services);
  await renderAppOnMap(services);
};
const reopenMap = async () => {
  await restartApp(services);
  await openMap();
};
const listMarkerTitles = () => services.mapHost.getScene().hazards.map(hazard => hazard.title);
const pressMarker = ({title}) => actOnMap(() => services.mapHost.pressHazardMarker(title));

it('shows a flood warning under Floods, too', async () => {
  await renderMap({hazards: [FLOOD_WARNING]});
  await toggleHazardKind('Alerts');
  expect(listMarkerTitles()).toEqual([]);

  await toggleHazardKind('Floods');

  expect(listMarkerTitles()).toEqual(['River flooding']);
});

it('opens each of the hazards that share a marker', async () => {
  await renderMap({hazards: [STORM_WARNING, FLOOD_WARNING]});
  await actOnMap(() => services.mapHost.sendEvent({type: 'hazardsPressed', hazardIds: ['alert-1', 'alert-2']}));

  await pressButton(/^River flooding/);

  expect(screen.getByText('Avoid the banks.')).toBeOnTheScreen();
});

it("requests the issuer's text of a summary", async () => {
  await renderMap({hazards: [{...FLOOD_WARNING, description: null, instruction: null, isSummary: true}]});
  services.hazardSource.updateFeeds({hazards: [FLOOD_WARNING]});

  await pressMarker(FLOOD_WARNING);

  expect(screen.getByText('Avoid the banks.')).toBeOnTheScreen();
});

it('removes a cancelled warning at the next refresh', async () => {
  await renderMap({hazards: [STORM_WARNING, FLOOD_WARNING]});
  services.hazardSource.updateFeeds({hazards: [FLOOD_WARNING]});

  await advanceClock(services, 5 * MINUTE_MS);

  expect(listMarkerTitles()).toEqual(['River flooding']);
});

it('shows cached hazards offline, and says that they could not be checked', async () => {
  await renderMap({hazards: [FLOOD_WARNING]});
  await actOnMap(() => services.connectivity.setOnline(false));

  await reopenMap();

  expect(listMarkerTitles()).toEqual(['River flooding']);
  expect(screen.getByText("Couldn't check: storms, alerts")).toBeOnTheScreen();
});

it('removes a warning when it ends, also offline', async () => {
  await renderMap({hazards: [FLOOD_WARNING]});
  await actOnMap(() => services.connectivity.setOnline(false));

  await advanceClock(services, 8 * HOUR_MS);

  expect(listMarkerTitles()).toEqual([]);
});

it('does not trust an old report while the server has not answered', async () => {
  await renderMap({hazards: []});
  jest.spyOn(services.hazardSource, 'list').mockReturnValue(new Promise(() => undefined));

  await advanceClock(services, HOUR_MS);

  expect(screen.getByText("Couldn't check: storms, alerts")).toBeOnTheScreen();
});

it.each([
  ['none', 'Not available here: storms, alerts'],
  ['stale', "Couldn't check: storms, alerts"],
  ['incomplete', "Couldn't check: storms, alerts"],
])('explains an empty map when the coverage is %s', async (coverage, expected) => {
  await renderMap({coverage});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
