import {Bounds, bounds, LatLng, latLng, Map as LeafletMap} from 'leaflet';

import {BoundingBox} from 'domain/map/boundingBox';
import {Camera} from 'domain/map/camera';
import {Position} from 'domain/position';
import {MapScene} from 'map-page/protocol';

type Insets = MapScene['insets'];

export const convertToPosition = (point: LatLng): Position => ({lat: point.lat, lon: point.wrap().lng});

/** The multiple of 360° that moves `lon` into the copy of the world that is on screen. */
export const getWorldOffset = (map: LeafletMap, lon: number): number => 360 * Math.round((map.getCenter().lng - lon) / 360);

export const convertToNearestLatLng = (map: LeafletMap, {lat, lon}: Position): LatLng => latLng(lat, lon + getWorldOffset(map, lon));

/** The part of the map that the app's controls leave visible, in container pixels. */
export const getUncoveredBounds = (map: LeafletMap, {top, bottom}: Insets): Bounds => bounds([0, top], map.getSize().subtract([0, bottom]));

export const getViewport = (map: LeafletMap): BoundingBox => {
  const viewport = map.getBounds();
  return {west: viewport.getWest(), south: viewport.getSouth(), east: viewport.getEast(), north: viewport.getNorth()};
};

export const getCamera = (map: LeafletMap, insets: Insets): Camera => ({
  center: convertToPosition(map.containerPointToLatLng(getUncoveredBounds(map, insets).getCenter())),
  zoom: map.getZoom(),
});

export const setCamera = (map: LeafletMap, {center, zoom}: Camera, {top, bottom}: Insets): void => {
  const mapCenter = map.project([center.lat, center.lon], zoom).add([0, (bottom - top) / 2]);
  map.setView(map.unproject(mapCenter, zoom), zoom);
};
