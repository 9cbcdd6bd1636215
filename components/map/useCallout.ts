import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';

import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {describeLayerValue, describeNearbyStrikes} from 'domain/map/layerText';
import {Timeline, TimelineStep} from 'domain/map/timeline';
import {Position} from 'domain/position';
import {useUnits} from 'hooks/useUnits';
import {MapScene} from 'map-page/protocol';
import {useGetLayerValueQuery} from 'store/mapApi';

/** The layer's value at `position` and `step`. */
export const useCallout = (
  position: Position | null,
  timeline: Timeline | undefined,
  step: TimelineStep | undefined,
): MapScene['callout'] => {
  const units = useUnits();
  const {currentData: value, isError} = useGetLayerValueQuery(
    position && step?.frame ? {layerName: step.frame.layerName, frameId: step.frame.id, position} : skipToken,
  );

  return useMemo(() => {
    if (!position || !timeline || !step) {
      return null;
    }
    if (timeline.layerId === 'lightning') {
      return {position, text: describeNearbyStrikes(timeline.strikes, position, step.time, units)};
    }
    if (value) {
      return {position, text: describeLayerValue(value, LAYER_DEFINITIONS[timeline.layerId].quantity, units)};
    }
    return {position, text: isError ? "Couldn't load the value" : 'Loading…'};
  }, [position, timeline, step, value, isError, units]);
};
