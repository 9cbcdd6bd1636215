import {insertRow, jsonColumnSchema} from 'database/rows';
import {Dashboard, dashboardSchema} from 'domain/dashboard';
import {SqlExecutor} from 'services/Database';

const rowSchema = dashboardSchema.extend({units: jsonColumnSchema.pipe(dashboardSchema.shape.units)});

export const getDashboard = async (executor: SqlExecutor, locationId: string): Promise<Dashboard> => {
  const [row] = await executor.queryRows('SELECT * FROM dashboard WHERE locationId = ?', [locationId]);
  return rowSchema.parse(row);
};

export const insertDashboard = (executor: SqlExecutor, dashboard: Dashboard): Promise<void> =>
  insertRow(executor, 'dashboard', {...dashboard, units: JSON.stringify(dashboard.units)});
