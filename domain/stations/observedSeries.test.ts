import {createForecast} from 'dev/fakes/forecastFactory';
import {findPointAt} from 'domain/charts/chartSeries';
import {createComparedForecastSeries, createObservedSeries, describeForecastDeviation} from 'domain/stations/observedSeries';
import {METRIC_UNITS} from 'domain/units';
import {createTestReading} from 'tests/support/stations';

const NOW = Date.parse('2026-06-01T12:30:00Z');
const {observation} = createTestReading(NOW);

it('has no series for a variable that the station does not measure', () => {
  expect(createObservedSeries('uv', [{...observation, uv: null}])).toBeUndefined();
});

it('compares a reading with the forecast between two hours', () => {
  const forecast = createForecast({now: NOW, scenario: ({time}) => ({temp: time < NOW ? 15 : 17})});

  expect(describeForecastDeviation('temperature', observation, forecast, METRIC_UNITS)).toBe('2.0° warmer than forecast');
});

it('gives the chart the forecast for the time of the reading', () => {
  const forecast = createForecast({now: NOW, scenario: ({time}) => ({temp: time < NOW ? 15 : 17})});

  expect(findPointAt(createComparedForecastSeries('temperature', forecast, observation).points, NOW).value).toBe(16);
});

it.each([
  [{windSpeed: 3}, '5 km/h calmer than forecast'],
  [{windSpeed: 8.2}, 'Just as forecast'],
  [{windSpeed: null}, null],
])('describes %j against a forecast of 8 km/h', (values, expected) => {
  expect(describeForecastDeviation('wind', {...observation, ...values}, createForecast({now: NOW}), METRIC_UNITS)).toBe(expected);
});
