import {Platform} from 'react-native';

import {createServices} from 'createServices';
import {createDatabase} from 'database/createDatabase';
import {createBrowserServices} from 'dev/browser/createBrowserServices';
import {DevStore, openDevStore} from 'dev/environment/devStore';
import {syncServerStatus} from 'dev/environment/serverStatus';
import {createDevClient, createDevClock, createDevConnectivity} from 'dev/environment/serviceDecorators';
import {createFakeWidgetWriter} from 'dev/fakes/fakeWidgetWriter';
import {getDevServerUrl} from 'dev/serverUrl';
import {openExpoSqliteDriver} from 'device/expoSqliteDriver';
import {createServerClient} from 'network/serverClient';
import {Services} from 'services';

// A development build can load either entry, and the production entry must not find sample weather in its cache.
const DATABASE_NAME = 'clearspell-dev.db';

export interface DevEnvironment {
  devStore: DevStore;
  /** The services before the developer menu's selections replace any of them. */
  baseServices: Services;
}

export const createDevEnvironment = async (): Promise<DevEnvironment> => {
  const client = createServerClient(getDevServerUrl());
  const database = createDatabase(() => openExpoSqliteDriver(DATABASE_NAME));
  const devStore = await openDevStore(database);
  await syncServerStatus(client, devStore);

  const devClient = createDevClient(client, devStore);
  const realServices = createServices(devClient);
  const clock = createDevClock(realServices.clock, devStore);
  const baseServices: Services = {
    ...realServices,
    ...(Platform.OS === 'web' && createBrowserServices(clock, devClient)),
    clock,
    connectivity: createDevConnectivity(realServices.connectivity, devStore),
    database,
    widgetWriter: createFakeWidgetWriter(clock),
  };
  return {devStore, baseServices};
};
