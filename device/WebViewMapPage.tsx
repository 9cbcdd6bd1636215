import {useAssets} from 'expo-asset';
import {FC, useCallback, useEffect, useImperativeHandle, useRef} from 'react';
import {WebView, WebViewMessageEvent} from 'react-native-webview';

import pageAssetId from 'assets/map/page.html';
import {MapPageProps} from 'services/MapHost';

// WebView opens any URL that fails this list in the phone's browser, so the list admits all and `isPageRequest` decides.
const ALL_ORIGINS = ['*'];

const getFileName = (url: string): string => url.slice(url.lastIndexOf('/'));

export const WebViewMapPage: FC<MapPageProps> = ({ref, onLoad, onMessage, onTerminate, onError}) => {
  // The default type argument of WebView leaves it without props.
  const webViewRef = useRef<WebView<object>>(null);
  const [assets, assetError] = useAssets(pageAssetId);
  const pageUri = assets?.[0]?.localUri ?? '';

  useImperativeHandle(ref, () => ({postMessage: message => webViewRef.current?.postMessage(message)}), []);

  useEffect(() => {
    if (assetError) {
      onError();
    }
  }, [assetError, onError]);

  const handleMessage = useCallback(({nativeEvent}: WebViewMessageEvent) => onMessage(nativeEvent.data), [onMessage]);
  // iOS can report the page's directory with its symbolic links resolved.
  const isPageRequest = useCallback(
    ({url}: {url: string}) => url.startsWith('file:') && getFileName(url) === getFileName(pageUri),
    [pageUri],
  );

  if (pageUri === '') {
    return null;
  }
  return (
    <WebView<object>
      ref={webViewRef}
      source={{uri: pageUri}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isPageRequest}
      allowFileAccess
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // The page handles its own gestures and text size.
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      style={{backgroundColor: 'transparent'}}
      onLoad={onLoad}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
};
