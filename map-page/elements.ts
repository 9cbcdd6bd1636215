import {divIcon, LatLng, Marker, marker, MarkerOptions} from 'leaflet';

/** A string child becomes a text node, so text from feeds and users is never parsed as HTML. */
export const createElement = (className: string, ...children: (Node | string)[]): HTMLElement => {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children);
  return element;
};

export const createSvgElement = (tagName: string, attributes: Record<string, string | number>, ...children: Node[]): SVGElement => {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, String(value)));
  element.append(...children);
  return element;
};

/** Anchors the top left corner of `element` at `position`; its style sheet rule moves it from there. */
export const createMarker = (position: LatLng, element: HTMLElement, options: MarkerOptions = {}): Marker =>
  marker(position, {icon: divIcon({html: element, className: '', iconSize: [0, 0]}), interactive: false, keyboard: false, ...options});

export const createButtonMarker = (position: LatLng, element: HTMLElement, zIndexOffset: number, onPress: () => void): Marker => {
  element.setAttribute('role', 'button');
  return createMarker(position, element, {interactive: true, zIndexOffset}).on('click', onPress);
};
