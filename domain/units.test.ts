import {formatQuantity, METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

describe('formatQuantity', () => {
  it('shows -0.4 °C as 0°', () => {
    expect(formatQuantity(-0.4, 'temp', METRIC_UNITS)).toBe('0°');
  });

  it('shows a missing value as a dash', () => {
    expect(formatQuantity(null, 'rain', METRIC_UNITS)).toBe('–');
  });

  it.each([
    [20, 'temp', '68°'],
    [40, 'wind', '25 mph'],
    [12.7, 'rain', '0.50 in'],
    [1013.25, 'pressure', '29.92 inHg'],
    [4828, 'distance', '3.0 mi'],
  ] as const)('converts %d of %s to %s in US units', (storedValue, quantity, expected) => {
    expect(formatQuantity(storedValue, quantity, UNITS_BY_MEASUREMENT_SYSTEM.us)).toBe(expected);
  });
});
