import {range} from 'es-toolkit';

import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {Nowcast, NOWCAST_STEP_MS} from 'domain/nowcast/nowcast';
import {Instant, MINUTE_MS} from 'domain/time/instant';
import {Connectivity} from 'services/Connectivity';
import {NowcastSource} from 'services/NowcastSource';

const STEP_COUNT = 25;

export const createNowcast = (observedAt: Instant, getRainRate: (leadMinutes: number) => number | null, isSnow = false): Nowcast => ({
  observedAt,
  steps: range(STEP_COUNT)
    .map(index => index * NOWCAST_STEP_MS)
    .map(leadMs => ({time: observedAt + leadMs, rainRate: getRainRate(leadMs / MINUTE_MS), isSnow})),
});

export interface FakeNowcastSource extends NowcastSource {
  setNowcast: (nowcast: Nowcast | null) => void;
}

/** Has no radar coverage until `setNowcast` is called. */
export const createFakeNowcastSource = (connectivity: Connectivity): FakeNowcastSource => {
  let nowcast: Nowcast | null = null;
  return {
    getNowcast: () => respondIfOnline(connectivity, () => nowcast),
    setNowcast: newNowcast => {
      nowcast = newNowcast;
    },
  };
};
