import {scaleLinear} from 'd3-scale';
import {FC, useCallback, useMemo} from 'react';
import {AccessibilityActionEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {useCursorGesture} from 'components/charts/useCursorGesture';
import {Column, Row} from 'components/core/Stack';
import {LAYER_DEFINITIONS} from 'components/map/layerDefinitions';
import {ScaleLabel} from 'components/map/ScaleLabel';
import {THUMB_RADIUS, TimelineTrack} from 'components/map/TimelineTrack';
import {Text} from 'components/text/Text';
import {findNearestInTime} from 'domain/map/mapLayer';
import {Timeline, TIMELINE_RADIUS_MS, TimelineStep} from 'domain/map/timeline';
import {Instant} from 'domain/time/instant';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

const TICK_LABELS = ['−2 h', '−1 h', 'Now', '+1 h', '+2 h'];
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface TimelineScrubberProps {
  timeline: Timeline;
  step: TimelineStep;
  timezone: string;
  onSelectTime: (time: Instant) => void;
}

export const TimelineScrubber: FC<TimelineScrubberProps> = ({timeline: {layerId, steps}, step, timezone, onSelectTime}) => {
  const now = useNow();
  const {width, onLayout} = useLayoutWidth();
  const timeText = useTimeFormatter(timezone).formatTime(step.time);
  const {pastLabel, futureLabel} = LAYER_DEFINITIONS[layerId];
  const timeScale = useMemo(
    () => scaleLinear([now - TIMELINE_RADIUS_MS, now + TIMELINE_RADIUS_MS], [THUMB_RADIUS, width - THUMB_RADIUS]).clamp(true),
    [now, width],
  );

  const handleTouch = useCallback(
    ({x}: {x: number}) => onSelectTime(findNearestInTime(steps, timeScale.invert(x))?.time ?? now),
    [onSelectTime, steps, timeScale, now],
  );
  const handleAccessibilityAction = useCallback(
    ({nativeEvent: {actionName}}: AccessibilityActionEvent) =>
      onSelectTime((steps[steps.indexOf(step) + (actionName === 'increment' ? 1 : -1)] ?? step).time),
    [onSelectTime, steps, step],
  );

  return (
    <GestureDetector gesture={useCursorGesture(handleTouch)}>
      <Column
        accessible
        accessibilityRole="adjustable"
        aria-label="Timeline"
        aria-valuetext={`${timeText}, ${step.isObserved ? pastLabel : futureLabel}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}>
        <Row gap={4}>
          <ScaleLabel weight="bold" color={step.isObserved ? 'primary' : 'textSecondary'} style={{flex: 1}}>
            {pastLabel}
          </ScaleLabel>
          <Text variant="label" weight="black" maxFontSizeMultiplier={1.2}>
            {timeText}
          </Text>
          <ScaleLabel weight="bold" color={step.isObserved ? 'textSecondary' : 'primary'} align="right" style={{flex: 1}}>
            {futureLabel}
          </ScaleLabel>
        </Row>
        <TimelineTrack steps={steps} selectedTime={step.time} width={width} getX={timeScale} />
        <Row justify="space-between">
          {TICK_LABELS.map(label => (
            <ScaleLabel key={label}>{label}</ScaleLabel>
          ))}
        </Row>
      </Column>
    </GestureDetector>
  );
};
