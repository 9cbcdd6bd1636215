import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FC, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {LayerBanner} from 'components/map/LayerBanner';
import {LayerStatus} from 'components/map/LayerStatus';
import {createLocationMarker} from 'components/map/locationMarker';
import {TileLegend} from 'components/map/MapLegend';
import {MapView} from 'components/map/MapView';
import {useLayerScene} from 'components/map/useLayerScene';
import {usePageStatus} from 'components/map/usePageStatus';
import {findNearestInTime} from 'domain/map/mapLayer';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useTimeline} from 'hooks/useTimeline';
import {RootNavigation} from 'routes';
import {useUpdateSettingsMutation} from 'store/settingsApi';
import {RADII} from 'theme/layout';

const CARD_ZOOM = 7;
const MAP_STYLE = {height: 200, borderRadius: RADII.control, overflow: 'hidden'} as const;

/** The current radar around the location. It takes no gestures, so that the dashboard scrolls over it. */
export const MapCard: FC<CardProps> = ({location}) => {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const {formatTime} = useTimeFormatter(location.timezone);
  const [updateSettings] = useUpdateSettingsMutation();
  const [{boundingBox, hasFailedTiles}, updatePageStatus] = usePageStatus();

  const timelineResult = useTimeline('radar', boundingBox, useIsFocused());
  const step = findNearestInTime(timelineResult.timeline?.steps ?? [], now);
  const layerScene = useLayerScene(timelineResult, step, {shouldPreload: false});
  const locations = useMemo(() => [createLocationMarker(location, true)], [location]);

  const handlePress = useCallback(() => {
    void updateSettings({mapLayerId: 'radar'});
    navigation.navigate('tabs', {screen: 'map', params: {locationId: location.id}});
  }, [navigation, updateSettings, location.id]);

  return (
    <Panel gap={12}>
      <PanelHeader title="Map" detail={step && `${step.isObserved ? 'Radar' : 'Nowcast'} ${formatTime(step.time)}`} onPress={handlePress} />
      <Touchable aria-label="Open the map" onPress={handlePress} style={MAP_STYLE}>
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <MapView scene={{...layerScene, locations}} target={{center: location, initialZoom: CARD_ZOOM}} onEvent={updatePageStatus} />
        </View>
      </Touchable>
      <LayerBanner result={timelineResult} hasFailedTiles={hasFailedTiles} timezone={location.timezone} />
      {step?.frame ? <TileLegend layerId="radar" legend={step.frame.legend} /> : <LayerStatus layerId="radar" result={timelineResult} />}
    </Panel>
  );
};
