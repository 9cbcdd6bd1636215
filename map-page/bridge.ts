import {MapEvent, parseSceneUpdate, SceneUpdate} from 'map-page/protocol';

declare global {
  interface Window {
    /** Injected by the map host. */
    ReactNativeWebView?: {postMessage: (message: string) => void};
  }
}

export const sendEvent = (event: MapEvent): void => window.ReactNativeWebView?.postMessage(JSON.stringify(event));

export const subscribeToSceneUpdates = (listener: (update: SceneUpdate) => void): void =>
  // iOS dispatches the event on `window`. Android dispatches it on `document` without bubbling, so it has to be captured.
  window.addEventListener('message', ({data}: MessageEvent<string>) => listener(parseSceneUpdate(data)), {capture: true});
