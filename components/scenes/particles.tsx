import {range} from 'es-toolkit';
import {FC} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AnimatedLayer} from 'components/scenes/AnimatedLayer';
import {createFallAnimation, createPulseAnimation} from 'components/scenes/animations';
import {SCENE_COLORS} from 'theme/sceneColors';

const TILE_HEIGHT = 140;
const TILE_COUNT = 3;
const STARS_PER_LAYER = 8;
const DOT_PATH = 'v0.1';

/** The far layer is thinner, fainter and slower than the near one, which gives depth. */
const LAYER_SCALES = [1, 0.65];

const PRECIPITATION_STYLES = {
  drizzle: {particlePath: 'v5', countPerTile: 14, strokeWidth: 1.3, opacity: 0.35, durationMs: 1100},
  rain: {particlePath: 'v14', countPerTile: 18, strokeWidth: 1.4, opacity: 0.3, durationMs: 480},
  ice: {particlePath: 'v7m0 5v0.1', countPerTile: 14, strokeWidth: 2, opacity: 0.35, durationMs: 650},
  snow: {particlePath: DOT_PATH, countPerTile: 13, strokeWidth: 5, opacity: 0.45, durationMs: 4500},
};
export type PrecipitationType = keyof typeof PRECIPITATION_STYLES;

/** Spreads points evenly over a rectangle with the R2 low-discrepancy sequence, plus a sine term that hides its lattice. */
const scatterPoints = (count: number, layerIndex: number, width: number, height: number): {x: number; y: number}[] =>
  range(layerIndex * count + 1, (layerIndex + 1) * count + 1).map(index => ({
    x: Math.round(((index * 0.754878) % 1) * width),
    y: Math.round(((index * 0.56984 + 0.15 * Math.sin(index * index)) % 1) * height),
  }));

interface PrecipitationProps {
  type: PrecipitationType;
}

/** Each layer repeats one tile and falls by that tile's height, so the loop has no visible restart. */
export const Precipitation: FC<PrecipitationProps> = ({type}) => {
  const {width} = useWindowDimensions();
  const {particlePath, countPerTile, strokeWidth, opacity, durationMs} = PRECIPITATION_STYLES[type];

  return LAYER_SCALES.map((scale, layerIndex) => {
    const points = scatterPoints(countPerTile, layerIndex, width, TILE_HEIGHT);
    const path = range(TILE_COUNT).flatMap(tileIndex => points.map(({x, y}) => `M${x} ${y + tileIndex * TILE_HEIGHT}${particlePath}`));
    return (
      <AnimatedLayer key={scale} animation={createFallAnimation(TILE_HEIGHT, durationMs / scale)} style={{left: 0, bottom: 0}}>
        <Svg width={width} height={TILE_COUNT * TILE_HEIGHT}>
          <Path
            d={path.join('')}
            stroke={SCENE_COLORS.highlight}
            strokeWidth={strokeWidth * scale}
            strokeOpacity={opacity * scale}
            strokeLinecap="round"
          />
        </Svg>
      </AnimatedLayer>
    );
  });
};

interface StarsProps {
  height: number;
}

/** Only in the right half of the sky: between the temperature's digits, a star would read as a decimal point. */
export const Stars: FC<StarsProps> = ({height}) => {
  const width = useWindowDimensions().width / 2;

  return LAYER_SCALES.map((scale, layerIndex) => {
    const path = scatterPoints(STARS_PER_LAYER, layerIndex, width, height).map(({x, y}) => `M${x} ${y}${DOT_PATH}`);
    return (
      <AnimatedLayer key={scale} animation={createPulseAnimation(2600 * scale)} style={{right: 0, top: 0}}>
        <Svg width={width} height={height}>
          <Path
            d={path.join('')}
            stroke={SCENE_COLORS.highlight}
            strokeWidth={2.2 * scale}
            strokeOpacity={0.7 * scale}
            strokeLinecap="round"
          />
        </Svg>
      </AnimatedLayer>
    );
  });
};
