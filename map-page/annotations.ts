import {Layer, Map as LeafletMap} from 'leaflet';

import {sendEvent} from 'map-page/bridge';
import {createButtonMarker, createElement} from 'map-page/elements';
import {createHazardAreas} from 'map-page/hazardAreas';
import {createHazardMarkers} from 'map-page/hazardMarkers';
import {LabelLayout} from 'map-page/LabelLayout';
import {createLocationMarkers} from 'map-page/locationMarkers';
import {MapScene} from 'map-page/protocol';
import {createTownLabels} from 'map-page/townLabels';
import {convertToNearestLatLng} from 'map-page/viewport';

const CALLOUT_Z_INDEX_OFFSET = 6000;

/** The areas, markers and labels for the current view. Those created first get room for their text first. */
export const createAnnotations = (map: LeafletMap, scene: MapScene): Layer[] => {
  const layout = new LabelLayout(scene.fontScale);
  return [
    ...createHazardAreas(map, scene),
    ...createLocationMarkers(map, scene.locations, layout),
    ...createHazardMarkers(map, scene, layout),
    ...createTownLabels(map, layout),
  ];
};

export const createCallout = (map: LeafletMap, {position, text}: NonNullable<MapScene['callout']>): Layer => {
  const anchor = convertToNearestLatLng(map, position);
  const element = createElement('callout', text);
  // The tip is as far along the callout as the point is along the screen, which keeps the callout on screen.
  element.style.setProperty('--screenFraction', `${(100 * map.latLngToContainerPoint(anchor).x) / map.getSize().x}%`);
  return createButtonMarker(anchor, element, CALLOUT_Z_INDEX_OFFSET, () => sendEvent({type: 'calloutPressed'}));
};
