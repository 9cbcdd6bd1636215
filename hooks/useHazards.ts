import {skipToken} from '@reduxjs/toolkit/query/react';
import {compact, isEqual} from 'es-toolkit';
import {useMemo} from 'react';

import {hasHazardEnded, Hazard} from 'domain/hazards/hazard';
import {getCoverageAt, HAZARD_REFRESH_INTERVAL_MS, HazardArea, HazardCoverage} from 'domain/hazards/hazardReport';
import {findLatestFetched} from 'domain/time/age';
import {Instant} from 'domain/time/instant';
import {useNow} from 'hooks/useNow';
import {usePeriodicRefresh} from 'hooks/usePeriodicRefresh';
import {Failure} from 'services/ServiceError';
import {useFetchHazardReportQuery, useGetCachedHazardReportQuery} from 'store/hazardsApi';

export interface HazardsResult {
  /** Those that are in force or announced, most severe first. They come from the cache until the server has answered. */
  hazards: Hazard[];
  /** Undefined without any report. Only "current" makes the absence of a kind from `hazards` mean that there is none. */
  coverage: HazardCoverage | undefined;
  fetchedAt: Instant | undefined;
  /** True while a request is under way, also when there is an earlier report. */
  isFetching: boolean;
  /** Why the last request failed. */
  failure: Failure | undefined;
  refresh: () => unknown;
}

/** Returns the cached hazards at once, and keeps them fresh while `isActive`. For a saved location, pass `getLocationArea(location)`. */
export const useHazards = (area: HazardArea | null, isActive: boolean = true): HazardsResult => {
  const now = useNow();
  const query = useFetchHazardReportQuery(area ?? skipToken);
  const cachedReport = useGetCachedHazardReportQuery(area ? area.locationId : skipToken).currentData ?? undefined;
  usePeriodicRefresh(query, HAZARD_REFRESH_INTERVAL_MS, isActive);

  // The map keeps the previous view's hazards after a pan. A location must never show those of another position.
  const reports = compact([query.data, cachedReport]).filter(
    candidate => area && (area.locationId === null || isEqual(candidate.boundingBox, area.boundingBox)),
  );
  // The background task can have cached a report since the last successful request.
  const report = query.error ? findLatestFetched(reports, now) : reports[0];
  const hazards = useMemo(() => report?.hazards.filter(hazard => !hasHazardEnded(hazard, now)) ?? [], [report, now]);

  return {
    hazards,
    coverage: report && getCoverageAt(report, now),
    fetchedAt: report?.fetchedAt,
    isFetching: query.isFetching,
    failure: query.error as Failure | undefined,
    refresh: query.refetch,
  };
};
