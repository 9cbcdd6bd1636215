import {AppState} from 'react-native';

import {Clock} from 'services/Clock';
import {createEmitter} from 'utils/emitter';

const TICK_INTERVAL_MS = 5000;

export const createSystemClock = (): Clock => {
  const ticks = createEmitter();
  setInterval(() => ticks.emit(), TICK_INTERVAL_MS);
  // Timers are suspended in the background, so hours can pass between two ticks.
  AppState.addEventListener('change', () => ticks.emit());
  // eslint-disable-next-line no-restricted-properties -- This is the Clock service.
  return {getTime: () => Date.now(), subscribe: ticks.subscribe};
};
