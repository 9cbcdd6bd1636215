import {SqlExecutor} from 'services/Database';

/** Every table that caches weather from the server or from a fake. */
const WEATHER_CACHE_TABLES = ['forecastCache', 'hazardReport', 'provider'];

export const clearWeatherCache = async (transaction: SqlExecutor): Promise<void> => {
  for (const tableName of WEATHER_CACHE_TABLES) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }
};
