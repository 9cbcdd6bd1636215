import {insertRow, jsonColumnSchema} from 'database/rows';
import {Dashboard, dashboardSchema} from 'domain/dashboard';
import {SqlExecutor} from 'services/Database';

// Corrupt units count as the defaults, so that the dashboard still opens.
const rowSchema = dashboardSchema.extend({units: jsonColumnSchema.pipe(dashboardSchema.shape.units).catch(null)});

export const getDashboard = async (executor: SqlExecutor, locationId: string): Promise<Dashboard> => {
  const [row] = await executor.queryRows('SELECT * FROM dashboard WHERE locationId = ?', [locationId]);
  return rowSchema.parse(row);
};

export const insertDashboard = (executor: SqlExecutor, dashboard: Dashboard): Promise<void> =>
  insertRow(executor, 'dashboard', {...dashboard, units: JSON.stringify(dashboard.units)});

export const listDashboards = async (executor: SqlExecutor): Promise<Dashboard[]> =>
  rowSchema.array().parse(await executor.queryRows('SELECT * FROM dashboard'));

export const updateDashboard = (
  executor: SqlExecutor,
  {id, themeMode, background, photoUri, units}: Omit<Dashboard, 'locationId'>,
): Promise<void> =>
  executor.runStatement('UPDATE dashboard SET themeMode = ?, background = ?, photoUri = ?, units = ? WHERE id = ?', [
    themeMode,
    background,
    photoUri,
    JSON.stringify(units),
    id,
  ]);
