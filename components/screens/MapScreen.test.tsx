import {act, fireEvent, screen} from '@testing-library/react-native';

import {listLocations} from 'database/locationRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {MINUTE_MS} from 'domain/time/instant';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {logger} from 'logging/logger';
import {PLACEHOLDER_TILE_URL} from 'map-page/placeholderTile';
import {actOnMap, openMap, renderAppOnMap, selectLayer} from 'tests/support/mapActions';
import {advanceClock, pressButton, pressByRole, renderApp, restartApp, user} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const LISBON = {lat: 38.72, lon: -9.14};
const PORTO = {lat: 41.15, lon: -8.61};
const TRAILHEAD = {lat: 38.7875, lon: -9.3906};

let services;

beforeEach(async () => {
  services = createTestServices();
  await saveLocation(services);
});

const renderMap = () => renderAppOnMap(services);
const getScene = () => services.mapHost.getScene();
const sendEvent = event => actOnMap(() => services.mapHost.sendEvent(event));
const moveCamera = camera => actOnMap(() => services.mapHost.moveCamera(camera));
const getTimeline = () => screen.getByRole('adjustable', {name: 'Timeline'});
const adjustTimeline = actionName => fireEvent(getTimeline(), 'accessibilityAction', {nativeEvent: {actionName}});

describe('the camera', () => {
  it('starts on the first saved location when location is denied', async () => {
    await saveLocation(services, TOWNS.porto);

    await renderMap();

    expect(getScene().camera).toEqual({center: LISBON, zoom: 8});
  });

  it('starts on the current location', async () => {
    services.positionSource.setPosition(TOWNS.porto);
    await saveLocation(services, {...TOWNS.porto, isCurrent: true});

    await renderMap();

    expect(getScene().camera.center).toEqual(PORTO);
  });

  it('goes to another saved location', async () => {
    await saveLocation(services, TOWNS.porto);
    await renderMap();

    await pressButton('Lisbon, go to another place');
    await pressByRole('radio', 'Porto');

    expect(getScene().camera.center).toEqual(PORTO);
  });

  it('returns to the location after each pan', async () => {
    await renderMap();
    await pressButton('Centre on Lisbon');
    await moveCamera({center: PORTO, zoom: 6});

    await pressButton('Centre on Lisbon');

    expect(getScene().camera).toEqual({center: LISBON, zoom: 6});
  });

  it('keeps its zoom after a restart', async () => {
    await renderMap();
    await moveCamera({center: PORTO, zoom: 6});

    await restartApp(services);
    await openMap();

    expect(getScene().camera).toEqual({center: LISBON, zoom: 6});
  });
});

describe('the page', () => {
  it('gets its camera and scene back after the system ends its process', async () => {
    await renderMap();
    await moveCamera({center: PORTO, zoom: 6});
    const expectedScene = getScene();

    await actOnMap(() => services.mapHost.terminatePage());

    expect(getScene()).not.toBe(expectedScene);
    expect(getScene()).toEqual(expectedScene);
  });

  it('cannot send an invalid position', async () => {
    await renderMap();

    await sendEvent({type: 'mapLongPressed', position: {lat: 123, lon: 0}});

    expect(screen.queryByText('Save this place')).toBeNull();
    expect(logger.warn).toHaveBeenCalledWith('Ignoring an invalid message from the map page');
  });
});

describe('the timeline', () => {
  it('says where observation ends and the nowcast begins', async () => {
    await renderMap();
    expect(getTimeline()).toHaveAccessibilityValue({text: '06:20, Radar'});

    await adjustTimeline('increment');

    expect(getTimeline()).toHaveAccessibilityValue({text: '06:30, Nowcast'});
  });

  it('plays to +2 h and then starts again at −2 h', async () => {
    await renderMap();
    await user.press(screen.getByRole('button', {name: 'Play'}));

    for (let stepCount = 0; stepCount < 13; stepCount++) {
      await act(() => jest.advanceTimersByTimeAsync(2000));
    }

    expect(getTimeline()).toHaveAccessibilityValue({text: '04:20, Radar'});
    expect(getScene().visibleTileUrlTemplate).toBe(getScene().tileUrlTemplates[0]);
  });

  it('refreshes after 5 minutes', async () => {
    await renderMap();
    const layer = jest.spyOn(services.tileSource, 'layer');
    await advanceClock(services, 4 * MINUTE_MS);
    expect(layer).not.toHaveBeenCalled();

    await advanceClock(services, MINUTE_MS);

    expect(layer).toHaveBeenCalled();
  });

  it('does not refresh while another tab is open', async () => {
    await renderMap();
    await pressButton('Dashboard');
    const layer = jest.spyOn(services.tileSource, 'layer');

    await advanceClock(services, 30 * MINUTE_MS);

    expect(layer).not.toHaveBeenCalled();
  });

  it('moves the time of the lightning', async () => {
    const strikes = [{...LISBON, time: FAKE_START_TIME - 15 * MINUTE_MS, strikeCount: 1}];
    services.hazardSource.updateFeeds({strikes});
    await renderMap();
    await selectLayer('Lightning');

    await adjustTimeline('decrement');

    expect(getScene()).toMatchObject({strikes, strikeTime: FAKE_START_TIME - 10 * MINUTE_MS, visibleTileUrlTemplate: null});
  });
});

describe('a layer', () => {
  it("has a legend in the user's units", async () => {
    services.regionSettings.units = UNITS_BY_MEASUREMENT_SYSTEM.us;
    await renderMap();

    await selectLayer('Temperature');

    expect(screen.getByText('Temperature °F')).toBeOnTheScreen();
    expect(screen.getByText('68')).toBeOnTheScreen();
  });

  it('shows its value where it is tapped', async () => {
    await renderMap();
    await selectLayer('Wind');

    await sendEvent({type: 'mapPressed', position: TRAILHEAD});

    expect(getScene().callout).toEqual({position: TRAILHEAD, text: '40 km/h from NW'});
  });

  it('says when it has no data for the area', async () => {
    services.tileSource.unavailableLayerNames.add('waves');
    await renderMap();

    await selectLayer('Waves');

    expect(screen.getByText('Not available here')).toBeOnTheScreen();
    expect(getScene().visibleTileUrlTemplate).toBeNull();
  });

  it('is a placeholder until the phone is online again', async () => {
    services.connectivity.setOnline(false);
    await renderMap();
    expect(getScene().visibleTileUrlTemplate).toBe(PLACEHOLDER_TILE_URL);

    await actOnMap(() => services.connectivity.setOnline(true));

    expect(getScene().tileUrlTemplates).toContain(getScene().visibleTileUrlTemplate);
  });

  it('stays on screen with its age after a failed refresh', async () => {
    await renderMap();
    jest.spyOn(services.tileSource, 'layer').mockRejectedValue(new Error('Connection reset'));

    await advanceClock(services, 5 * MINUTE_MS);

    expect(screen.getByRole('alert', {name: "Updated 06:20 · Couldn't refresh"})).toBeOnTheScreen();
    expect(getScene().tileUrlTemplates).toHaveLength(25);
  });
});

describe('a long press', () => {
  const saveTrailhead = async () => {
    await sendEvent({type: 'mapLongPressed', position: TRAILHEAD});
    await user.clear(screen.getByLabelText('Name'));
    await user.type(screen.getByLabelText('Name'), 'Trailhead');
    await pressButton('Save');
  };

  it('saves the point as a location', async () => {
    await renderMap();

    await saveTrailhead();

    expect((await listLocations(services.database))[1]).toMatchObject({...TRAILHEAD, name: 'Trailhead', timezone: 'Europe/Lisbon'});
    expect(getScene().locations[1]).toEqual({...TRAILHEAD, name: 'Trailhead', isFocused: true});
  });

  it('keeps the typed name when saving fails', async () => {
    services.connectivity.setOnline(false);
    await renderMap();

    await saveTrailhead();

    expect(screen.getByRole('alert', {name: /^Couldn't save/})).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trailhead');
  });
});

describe('the map card', () => {
  beforeEach(async () => {
    await saveLocation(services, TOWNS.porto);
    await services.database.executeScript(`DELETE FROM card WHERE "order" > 0; UPDATE card SET type = 'map'`);
    await renderApp(services);
  });

  it('shows the current radar around its location', () => {
    expect(screen.getByText('Radar 06:20')).toBeOnTheScreen();
    expect(getScene().camera.center).toEqual(PORTO);
  });

  it('opens the map on its location', async () => {
    await pressButton('Open the map');

    expect(screen.getByRole('button', {name: 'Centre on Porto'})).toBeOnTheScreen();
  });
});
