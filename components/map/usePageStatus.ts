import {isEqual} from 'es-toolkit';
import {useReducer} from 'react';

import {BoundingBox, expandViewportToGrid} from 'domain/map/boundingBox';
import {MapEvent} from 'map-page/protocol';

export interface PageStatus {
  /** The area for which to request data. Null until the page has loaded. */
  boundingBox: BoundingBox | null;
  shownTileUrlTemplate: string | null;
  hasFailedTiles: boolean;
}

const INITIAL_STATUS: PageStatus = {boundingBox: null, shownTileUrlTemplate: null, hasFailedTiles: false};

const getChanges = (event: MapEvent): Partial<PageStatus> => {
  switch (event.type) {
    case 'cameraChanged':
      return {boundingBox: expandViewportToGrid(event.viewport)};
    case 'frameShown':
      return {shownTileUrlTemplate: event.tileUrlTemplate, hasFailedTiles: event.hasFailedTiles};
    default:
      return {};
  }
};

const applyEvent = (status: PageStatus, event: MapEvent): PageStatus => {
  const nextStatus = {...status, ...getChanges(event)};
  return isEqual(nextStatus, status) ? status : nextStatus;
};

/** What the page has reported about itself, and the function that receives its events. */
export const usePageStatus = (): [PageStatus, (event: MapEvent) => void] => useReducer(applyEvent, INITIAL_STATUS);
