import {pickBy} from 'es-toolkit';
import {RefObject, useCallback, useEffect, useRef, useState} from 'react';

import {Camera} from 'domain/map/camera';
import {Position} from 'domain/position';
import {MapScene, SceneUpdate} from 'map-page/protocol';
import {MapPagePort} from 'services/MapHost';

export interface CameraTarget {
  /** The map moves here when the coordinates or `resetKey` change, and keeps its zoom. */
  center: Position;
  initialZoom: number;
  resetKey?: unknown;
}

interface SceneSync {
  /** Sends the whole scene and the last camera to a page that has just loaded. */
  restorePage: () => void;
  recordCamera: (camera: Camera) => void;
}

/** Sends the page what has changed, after each render. */
export const useSceneSync = (portRef: RefObject<MapPagePort | null>, scene: Partial<MapScene>, target: CameraTarget): SceneSync => {
  const {lat, lon} = target.center;
  const [loadCount, setLoadCount] = useState(0);
  const sentSceneRef = useRef<Partial<MapScene>>({});
  const cameraRef = useRef<Camera>({center: {lat, lon}, zoom: target.initialZoom});
  const isCameraPendingRef = useRef(true);

  useEffect(() => {
    cameraRef.current = {...cameraRef.current, center: {lat, lon}};
    isCameraPendingRef.current = true;
  }, [lat, lon, target.resetKey]);

  useEffect(() => {
    const changes = pickBy(scene, (value, name) => value !== sentSceneRef.current[name]);
    const update: SceneUpdate = isCameraPendingRef.current ? {...changes, camera: cameraRef.current} : changes;
    if (loadCount > 0 && Object.keys(update).length > 0) {
      sentSceneRef.current = scene;
      isCameraPendingRef.current = false;
      portRef.current?.postMessage(JSON.stringify(update));
    }
  });

  const restorePage = useCallback(() => {
    sentSceneRef.current = {};
    isCameraPendingRef.current = true;
    setLoadCount(count => count + 1);
  }, []);
  const recordCamera = useCallback((camera: Camera) => {
    cameraRef.current = camera;
  }, []);

  return {restorePage, recordCamera};
};
