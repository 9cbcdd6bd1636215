import {insertOrReplaceRows} from 'database/bulkInsert';
import {findLocation} from 'database/locationRepository';
import {HOUR_OFFSET_SQL, NEAREST_HOUR_SQL} from 'database/observationRepository';
import {getRetentionTime} from 'database/retentionTime';
import {Forecast} from 'domain/forecast';
import {DayAheadForecast, dayAheadForecastSchema, selectDayAheadForecasts} from 'domain/stations/dayAheadForecast';
import {MAX_HOUR_OFFSET_MS, ProviderAccuracy, providerAccuracySchema, RETENTION_MS} from 'domain/stations/providerAccuracy';
import {Instant} from 'domain/time/instant';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

/** The range of air temperatures on Earth. A larger error comes from a corrupt row. */
const MAX_ERROR_CELSIUS = 150;

export const listDayAheadForecasts = async (executor: SqlExecutor): Promise<DayAheadForecast[]> =>
  parseValidItems(dayAheadForecastSchema, await executor.queryRows('SELECT * FROM dayAheadForecast ORDER BY locationId, time, provider'));

/** Replaces a forecast of the same location, provider and time. */
export const insertDayAheadForecasts = (executor: SqlExecutor, forecasts: DayAheadForecast[]): Promise<void> =>
  insertOrReplaceRows(executor, 'dayAheadForecast', Object.keys(dayAheadForecastSchema.shape), forecasts);

/** Applies to a location with a station, except the current location, which moves away from it. */
export const recordDayAheadForecast = async (transaction: SqlExecutor, locationId: string, forecast: Forecast): Promise<void> => {
  const location = await findLocation(transaction, locationId);
  if (location?.stationId && !location.isCurrent) {
    await insertDayAheadForecasts(transaction, selectDayAheadForecasts(locationId, forecast));
  }
  await transaction.runStatement('DELETE FROM dayAheadForecast WHERE locationId = ? AND time < ?', [
    locationId,
    (await getRetentionTime(transaction, forecast.fetchedAt)) - RETENTION_MS,
  ]);
};

/** Compares the day-ahead forecasts since `start` with the linked station. A provider without a compared hour has no entry. */
export const listProviderAccuracies = async (executor: SqlExecutor, locationId: string, start: Instant): Promise<ProviderAccuracy[]> => {
  // CROSS JOIN fixes the join order. Otherwise SQLite scans `observed` once for each forecast row.
  const rows = await executor.queryRows(
    `WITH observed AS (
       SELECT ${NEAREST_HOUR_SQL} AS hour, temp, min(${HOUR_OFFSET_SQL}) AS offsetMs FROM observation
       WHERE stationId = (SELECT stationId FROM location WHERE id = ?1) AND time >= ?2 AND temp IS NOT NULL
       GROUP BY hour
     )
     SELECT provider, count(*) AS hourCount, avg(abs(forecast.temp - observed.temp)) AS meanError, avg(forecast.temp - observed.temp) AS bias
     FROM observed CROSS JOIN dayAheadForecast AS forecast ON forecast.locationId = ?1 AND forecast.time = hour
     WHERE offsetMs <= ${MAX_HOUR_OFFSET_MS} AND abs(forecast.temp - observed.temp) <= ${MAX_ERROR_CELSIUS}
     GROUP BY provider`,
    [locationId, start],
  );
  return providerAccuracySchema.array().parse(rows);
};
