import {z} from 'zod';

import {formatBoundingBox} from 'domain/map/boundingBox';
import {LayerFrame, selectFrame, TileLayerName} from 'domain/map/mapLayer';
import {roundPosition} from 'domain/position';
import {ServerClient} from 'network/serverClient';
import {TileSource} from 'services/TileSource';
import {GetLayerValueData, LayerList, ListLayersData} from 'types/generated';
import {zGetLayerValueResponse, zLayer} from 'types/generated/zod.gen';
import {parseValidItems} from 'utils/parseValidItems';

// A layer that a newer server has added can have another shape.
const layerListSchema = z.object({layers: z.array(z.unknown()).transform(layers => parseValidItems(zLayer, layers))});

const listAvailableFrames = ({layers}: LayerList, layerName: TileLayerName, baseUrl: string): LayerFrame[] =>
  layers
    .filter(({id, isAvailable}) => id === layerName && isAvailable)
    .flatMap(({frames, legend, attribution}) =>
      frames.map(({id, time, tileUrlTemplate}) => ({
        layerName,
        id,
        time: Date.parse(time),
        tileUrlTemplate: baseUrl + tileUrlTemplate,
        legend,
        attribution,
      })),
    );

export const createHttpTileSource = (client: ServerClient): TileSource => {
  // The timeline asks for all of its times at once, and one response answers them all.
  const pendingRequests = new Map<string | undefined, Promise<LayerList>>();

  const listLayers = (bbox: string | undefined): Promise<LayerList> => {
    const params: ListLayersData['query'] = {bbox};
    const request =
      pendingRequests.get(bbox) ??
      client.sendRequest({url: '/layers', params}, layerListSchema).finally(() => pendingRequests.delete(bbox));
    pendingRequests.set(bbox, request);
    return request;
  };

  return {
    layer: async (name, time, bbox) => {
      const layerList = await listLayers(bbox && formatBoundingBox(bbox));
      return selectFrame(listAvailableFrames(layerList, name, client.baseUrl), time);
    },

    getValue: (name, frameId, position) => {
      const params: GetLayerValueData['query'] = roundPosition(position);
      return client.sendRequest({url: `/layers/${name}/${encodeURIComponent(frameId)}/value`, params}, zGetLayerValueResponse);
    },
  };
};
