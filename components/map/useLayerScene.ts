import {useMemo} from 'react';

import {TimelineStep} from 'domain/map/timeline';
import {TimelineResult} from 'hooks/useTimeline';
import {PLACEHOLDER_TILE_URL} from 'map-page/placeholderTile';
import {EMPTY_SCENE, MapScene} from 'map-page/protocol';

type LayerScene = Pick<MapScene, 'tileUrlTemplates' | 'visibleTileUrlTemplate' | 'strikes' | 'strikeTime'>;

/** The part of the scene that draws `step` of a timeline. With `shouldPreload`, the page also loads the other steps. */
export const useLayerScene = (
  {timeline, failure}: TimelineResult,
  step: TimelineStep | undefined,
  {shouldPreload}: {shouldPreload: boolean},
): LayerScene => {
  // Each refresh gives a new array, on which the page requests failed tiles again.
  const tileUrlTemplates = useMemo(
    () => (timeline && shouldPreload ? timeline.steps.flatMap(({frame}) => frame?.tileUrlTemplate ?? []) : []),
    [timeline, shouldPreload],
  );
  return {
    tileUrlTemplates,
    visibleTileUrlTemplate: failure && !step ? PLACEHOLDER_TILE_URL : (step?.frame?.tileUrlTemplate ?? null),
    strikes: timeline?.strikes ?? EMPTY_SCENE.strikes,
    strikeTime: step?.time ?? EMPTY_SCENE.strikeTime,
  };
};
