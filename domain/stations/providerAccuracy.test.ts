import {describeAccuracy} from 'domain/stations/providerAccuracy';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const ACCURACY = {provider: 'ifs', hourCount: 120, meanError: 1.1, bias: 0.8};

it.each([
  [0.8, 'off by 1.1°, usually too warm', '0.8° too warm on average · 120 hours compared'],
  [-0.8, 'off by 1.1°, usually too cold', '0.8° too cold on average · 120 hours compared'],
  [0.4, 'off by 1.1°', '0.4° too warm on average · 120 hours compared'],
  [-0.01, 'off by 1.1°', 'Neither too warm nor too cold on average · 120 hours compared'],
])('describes a bias of %d', (bias, summary, detail) => {
  expect(describeAccuracy({...ACCURACY, bias}, METRIC_UNITS)).toEqual({summary, detail});
});

it('converts the error to Fahrenheit without the offset', () => {
  expect(describeAccuracy(ACCURACY, UNITS_BY_MEASUREMENT_SYSTEM.us).summary).toBe('off by 2.0°, usually too warm');
});

it('gives no figure for fewer than 24 hours', () => {
  expect(describeAccuracy({...ACCURACY, hourCount: 23}, METRIC_UNITS)).toEqual({
    summary: 'too little data',
    detail: '23 of 24 hours compared so far',
  });
});
