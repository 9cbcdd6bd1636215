import {BoundingBox} from 'domain/map/boundingBox';
import {LayerValue, MapLayerId, TileLayerName} from 'domain/map/mapLayer';
import {createLightningTimeline, createTileTimeline, listTimelineTimes, Timeline} from 'domain/map/timeline';
import {Position} from 'domain/position';
import {Services} from 'services';
import {api, createQueryFn} from 'store/api';
import {addLocation} from 'store/locationsApi';

interface TimelineRequest {
  layerId: MapLayerId;
  boundingBox: BoundingBox;
}

interface NamedPoint {
  name: string;
  position: Position;
}

const fetchTimeline = async ({clock, hazardSource, tileSource}: Services, {layerId, boundingBox}: TimelineRequest): Promise<Timeline> => {
  const now = clock.getTime();
  if (layerId === 'lightning') {
    return createLightningTimeline(await hazardSource.listStrikes(boundingBox), now);
  }
  // The radar's timeline continues into the future with the nowcast.
  const layerNames: TileLayerName[] = layerId === 'radar' ? ['radar', 'nowcast'] : [layerId];
  const requests = layerNames.flatMap(name => listTimelineTimes(now).map(time => tileSource.layer(name, time, boundingBox)));
  return createTileTimeline(layerId, await Promise.all(requests), now);
};

/** Returns whether the location is new. */
const savePoint = async (services: Services, {name, position}: NamedPoint): Promise<boolean> => {
  const {timezone, elevation} = await services.geocoder.reverse(position);
  const location = {...position, name, timezone, elevation, isCurrent: false};
  return services.database.runTransaction(transaction => addLocation(transaction, location, services));
};

export const mapApi = api.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.query<Timeline, TimelineRequest>({
      queryFn: createQueryFn(fetchTimeline),
    }),
    getLayerValue: build.query<LayerValue, {layerName: TileLayerName; frameId: string; position: Position}>({
      queryFn: createQueryFn(({tileSource}, {layerName, frameId, position}) => tileSource.getValue(layerName, frameId, position)),
    }),
    suggestPointName: build.query<string, Position>({
      queryFn: createQueryFn(async ({geocoder}, position) => (await geocoder.reverse(position)).name),
    }),
    savePoint: build.mutation<boolean, NamedPoint>({
      queryFn: createQueryFn(savePoint),
      invalidatesTags: ['Location', 'Settings'],
    }),
  }),
});

export const {useGetTimelineQuery, useGetLayerValueQuery, useSuggestPointNameQuery, useSavePointMutation} = mapApi;
