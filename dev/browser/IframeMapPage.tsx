import {Asset} from 'expo-asset';
import {FC, useCallback, useEffect, useImperativeHandle, useRef} from 'react';

import pageAssetId from 'assets/map/page.html';
import {MapPageProps} from 'services/MapHost';

/** Gives the page the same two message channels as react-native-webview, which does not run in a browser. */
export const IframeMapPage: FC<MapPageProps> = ({ref, onLoad, onMessage}) => {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({postMessage: message => iframeRef.current?.contentWindow?.postMessage(message)}), []);

  const injectBridge = useCallback(() => {
    Object.assign(iframeRef.current?.contentWindow ?? {}, {ReactNativeWebView: {postMessage: onMessage}});
  }, [onMessage]);
  useEffect(injectBridge, [injectBridge]);

  const handleLoad = useCallback(() => {
    injectBridge();
    onLoad();
  }, [injectBridge, onLoad]);

  return <iframe ref={iframeRef} title="Map" src={Asset.fromModule(pageAssetId).uri} style={{flex: 1, border: 0}} onLoad={handleLoad} />;
};
