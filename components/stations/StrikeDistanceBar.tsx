import {FC} from 'react';
import {DimensionValue} from 'react-native';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {formatDistanceKm} from 'domain/units';
import {useUnits} from 'hooks/useUnits';

const SENSOR_RANGE_KM = 40;
const MARKER_SIZE = 22;
const TRACK_HEIGHT = 6;

const getPosition = (distanceKm: number): DimensionValue => `${(100 * Math.min(distanceKm, SENSOR_RANGE_KM)) / SENSOR_RANGE_KM}%`;

interface StrikeDistanceBarProps {
  strikeKm: number;
  alertKm: number | null;
}

/** Hidden from screen readers, because the panel's text has the same values. */
export const StrikeDistanceBar: FC<StrikeDistanceBarProps> = ({strikeKm, alertKm}) => {
  const units = useUnits();
  return (
    <Column aria-hidden gap={2}>
      <Column justify="center" style={{height: MARKER_SIZE}}>
        <Column background="divider" radius="pill">
          <Column background="statusLimit" radius="pill" style={{height: TRACK_HEIGHT, width: getPosition(alertKm ?? 0)}} />
        </Column>
        <Column
          align="center"
          justify="center"
          background="text"
          radius="pill"
          style={{
            position: 'absolute',
            left: getPosition(strikeKm),
            marginLeft: -MARKER_SIZE / 2,
            width: MARKER_SIZE,
            height: MARKER_SIZE,
          }}>
          <Icon name="lightning-bolt" size={14} color="surface" />
        </Column>
      </Column>
      <Row justify="space-between">
        {[0, SENSOR_RANGE_KM].map(distanceKm => (
          <Text key={distanceKm} variant="footnote" color="textSecondary">
            {formatDistanceKm(distanceKm, units)}
          </Text>
        ))}
      </Row>
    </Column>
  );
};
