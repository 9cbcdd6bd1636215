import {screen, within} from '@testing-library/react-native';

import {listStations} from 'database/stationRepository';
import {pressButton} from 'tests/support/renderApp';
import {fillField, openNewCloudStation, openStationForm} from 'tests/support/stationActions';
import {createTestServices} from 'tests/support/testServices';

it('check 8: blocks Save with a message for the IP address 300.1.1.1', async () => {
  const services = createTestServices();
  await openStationForm(services);

  await fillField('IP address', '300.1.1.1');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid IP address: four numbers from 0 to 255, like 192.168.1.50.');
  expect(await listStations(services.database)).toEqual([]);
});

it("check 9: charts a cloud station's 18 °C beside the forecast line", async () => {
  await openNewCloudStation(createTestServices());

  const chart = screen.getByLabelText(/^Station temperature chart/);
  expect(chart).toHaveAccessibilityValue({text: 'Now: Observed 18°, Forecast 15°'});
  expect(within(chart).getByTestId('chart-point-Observed')).toBeOnTheScreen();
  expect(within(chart).getByTestId('chart-series-Forecast')).toBeOnTheScreen();
});
