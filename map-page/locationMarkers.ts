import {partition} from 'es-toolkit';
import {Layer, Map as LeafletMap} from 'leaflet';

import {createElement, createMarker} from 'map-page/elements';
import {createSquareBox, LabelLayout, padBox} from 'map-page/LabelLayout';
import {MapScene} from 'map-page/protocol';
import {convertToNearestLatLng} from 'map-page/viewport';

const DOT_SIZE = 26;
const FONT_SIZE = 14;
const NAME_OFFSET = 24;
const NAME_PADDING = 10;
const Z_INDEX_OFFSET = 2000;

/** A dot for every saved location, with its name where `layout` has room. The focused location has the first choice. */
export const createLocationMarkers = (map: LeafletMap, locations: MapScene['locations'], layout: LabelLayout): Layer[] =>
  partition(locations, location => location.isFocused)
    .flat()
    .map(location => {
      const position = convertToNearestLatLng(map, location);
      const center = map.latLngToContainerPoint(position);
      const element = createElement(location.isFocused ? 'location focused' : 'location');
      element.setAttribute('role', 'img');
      element.setAttribute('aria-label', location.name);
      const nameBox = padBox(layout.estimateTextBox(center.add([NAME_OFFSET, 0]), location.name, FONT_SIZE), NAME_PADDING);
      if (layout.isFree(nameBox)) {
        layout.reserveBox(nameBox);
        element.append(createElement('location-name', location.name));
      }
      layout.reserveBox(createSquareBox(center, DOT_SIZE));
      return createMarker(position, element, {zIndexOffset: Z_INDEX_OFFSET});
    });
