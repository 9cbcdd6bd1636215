import {skipToken} from '@reduxjs/toolkit/query/react';

import {BoundingBox} from 'domain/map/boundingBox';
import {MapLayerId} from 'domain/map/mapLayer';
import {Timeline, TIMELINE_RADIUS_MS} from 'domain/map/timeline';
import {RADAR_REFRESH_INTERVAL_MS} from 'domain/nowcast/nowcast';
import {getAgeMs} from 'domain/time/age';
import {MINUTE_MS} from 'domain/time/instant';
import {useNow} from 'hooks/useNow';
import {usePeriodicRefresh} from 'hooks/usePeriodicRefresh';
import {Failure} from 'services/ServiceError';
import {useGetTimelineQuery} from 'store/mapApi';

const LIGHTNING_REFRESH_INTERVAL_MS = MINUTE_MS;

export interface TimelineResult {
  /** That of the previous view stays after a pan or a failed refresh, so that the layer does not disappear. */
  timeline: Timeline | undefined;
  failure: Failure | undefined;
  refresh: () => unknown;
}

/** A map layer's frames, kept fresh while `isActive`. */
export const useTimeline = (layerId: MapLayerId, boundingBox: BoundingBox | null, isActive: boolean): TimelineResult => {
  const now = useNow();
  const query = useGetTimelineQuery(boundingBox ? {layerId, boundingBox} : skipToken);
  usePeriodicRefresh(query, layerId === 'lightning' ? LIGHTNING_REFRESH_INTERVAL_MS : RADAR_REFRESH_INTERVAL_MS, isActive);

  const isUsable = query.data?.layerId === layerId && getAgeMs(query.data.fetchedAt, now) < TIMELINE_RADIUS_MS;
  return {timeline: isUsable ? query.data : undefined, failure: query.error as Failure | undefined, refresh: query.refetch};
};
