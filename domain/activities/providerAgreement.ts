import {isNotNil} from 'es-toolkit';

import {Factor, findLimitingFactor, listFactors} from 'domain/activities/factors';
import {describeFactorValue} from 'domain/activities/factorText';
import {scoreHour} from 'domain/activities/hourScore';
import {isForecastRule} from 'domain/activities/rule';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {createScoringInputs, HourInputs, ScoringSources} from 'domain/activities/scoringInputs';
import {ActivityWindow, computeMeanScore} from 'domain/activities/windows';
import {Forecast, isModelRunOutdated} from 'domain/forecast';
import {Provider} from 'domain/provider';
import {Units} from 'domain/units';

/** The hours of an enabled provider other than the one that the plan uses. */
export interface AlternativeForecast {
  provider: Provider;
  hours: HourInputs[];
}

interface ProviderResult {
  provider: Provider;
  agrees: boolean;
  limitingFactor: Factor | undefined;
}

export interface ProviderAgreement {
  /** Includes the provider of the window itself. */
  comparedCount: number;
  disagreements: ProviderResult[];
}

/** Leaves out a forecast that was already outdated when `sources.forecast` was fetched. */
export const listAlternativeForecasts = (sources: ScoringSources, forecasts: Forecast[], providers: Provider[]): AlternativeForecast[] =>
  forecasts.flatMap(forecast => {
    const provider = providers.find(({id}) => id === forecast.provider && id !== sources.forecast.provider);
    return provider && !isModelRunOutdated(forecast, sources.forecast.fetchedAt)
      ? {provider, hours: createScoringInputs({...sources, forecast}).hours}
      : [];
  });

/** Null if the provider lacks an hour of the window, or shares no weighted weather variable with it. */
const scoreWithProvider = (window: ActivityWindow, {provider, hours: allHours}: AlternativeForecast): ProviderResult | null => {
  const hours = allHours.filter(({time}) => time >= window.start && time < window.end);
  const sharedRules = window.factors
    .filter(({rule, status}) => status !== 'unavailable' && hours.every(hour => hour[rule.variable] !== null))
    .map(({rule}) => rule);
  const forecastRules = sharedRules.filter(isForecastRule);
  if (hours.length < window.hours.length || !forecastRules.some(({weight}) => weight > 0)) {
    return null;
  }
  const scoredHours = hours.map(inputs => ({inputs, score: scoreHour(inputs, sharedRules)}));
  return {
    provider,
    agrees: computeMeanScore(scoredHours) >= MIN_WINDOW_SCORE,
    limitingFactor: findLimitingFactor(listFactors(scoredHours, forecastRules)),
  };
};

/** Null if no other provider can be compared. */
export const computeProviderAgreement = (window: ActivityWindow, alternatives: AlternativeForecast[]): ProviderAgreement | null => {
  const results = alternatives.map(alternative => scoreWithProvider(window, alternative)).filter(isNotNil);
  return results.length === 0 ? null : {comparedCount: results.length + 1, disagreements: results.filter(({agrees}) => !agrees)};
};

export const describeProviderAgreement = ({comparedCount, disagreements}: ProviderAgreement, units: Units): string => {
  if (disagreements.length === 0) {
    return comparedCount === 2 ? 'Both forecasts agree' : `All ${comparedCount} forecasts agree`;
  }
  return disagreements
    .map(
      ({provider, limitingFactor}) =>
        `${provider.name} has ${limitingFactor ? describeFactorValue(limitingFactor, units) : 'a lower score'}`,
    )
    .join('; ');
};
