import {FC, useEffect} from 'react';
import {AppState} from 'react-native';

import {useNow} from 'hooks/useNow';
import {usePollStations} from 'hooks/useStations';
import {useListStationsQuery} from 'store/stations/stationsApi';

/** The app's only poll timer. Screens read what it stores, so their number has no effect on the requests. */
export const StationPoller: FC = () => {
  const pollStations = usePollStations();
  const now = useNow();
  const overviews = useListStationsQuery().data;

  // `overviews` is a dependency so that a station is polled as soon as it is saved or imported.
  useEffect(() => {
    if (overviews?.length && AppState.currentState !== 'background') {
      void pollStations();
    }
  }, [pollStations, now, overviews]);

  return null;
};
