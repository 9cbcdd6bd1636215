import {SqlExecutor} from 'services/Database';

/** Every table that caches weather from the server, a station or a fake. */
const WEATHER_CACHE_TABLES = ['dayAheadForecast', 'forecastCache', 'hazardReport', 'observation', 'provider', 'stationPollState'];

export const clearWeatherCache = async (transaction: SqlExecutor): Promise<void> => {
  for (const tableName of WEATHER_CACHE_TABLES) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }
};
