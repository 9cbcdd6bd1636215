import {clamp, minBy} from 'es-toolkit';
import {FC, PropsWithChildren, useCallback, useMemo, useState} from 'react';
import {AccessibilityActionEvent, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {ChartLabel} from 'components/charts/ChartLabel';
import {ChartReadout} from 'components/charts/ChartReadout';
import {useCursorGesture} from 'components/charts/useCursorGesture';
import {Column} from 'components/core/Stack';
import {ChartGeometry} from 'domain/charts/chartGeometry';
import {readSeriesAt} from 'domain/charts/chartSeries';
import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {Units} from 'domain/units';

const TIME_LABEL_WIDTH = 160;
/** Keeps the time label inside the panel at both ends of the plot. */
const TIME_LABEL_INSET = 48;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface CursorMarkerProps {
  geometry: ChartGeometry;
  time: Instant;
  label: string;
}

const CursorMarker: FC<CursorMarkerProps> = ({geometry: {width, plot, timeScale}, time, label}) => {
  const x = timeScale(time);
  const labelLeft = clamp(x, TIME_LABEL_INSET, width - TIME_LABEL_INSET) - TIME_LABEL_WIDTH / 2;
  return (
    <>
      <Column background="text" style={{position: 'absolute', left: x - 1, top: plot.y, width: 2, height: plot.height}} />
      <ChartLabel
        text={label}
        color="surface"
        background="text"
        weight="bold"
        frame={{left: labelLeft, top: 0, width: TIME_LABEL_WIDTH, height: plot.y}}
      />
    </>
  );
};

interface ChartCursorProps extends PropsWithChildren {
  geometry: ChartGeometry;
  range: TimeRange;
  units: Units;
  now: Instant;
  description: string;
  formatTime: (time: Instant) => string;
  onPress?: () => void;
}

/** Owns the selected time. The plot is passed as `children`, so that moving the cursor does not render it again. */
export const ChartCursor: FC<ChartCursorProps> = ({geometry, range, units, now, description, formatTime, onPress, children}) => {
  const {series, timeScale} = geometry;
  const [selectedTime, setSelectedTime] = useState<Instant | null>(null);
  const time = clamp(selectedTime ?? now, range.start, range.end);

  const snapTimes = useMemo(() => [now, ...series.flatMap(({points}) => points.map(point => point.time))], [now, series]);
  const handleTouch = useCallback(
    ({x}: {x: number}) => {
      const touchedTime = timeScale.invert(x);
      const nearestTime = minBy(snapTimes, snapTime => Math.abs(snapTime - touchedTime)) ?? now;
      setSelectedTime(nearestTime === now ? null : nearestTime);
    },
    [now, snapTimes, timeScale],
  );
  const handleAccessibilityAction = useCallback(
    ({nativeEvent}: AccessibilityActionEvent) => setSelectedTime(time + (nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS)),
    [time],
  );
  const gesture = useCursorGesture(handleTouch, onPress);

  const readings = series.map(item => readSeriesAt(item, time, units));
  const readingsText = readings.map(({label, valueText, unitText}) => `${label} ${valueText}${unitText}`).join(', ');
  return (
    <Column gap={4}>
      <ChartReadout readings={readings} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={description}
          aria-valuetext={`${time === now ? 'Now' : formatTime(time)}: ${readingsText}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}>
          <View style={{pointerEvents: 'none'}}>
            {children}
            {time !== now && <CursorMarker geometry={geometry} time={time} label={formatTime(time)} />}
          </View>
        </View>
      </GestureDetector>
    </Column>
  );
};
