import {describeSeries, readSeriesAt} from 'domain/charts/chartSeries';
import {HOUR_MS} from 'domain/time/instant';
import {METRIC_UNITS} from 'domain/units';

const createSeries = values => ({
  label: 'Wind',
  quantity: 'wind',
  appearance: 'solid',
  points: values.map((value, index) => ({time: index * HOUR_MS, value, direction: 225})),
});

it.each([
  [[12, 30, 8], 'Wind: lowest 8 km/h (2 h), highest 30 km/h (1 h).'],
  [[12, null, 12], 'Wind: 12 km/h, with gaps.'],
  [[null], 'Wind: no data.'],
])('describes %j as "%s"', (values, expected) => {
  expect(describeSeries(createSeries(values), METRIC_UNITS, time => `${time / HOUR_MS} h`)).toBe(expected);
});

it('reads the hour that contains the time, with its direction', () => {
  expect(readSeriesAt(createSeries([12, 30]), 0.9 * HOUR_MS, METRIC_UNITS)).toMatchObject({valueText: '12', unitText: ' km/h SW'});
});

it('reads no value after the last hour', () => {
  expect(readSeriesAt(createSeries([12, 30]), 2 * HOUR_MS, METRIC_UNITS)).toMatchObject({valueText: '–', unitText: ''});
});
