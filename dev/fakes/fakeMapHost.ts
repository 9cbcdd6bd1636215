import {invariant} from 'es-toolkit';
import {FC, useEffect, useImperativeHandle} from 'react';

import {Camera} from 'domain/map/camera';
import {EMPTY_SCENE, MapEvent, MapScene, parseSceneUpdate} from 'map-page/protocol';
import {MapHost, MapPageProps} from 'services/MapHost';
import {createEmitter} from 'utils/emitter';

type PageState = MapScene & {camera?: Camera};

export interface FakeMapHost extends MapHost {
  /** What the real page would show. */
  getScene: () => PageState;
  sendEvent: (event: MapEvent) => void;
  moveCamera: (camera: Camera) => void;
  /** Throws unless the map shows a marker with that title. */
  pressHazardMarker: (title: string) => void;
  terminatePage: () => void;
}

const createCameraEvent = (camera: Camera): MapEvent => {
  const {lat, lon} = camera.center;
  const radius = 256 / 2 ** camera.zoom;
  return {type: 'cameraChanged', camera, viewport: {west: lon - radius, south: lat - radius, east: lon + radius, north: lat + radius}};
};

/** Speaks the page's protocol without drawing, for one map at a time. Its tiles load at once. */
export const createFakeMapHost = (): FakeMapHost => {
  const messages = createEmitter<string>();
  const terminations = createEmitter();
  let scene: PageState = EMPTY_SCENE;

  const sendEvent = (event: MapEvent): void => messages.emit(JSON.stringify(event));
  const resetScene = (): void => {
    scene = EMPTY_SCENE;
  };
  const applyMessage = (message: string): void => {
    const update = parseSceneUpdate(message);
    scene = {...scene, ...update};
    if (update.camera) {
      sendEvent(createCameraEvent(update.camera));
    }
    if (scene.visibleTileUrlTemplate !== null) {
      sendEvent({type: 'frameShown', tileUrlTemplate: scene.visibleTileUrlTemplate, hasFailedTiles: false});
    }
  };

  const Page: FC<MapPageProps> = ({ref, onLoad, onMessage, onTerminate}) => {
    useImperativeHandle(ref, () => ({postMessage: applyMessage}), []);
    useEffect(() => messages.subscribe(onMessage), [onMessage]);
    useEffect(() => terminations.subscribe(onTerminate), [onTerminate]);
    useEffect(resetScene, []);
    useEffect(onLoad, [onLoad]);
    return null;
  };

  return {
    Page,
    getScene: () => scene,
    sendEvent,
    moveCamera: camera => applyMessage(JSON.stringify({camera})),
    pressHazardMarker: title => {
      const hazard = scene.hazards.find(candidate => candidate.title === title);
      invariant(hazard, `The map has no marker with the title ${title}`);
      sendEvent({type: 'hazardsPressed', hazardIds: [hazard.id]});
    },
    terminatePage: terminations.emit,
  };
};
