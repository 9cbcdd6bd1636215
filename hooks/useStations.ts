import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useMemo} from 'react';

import {ChartSeries} from 'domain/charts/chartSeries';
import {DetailVariable} from 'domain/detailVariable';
import {createObservedSeries, isObservedVariable} from 'domain/stations/observedSeries';
import {StationOverview} from 'domain/stations/pollState';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {logger} from 'logging/logger';
import {pollStations} from 'store/stations/stationPolling';
import {useListObservationsQuery, useListStationsQuery} from 'store/stations/stationsApi';

export const useStation = (stationId: string | null | undefined): StationOverview | undefined =>
  useListStationsQuery().data?.find(({station}) => station.id === stationId);

/** That of the linked location, otherwise the phone's. */
export const useStationTimezone = ({location}: StationOverview): string => {
  const {regionSettings} = useServices();
  return location?.timezone ?? regionSettings.timezone;
};

/** The last day's observations as a line. Undefined if there are none. */
export const useObservedSeries = (stationId: string | null, variable: DetailVariable): ChartSeries | undefined => {
  const observations = useListObservationsQuery(stationId ?? skipToken).currentData;
  return useMemo(
    () => (observations && isObservedVariable(variable) ? createObservedSeries(variable, observations) : undefined),
    [observations, variable],
  );
};

/** Returns a function that polls the stations that are due or, given `stationId`, that station. */
export const usePollStations = (stationId?: string): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  return useCallback(
    () => dispatch(pollStations(stationId)).catch((error: unknown) => logger.warn(`Cannot poll stations: ${String(error)}`)),
    [dispatch, stationId],
  );
};
