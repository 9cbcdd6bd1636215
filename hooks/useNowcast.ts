import {isNowcastCurrent, Nowcast, RADAR_REFRESH_INTERVAL_MS} from 'domain/nowcast/nowcast';
import {Position} from 'domain/position';
import {useNow} from 'hooks/useNow';
import {usePeriodicRefresh} from 'hooks/usePeriodicRefresh';
import {useGetNowcastQuery} from 'store/nowcastApi';

/** Null while it loads, without radar coverage, and once it is outdated. The hourly forecast applies in each case. */
export const useNowcast = ({lat, lon}: Position): Nowcast | null => {
  const now = useNow();
  const query = useGetNowcastQuery({lat, lon});
  usePeriodicRefresh(query, RADAR_REFRESH_INTERVAL_MS);

  const nowcast = query.currentData?.nowcast;
  return nowcast && isNowcastCurrent(nowcast, now) ? nowcast : null;
};
