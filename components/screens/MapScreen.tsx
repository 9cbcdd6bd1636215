import {useIsFocused} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {Screen} from 'components/content/Screen';
import {Column} from 'components/core/Stack';
import {LayerBanner} from 'components/map/LayerBanner';
import {MapPanel} from 'components/map/MapPanel';
import {MapToolbar} from 'components/map/MapToolbar';
import {MapView} from 'components/map/MapView';
import {SelectionModal} from 'components/map/SelectionModal';
import {StatusBarScrim} from 'components/map/StatusBarScrim';
import {useCallout} from 'components/map/useCallout';
import {useLayerScene} from 'components/map/useLayerScene';
import {useMapFocus} from 'components/map/useMapFocus';
import {useMapHazards} from 'components/map/useMapHazards';
import {CONTROL_MARGIN, useMapInsets} from 'components/map/useMapInsets';
import {useMapSelection} from 'components/map/useMapSelection';
import {usePageStatus} from 'components/map/usePageStatus';
import {usePlayback} from 'components/map/usePlayback';
import {useSettings} from 'hooks/useSettings';
import {useTimeline} from 'hooks/useTimeline';
import {MapEvent} from 'map-page/protocol';
import {useUpdateSettingsMutation} from 'store/settingsApi';

export const MapScreen: FC = () => {
  const isFocused = useIsFocused();
  const {mapLayerId, mapZoom} = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const {locations, focusedLocation, markers, target, focusLocation} = useMapFocus();
  const [{boundingBox, shownTileUrlTemplate, hasFailedTiles}, updatePageStatus] = usePageStatus();

  const timelineResult = useTimeline(mapLayerId, boundingBox, isFocused);
  const playback = usePlayback(timelineResult.timeline?.steps ?? [], shownTileUrlTemplate);
  const layerScene = useLayerScene(timelineResult, playback.step, {shouldPreload: isFocused});
  const hazardsResult = useMapHazards(boundingBox, isFocused);

  const selectionState = useMapSelection(hazardsResult.hazards);
  const {selection, updateSelection} = selectionState;
  const selectedHazardId = selection?.type === 'hazard' ? selection.hazard.id : null;
  const callout = useCallout(selection?.type === 'value' ? selection.position : null, timelineResult.timeline, playback.step);
  const {insets, onPanelLayout} = useMapInsets(selectedHazardId !== null);

  const handleEvent = useCallback(
    (event: MapEvent) => {
      updatePageStatus(event);
      updateSelection(event);
      if (event.type === 'cameraChanged' && event.camera.zoom !== mapZoom) {
        void updateSettings({mapZoom: event.camera.zoom});
      }
    },
    [updatePageStatus, updateSelection, updateSettings, mapZoom],
  );

  const scene = {...layerScene, insets, locations: markers, hazards: hazardsResult.hazards, selectedHazardId, callout};
  const backdrop = (
    <>
      <MapView scene={scene} target={target} onEvent={handleEvent} />
      <StatusBarScrim />
    </>
  );
  return (
    <Screen backdrop={backdrop}>
      <Column flex={1} justify="space-between" padding={CONTROL_MARGIN} pointerEvents="box-none">
        <MapToolbar locations={locations} focusedLocation={focusedLocation} onFocusLocation={focusLocation} />
        <Column gap={8} style={{maxHeight: '55%'}} onLayout={onPanelLayout}>
          <LayerBanner result={timelineResult} hasFailedTiles={hasFailedTiles} timezone={focusedLocation.timezone} />
          <MapPanel
            layerId={mapLayerId}
            location={focusedLocation}
            timelineResult={timelineResult}
            playback={playback}
            hazardsResult={hazardsResult}
          />
        </Column>
      </Column>
      {isFocused && <SelectionModal state={selectionState} timezone={focusedLocation.timezone} />}
    </Screen>
  );
};
