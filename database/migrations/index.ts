import {CREATE_ACTIVITY_TABLE} from 'database/migrations/activityTable';
import {CREATE_ALERT_TABLES} from 'database/migrations/alertTables';
import {CREATE_DASHBOARD_TABLES} from 'database/migrations/dashboardTables';
import {CREATE_HAZARD_TABLES} from 'database/migrations/hazardTables';
import {CREATE_SECRET_CLEANUP_TABLE} from 'database/migrations/secretCleanupTable';
import {CREATE_STATION_TABLES} from 'database/migrations/stationTables';
import {CREATE_WINDOW_SUBSCRIPTION_TABLE} from 'database/migrations/windowSubscriptionTable';

/** `PRAGMA user_version` counts the applied scripts. Append new ones; never edit or reorder a released one. */
export const MIGRATIONS: string[] = [
  CREATE_STATION_TABLES,
  CREATE_DASHBOARD_TABLES,
  CREATE_HAZARD_TABLES,
  CREATE_ACTIVITY_TABLE,
  CREATE_ALERT_TABLES,
  CREATE_WINDOW_SUBSCRIPTION_TABLE,
  CREATE_SECRET_CLEANUP_TABLE,
];
