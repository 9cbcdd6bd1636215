import {z} from 'zod';

import {DAY_MS, MINUTE_MS} from 'domain/time/instant';
import {formatDifference, Units} from 'domain/units';

export const ACCURACY_DAY_COUNTS = [7, 30] as const;
/** Observations and day-ahead forecasts are kept for the longest period. */
export const RETENTION_MS = Math.max(...ACCURACY_DAY_COUNTS) * DAY_MS;
/** An observation stands for a forecast hour if it is at most this far from it. */
export const MAX_HOUR_OFFSET_MS = 15 * MINUTE_MS;

const MIN_HOUR_COUNT = 24;
const MIN_NOTABLE_BIAS_CELSIUS = 0.3;
/** The share of the mean error that the bias must explain. At one half, three quarters of the total error have the same sign. */
const MIN_NOTABLE_BIAS_FRACTION = 0.5;

export const providerAccuracySchema = z.object({
  provider: z.string(),
  hourCount: z.int(),
  /** The mean absolute error of the temperature. */
  meanError: z.number(),
  /** The mean of forecast minus observation. */
  bias: z.number(),
});
export type ProviderAccuracy = z.infer<typeof providerAccuracySchema>;

const describeTendency = ({meanError, bias}: ProviderAccuracy): string => {
  if (Math.abs(bias) < Math.max(MIN_NOTABLE_BIAS_CELSIUS, MIN_NOTABLE_BIAS_FRACTION * meanError)) {
    return '';
  }
  return bias > 0 ? ', usually too warm' : ', usually too cold';
};

const describeBias = (bias: number, units: Units): string => {
  const biasText = formatDifference(bias, 'temp', units, 1);
  if (parseFloat(biasText) === 0) {
    return 'Neither too warm nor too cold on average';
  }
  return `${biasText} too ${bias > 0 ? 'warm' : 'cold'} on average`;
};

/** `accuracy` is undefined for a provider without any compared hour. */
export const describeAccuracy = (accuracy: ProviderAccuracy | undefined, units: Units): {summary: string; detail: string} => {
  if (accuracy === undefined || accuracy.hourCount < MIN_HOUR_COUNT) {
    return {summary: 'too little data', detail: `${accuracy?.hourCount ?? 0} of ${MIN_HOUR_COUNT} hours compared so far`};
  }
  return {
    summary: `off by ${formatDifference(accuracy.meanError, 'temp', units, 1)}${describeTendency(accuracy)}`,
    detail: `${describeBias(accuracy.bias, units)} · ${accuracy.hourCount} hours compared`,
  };
};
