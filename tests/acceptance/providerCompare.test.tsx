import {screen, within} from '@testing-library/react-native';

import {saveLocation} from 'dev/fakes/fakeServices';
import {ServiceError} from 'services/ServiceError';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const openProviderCompare = async services => {
  await saveLocation(services);
  await renderApp(services);
  await openMoreRow(/Compare forecasts/);
};

const rejectProvider = ({forecastSource}, providerId) => {
  const {getForecast} = forecastSource;
  return jest
    .spyOn(forecastSource, 'getForecast')
    .mockImplementation(request =>
      request.provider === providerId ? Promise.reject(new ServiceError('serverError', 'injected failure')) : getForecast(request),
    );
};

it('check 12: shows two providers as lines with distinct labels and dash styles', async () => {
  const services = createTestServices();
  services.forecastSource.setScenario(({provider}) => ({temp: provider === 'gfs' ? 15 : 19}));

  await openProviderCompare(services);

  const chart = within(screen.getByLabelText('Temperature comparison chart. NOAA GFS: 15°. ECMWF: 19°.'));
  expect(chart.getByText('NOAA GFS')).toBeVisible();
  expect(chart.getByText('ECMWF')).toBeVisible();
  expect(chart.getAllByTestId(/^chart-series/).map(line => line.props.strokeDasharray ?? 'solid')).toEqual(['solid', [5, 5]]);
});

it('marks a large gap in the table', async () => {
  const services = createTestServices();
  services.forecastSource.setScenario(({provider}) => ({wind: provider === 'gfs' ? 10 : 25}));
  await openProviderCompare(services);

  await pressByRole('radio', 'Wind');

  expect(screen.getByLabelText('Tue, Wind: NOAA GFS 10 km/h, ECMWF 25 km/h, large gap')).toHaveTextContent('10≠25');
});

it("shows each provider's attribution", async () => {
  await openProviderCompare(createTestServices());

  expect(screen.getAllByText(/Canned values in place of (NOAA GFS|ECMWF IFS)/)).toHaveLength(2);
});

it('names a provider that failed, and adds it after a retry', async () => {
  const services = createTestServices();
  const getForecast = rejectProvider(services, 'ifs');
  await openProviderCompare(services);
  expect(screen.getByText('ECMWF is unavailable')).toBeVisible();
  expect(screen.getByText('Nothing to compare')).toBeVisible();

  getForecast.mockRestore();
  await pressButton('Retry');

  expect(screen.getByText('They agree all week')).toBeVisible();
});
