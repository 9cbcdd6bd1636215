import {createForecast} from 'dev/fakes/forecastFactory';
import {computeProviderAgreement, describeProviderAgreement, listAlternativeForecasts} from 'domain/activities/providerAgreement';
import {DAY_MS} from 'domain/time/instant';
import {METRIC_UNITS} from 'domain/units';
import {createTestPlan} from 'tests/support/activityPlans';

const NOW = Date.parse('2025-06-02T00:00Z');
const PROVIDERS = [
  {id: 'gfs', name: 'NOAA GFS'},
  {id: 'ifs', name: 'ECMWF'},
  {id: 'icon', name: 'DWD'},
];

const createProviderForecast = (values, provider = 'ifs', now = NOW) => createForecast({now, provider, scenario: () => values});

const describeDroneWindow = (otherForecasts, primaryValues = {}) => {
  const {inputs, windows} = createTestPlan('drone', {scenario: () => primaryValues});
  const agreement = computeProviderAgreement(windows[0], listAlternativeForecasts(inputs, [inputs.forecast, ...otherForecasts], PROVIDERS));
  return agreement && describeProviderAgreement(agreement, METRIC_UNITS);
};

it("agrees when the other provider's mean score is 70", () => {
  expect(describeDroneWindow([createProviderForecast({gust: 29})])).toBe('Both forecasts agree');
});

it('counts three providers', () => {
  expect(describeDroneWindow([createProviderForecast({}), createProviderForecast({}, 'icon')])).toBe('All 3 forecasts agree');
});

it('says what a provider that disagrees expects', () => {
  expect(describeDroneWindow([createProviderForecast({gust: 42})])).toBe('ECMWF has gusts of 42 km/h');
});

it('ignores a variable that the other provider lacks', () => {
  expect(describeDroneWindow([createProviderForecast({gust: null})])).toBe('Both forecasts agree');
});

it("ignores a variable that the window's own provider lacks", () => {
  expect(describeDroneWindow([createProviderForecast({visibility: 100})], {visibility: null})).toBe('Both forecasts agree');
});

it.each([
  ['there is no other provider', []],
  ['the other forecast ends before the window', [{...createProviderForecast({}), hourly: []}]],
  ['the other forecast is days old', [createProviderForecast({}, 'ifs', NOW - 2 * DAY_MS)]],
  ['no weighted variable is shared', [createProviderForecast({gust: null, rainProb: null, visibility: null, temp: null})]],
])('claims nothing when %s', (_, otherForecasts) => {
  expect(describeDroneWindow(otherForecasts)).toBeNull();
});
