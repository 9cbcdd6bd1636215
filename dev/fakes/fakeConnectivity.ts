import {Connectivity} from 'services/Connectivity';
import {ServiceError} from 'services/ServiceError';
import {createEmitter} from 'utils/emitter';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export const createFakeConnectivity = (): FakeConnectivity => {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline: value => {
      isOnline = value;
      changes.emit();
    },
  };
};

/** Answers a fake's request, or fails as the network would while offline. */
export const respondIfOnline = <Response>(connectivity: Connectivity, createResponse: () => Response): Promise<Response> =>
  connectivity.isOnline()
    ? Promise.resolve().then(createResponse)
    : Promise.reject(new ServiceError('unreachable', 'The fake network is offline'));
