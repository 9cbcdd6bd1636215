import {maxBy, range, round} from 'es-toolkit';

import {SeriesAppearance} from 'domain/charts/chartSeries';
import {DayField} from 'domain/details/detailDefinitions';
import {Forecast, ForecastHour} from 'domain/forecast';
import {Provider} from 'domain/provider';
import {addDays, LocalDate} from 'domain/time/localDate';
import {formatLongWeekday} from 'domain/time/timeFormatter';
import {formatNumber, formatQuantity, getDisplayUnit, Quantity, Units} from 'domain/units';

export const COMPARISON_DAY_COUNT = 7;

const PROVIDER_APPEARANCES: SeriesAppearance[] = ['solid', 'dashed', 'dashDot', 'longDash'];

export interface ComparedVariable {
  title: string;
  columnTitle: string;
  quantity: Quantity;
  hourField: keyof ForecastHour;
  dayField: DayField;
  /** In the stored unit. */
  minLargeGap: number;
}

export const COMPARED_VARIABLES: [ComparedVariable, ...ComparedVariable[]] = [
  {title: 'Temperature', columnTitle: 'High', quantity: 'temp', hourField: 'temp', dayField: 'tempMax', minLargeGap: 3},
  {title: 'Rain chance', columnTitle: 'Rain', quantity: 'percent', hourField: 'rainProb', dayField: 'rainProb', minLargeGap: 20},
  {title: 'Wind', columnTitle: 'Wind', quantity: 'wind', hourField: 'wind', dayField: 'windMax', minLargeGap: 10},
];

export interface ComparedForecast {
  name: string;
  appearance: SeriesAppearance;
  forecast: Forecast;
}

/** A provider keeps its line style while another one is unavailable. */
export const listComparedForecasts = (providers: Provider[], forecasts: Forecast[]): ComparedForecast[] =>
  providers.flatMap(({id, name}, index) => {
    const forecast = forecasts.find(({provider}) => provider === id);
    return forecast ? [{name, forecast, appearance: PROVIDER_APPEARANCES[index % PROVIDER_APPEARANCES.length] ?? 'solid'}] : [];
  });

/** The smallest large gap as a round number in the display unit. */
export const getDisplayedMinLargeGap = ({quantity, minLargeGap}: ComparedVariable, units: Units): number =>
  Math.round(minLargeGap * getDisplayUnit(quantity, units).scale);

export interface DayComparison {
  date: LocalDate;
  /** One per forecast. */
  values: (number | null)[];
  /** Between the displayed numbers, so that it matches what the user sees. Null with fewer than two values. */
  gap: number | null;
  isLargeGap: boolean;
}

export const listComparisonDates = (today: LocalDate): LocalDate[] =>
  range(COMPARISON_DAY_COUNT).map(dayOffset => addDays(today, dayOffset));

export const compareDay = (forecasts: ComparedForecast[], variable: ComparedVariable, date: LocalDate, units: Units): DayComparison => {
  const values = forecasts.map(({forecast}) => forecast.daily.find(day => day.date === date)?.[variable.dayField] ?? null);
  const displayedValues = values.filter(value => value !== null).map(value => Number(formatNumber(value, variable.quantity, units)));
  if (displayedValues.length < 2) {
    return {date, values, gap: null, isLargeGap: false};
  }
  const gap = round(Math.max(...displayedValues) - Math.min(...displayedValues), getDisplayUnit(variable.quantity, units).decimalCount);
  return {date, values, gap, isLargeGap: gap >= getDisplayedMinLargeGap(variable, units)};
};

/** Agreement is claimed only for the days on which at least two forecasts have a value. */
export const summarizeComparison = (
  forecasts: ComparedForecast[],
  variable: ComparedVariable,
  today: LocalDate,
  units: Units,
): {headline: string; explanation: string} => {
  const days = listComparisonDates(today)
    .map(date => compareDay(forecasts, variable, date, units))
    .filter(({gap}) => gap !== null);
  const widestDay = maxBy(days, ({gap}) => gap ?? 0);
  if (widestDay === undefined) {
    return {headline: 'Nothing to compare', explanation: 'A comparison needs values from two providers.'};
  }

  const agreeingDayCount = days.filter(({isLargeGap}) => !isLargeGap).length;
  const dayCountText = days.length === 1 ? '1 day' : `${days.length} days`;
  const headline =
    agreeingDayCount === COMPARISON_DAY_COUNT ? 'They agree all week' : `They agree on ${agreeingDayCount} of ${dayCountText}`;

  const valueTexts = forecasts.map(
    ({name}, index) => `${name} ${formatQuantity(widestDay.values[index] ?? null, variable.quantity, units)}`,
  );
  const dayText = widestDay.date === today ? 'today' : `on ${formatLongWeekday(widestDay.date)}`;
  const gapText = widestDay.isLargeGap ? `Furthest apart ${dayText}: ${valueTexts.join(', ')}.` : 'Their daily peaks are close.';
  return {headline, explanation: days.length < COMPARISON_DAY_COUNT ? `${gapText} The other days lack a second forecast.` : gapText};
};
