import {screen} from '@testing-library/react-native';

import {createHazard, createPointShape} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {actOnMap, openMap, toggleHazardKind} from 'tests/support/mapActions';
import {renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

it("check 7: tapping an earthquake's marker shows its title, time and severity", async () => {
  const services = createTestServices();
  const earthquake = createHazard({
    kind: 'earthquake',
    eventType: 'earthquake',
    title: 'M 5.4 - 58 km W of Sines',
    severity: 'moderate',
    start: Date.parse('2026-06-01T04:11:00Z'),
    end: null,
    source: 'USGS',
    ...createPointShape({lat: 38.1, lon: -9.5}),
  });
  services.hazardSource.updateFeeds({hazards: [earthquake]});
  await saveLocation(services);
  await renderApp(services);
  await openMap();
  expect(services.mapHost.getScene().hazards).toEqual([]);

  await toggleHazardKind('Earthquakes');
  await actOnMap(() => services.mapHost.pressHazardMarker('M 5.4 - 58 km W of Sines'));

  expect(screen.getByRole('heading', {name: 'M 5.4 - 58 km W of Sines'})).toBeOnTheScreen();
  expect(screen.getByText('Today 05:11')).toBeOnTheScreen();
  expect(screen.getByText('Moderate')).toBeOnTheScreen();
  expect(screen.getByText('USGS')).toBeOnTheScreen();
});
