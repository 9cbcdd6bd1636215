import {booleanColumnSchema, jsonColumnSchema} from 'database/rows';
import {Forecast, forecastSchema} from 'domain/forecast';
import {Location} from 'domain/location';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

const rowSchema = forecastSchema.extend({
  hasThunderstormData: booleanColumnSchema,
  hourly: jsonColumnSchema.pipe(forecastSchema.shape.hourly),
  daily: jsonColumnSchema.pipe(forecastSchema.shape.daily),
});

export const listCachedForecasts = async (executor: SqlExecutor, locationId: string): Promise<Forecast[]> =>
  parseValidItems(rowSchema, await executor.queryRows('SELECT * FROM forecastCache WHERE locationId = ?', [locationId]));

/** Does nothing if the location was deleted or moved while the forecast was being requested. */
export const saveCachedForecast = (
  executor: SqlExecutor,
  {id, lat, lon}: Pick<Location, 'id' | 'lat' | 'lon'>,
  forecast: Forecast,
): Promise<void> => {
  const {provider, fetchedAt, modelRunAt, hasThunderstormData, hourly, daily} = forecast;
  return executor.runStatement(
    `INSERT OR REPLACE INTO forecastCache (locationId, provider, fetchedAt, modelRunAt, hasThunderstormData, hourly, daily)
     SELECT id, ?, ?, ?, ?, ?, ? FROM location WHERE id = ? AND lat = ? AND lon = ?`,
    [provider, fetchedAt, modelRunAt, hasThunderstormData, JSON.stringify(hourly), JSON.stringify(daily), id, lat, lon],
  );
};
