import {delay, invariant, isEqual} from 'es-toolkit';

import {DevState, DevStore} from 'dev/environment/devStore';
import {syncServerStatus} from 'dev/environment/serverStatus';
import {listWeatherSources, SwitchState} from 'dev/environment/serviceSwitches';
import {REQUEST_TIMEOUT_MS, ServerClient} from 'network/serverClient';
import {Clock} from 'services/Clock';
import {Connectivity} from 'services/Connectivity';
import {Database} from 'services/Database';
import {ServiceError} from 'services/ServiceError';

const SLOW_RESPONSE_DELAY_MS = 3000;

const NETWORK_SIMULATIONS: Record<DevState['networkMode'], () => Promise<void>> = {
  online: () => Promise.resolve(),
  slow: () => delay(SLOW_RESPONSE_DELAY_MS),
  timeout: async () => {
    await delay(REQUEST_TIMEOUT_MS);
    throw new ServiceError('timeout', 'The developer menu simulates a timeout');
  },
  offline: () => Promise.reject(new ServiceError('unreachable', 'The developer menu simulates an offline network')),
};

export const createDevClient = (client: ServerClient, devStore: DevStore): ServerClient => ({
  ...client,
  sendRequest: async (request, responseSchema) => {
    await NETWORK_SIMULATIONS[devStore.getState().networkMode]();
    // Another kind of server can take over the address while the app is running.
    await syncServerStatus(client, devStore);
    return client.sendRequest(request, responseSchema);
  },
});

/** Rejects transactions once the weather sources differ from `state`, so that a request in flight cannot refill the cleared cache. */
export const createDevDatabase = (database: Database, devStore: DevStore, state: SwitchState): Database => ({
  ...database,
  runTransaction: operation =>
    database.runTransaction(transaction => {
      const isCurrent = isEqual(listWeatherSources(state), listWeatherSources(devStore.getState()));
      invariant(isCurrent, 'The developer menu has replaced these services');
      return operation(transaction);
    }),
});

type Subscribe = DevStore['subscribe'];

const mergeSubscriptions =
  (...subscribeFunctions: Subscribe[]): Subscribe =>
  listener => {
    const unsubscribeFunctions = subscribeFunctions.map(subscribe => subscribe(listener));
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

export const createDevConnectivity = (connectivity: Connectivity, devStore: DevStore): Connectivity => ({
  isOnline: () => connectivity.isOnline() && devStore.getState().networkMode !== 'offline',
  subscribe: mergeSubscriptions(connectivity.subscribe, devStore.subscribe),
});

export const createDevClock = (clock: Clock, devStore: DevStore): Clock => ({
  getTime: () => {
    const {serverClockOffsetMs, menuClockOffsetMs} = devStore.getState();
    return clock.getTime() + serverClockOffsetMs + menuClockOffsetMs;
  },
  subscribe: mergeSubscriptions(clock.subscribe, devStore.subscribe),
});
