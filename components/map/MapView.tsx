import {FC, useCallback, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {StatusMessage} from 'components/content/StatusMessage';
import {Column} from 'components/core/Stack';
import {CameraTarget, useSceneSync} from 'components/map/useSceneSync';
import {useFontScale} from 'hooks/useFontScale';
import {useServices} from 'hooks/useServices';
import {useTheme} from 'hooks/useTheme';
import {logger} from 'logging/logger';
import {MapEvent, MapScene, parseMapEvent} from 'map-page/protocol';
import {MapPagePort} from 'services/MapHost';
import {getMapColors} from 'theme/mapColors';

/** Larger labels would cover the weather. */
const MAX_LABEL_FONT_SCALE = 1.4;

const readMapEvent = (message: string): MapEvent | null => {
  try {
    return parseMapEvent(message);
  } catch {
    // The message itself can contain coordinates.
    logger.warn('Ignoring an invalid message from the map page');
    return null;
  }
};

interface MapViewProps {
  /** A field is sent to the page whenever its identity changes, so memoize its arrays and objects. */
  scene: Partial<MapScene>;
  target: CameraTarget;
  onEvent: (event: MapEvent) => void;
}

/** The map page, filling its parent. */
export const MapView: FC<MapViewProps> = ({scene, target, onEvent}) => {
  const {mapHost} = useServices();
  const {isDark} = useTheme();
  const fontScale = Math.min(useFontScale(), MAX_LABEL_FONT_SCALE);
  const portRef = useRef<MapPagePort>(null);
  const {restorePage, recordCamera} = useSceneSync(portRef, {...scene, isDark, fontScale}, target);
  const [mountCount, setMountCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = useCallback(() => setHasFailed(true), []);
  const remountPage = useCallback(() => {
    setHasFailed(false);
    setMountCount(count => count + 1);
  }, []);
  const handleMessage = useCallback(
    (message: string) => {
      const event = readMapEvent(message);
      if (event?.type === 'cameraChanged') {
        recordCamera(event.camera);
      }
      if (event) {
        onEvent(event);
      }
    },
    [onEvent, recordCamera],
  );

  return (
    <Column justify="center" style={[StyleSheet.absoluteFill, {backgroundColor: getMapColors(isDark).sea}]}>
      {hasFailed ? (
        <StatusMessage
          icon="map-outline"
          title="Couldn't open the map"
          description="Check that your phone has free storage."
          actionLabel="Retry"
          onAction={remountPage}
        />
      ) : (
        <mapHost.Page
          key={mountCount}
          ref={portRef}
          onLoad={restorePage}
          onMessage={handleMessage}
          onTerminate={remountPage}
          onError={handleError}
        />
      )}
    </Column>
  );
};
