import {z} from 'zod';

import {listActivities, saveActivity} from 'database/activityRepository';
import {listAlertSubscriptions, saveAlertSubscription} from 'database/alertSubscriptionRepository';
import {insertCards, listAllCards} from 'database/cardRepository';
import {insertDashboard, listDashboards} from 'database/dashboardRepository';
import {insertDayAheadForecasts, listDayAheadForecasts} from 'database/dayAheadForecastRepository';
import {insertLocation, listLocations} from 'database/locationRepository';
import {insertObservations, listObservations} from 'database/observationRepository';
import {insertStation, listStations} from 'database/stationRepository';
import {listWindowSubscriptions, saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {SqlExecutor} from 'services/Database';

type InsertRows<Row> = (transaction: SqlExecutor, rows: Row[]) => Promise<void>;

interface UserDataTable<Row> {
  tableName: string;
  listRows: (executor: SqlExecutor) => Promise<Row[]>;
  insertRows: InsertRows<Row>;
}

const defineTable = <Row>(
  tableName: string,
  listRows: UserDataTable<Row>['listRows'],
  insertRows: InsertRows<Row>,
): UserDataTable<Row> => ({
  tableName,
  listRows,
  insertRows,
});

const insertEachRow =
  <Row>(insertRow: (transaction: SqlExecutor, row: Row) => Promise<void>): InsertRows<Row> =>
  async (transaction, rows) => {
    for (const row of rows) {
      await insertRow(transaction, row);
    }
  };

/** The tables that a backup holds, by section name. A table follows those that it refers to. */
export const USER_DATA_TABLES = {
  stations: defineTable('station', listStations, insertEachRow(insertStation)),
  observations: defineTable('observation', listObservations, insertObservations),
  locations: defineTable('location', listLocations, insertEachRow(insertLocation)),
  dashboards: defineTable('dashboard', listDashboards, insertEachRow(insertDashboard)),
  cards: defineTable('card', listAllCards, insertCards),
  activities: defineTable('activity', listActivities, insertEachRow(saveActivity)),
  windowSubscriptions: defineTable('windowSubscription', listWindowSubscriptions, insertEachRow(saveWindowSubscription)),
  alertSubscriptions: defineTable('alertSubscription', listAlertSubscriptions, insertEachRow(saveAlertSubscription)),
  dayAheadForecasts: defineTable('dayAheadForecast', listDayAheadForecasts, insertDayAheadForecasts),
};

export type UserData = {[Name in keyof typeof USER_DATA_TABLES]: Awaited<ReturnType<(typeof USER_DATA_TABLES)[Name]['listRows']>>};

const TABLE_ENTRIES = Object.entries(USER_DATA_TABLES) as [keyof UserData, UserDataTable<unknown>][];

export const readUserData = async (transaction: SqlExecutor): Promise<UserData> => {
  const userData: Record<string, unknown[]> = {};
  for (const [name, {listRows}] of TABLE_ENTRIES) {
    userData[name] = await listRows(transaction);
  }
  return userData as UserData;
};

/** Foreign keys also delete the cached weather of every location, whose id may now stand for another position. */
export const replaceUserData = async (transaction: SqlExecutor, userData: UserData): Promise<void> => {
  for (const [name, {tableName, insertRows}] of TABLE_ENTRIES) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
    await insertRows(transaction, userData[name]);
  }
};

export const countUserData = async (executor: SqlExecutor): Promise<Partial<Record<keyof UserData, number>>> => {
  const columns = TABLE_ENTRIES.map(([name, {tableName}]) => `(SELECT count(*) FROM ${tableName}) AS ${name}`);
  const [row] = await executor.queryRows(`SELECT ${columns.join(', ')}`);
  return z.record(z.string(), z.int()).parse(row);
};
