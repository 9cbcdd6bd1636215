import NetInfo from '@react-native-community/netinfo';

import {Connectivity} from 'services/Connectivity';
import {createEmitter} from 'utils/emitter';

export const createNetInfoConnectivity = (): Connectivity => {
  const changes = createEmitter();
  let isOnline = true;
  // The default reachability check would contact a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    isOnline = isConnected !== false;
    changes.emit();
  });
  return {isOnline: () => isOnline, subscribe: changes.subscribe};
};
