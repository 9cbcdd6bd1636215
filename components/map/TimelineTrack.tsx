import {FC} from 'react';
import Svg, {Circle, Line} from 'react-native-svg';

import {TimelineStep} from 'domain/map/timeline';
import {Instant} from 'domain/time/instant';
import {useTheme} from 'hooks/useTheme';

export const THUMB_RADIUS = 12;
const LINE_WIDTH = 4;
const LINE_PROPS = {y1: THUMB_RADIUS, y2: THUMB_RADIUS, strokeWidth: LINE_WIDTH};

interface TimelineTrackProps {
  steps: TimelineStep[];
  selectedTime: Instant;
  width: number;
  getX: (time: Instant) => number;
}

/** Solid over observations, dashed over forecasts, and faint where the layer has no steps. */
export const TimelineTrack: FC<TimelineTrackProps> = ({steps, selectedTime, width, getX}) => {
  const {colors} = useTheme();
  const startTime = steps[0]?.time ?? selectedTime;
  const forecastStartX = getX(steps.findLast(step => step.isObserved)?.time ?? startTime);
  const endX = getX(steps.at(-1)?.time ?? selectedTime);

  return (
    <Svg width={width} height={2 * THUMB_RADIUS}>
      <Line {...LINE_PROPS} x1={THUMB_RADIUS} x2={width - THUMB_RADIUS} stroke={colors.divider} strokeWidth={1} />
      <Line {...LINE_PROPS} x1={forecastStartX} x2={endX} stroke={colors.outline} strokeDasharray={[LINE_WIDTH, LINE_WIDTH]} />
      <Line {...LINE_PROPS} x1={getX(startTime)} x2={forecastStartX} stroke={colors.primary} />
      <Circle
        cx={getX(selectedTime)}
        cy={THUMB_RADIUS}
        r={THUMB_RADIUS - LINE_WIDTH / 2}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={LINE_WIDTH}
      />
    </Svg>
  );
};
