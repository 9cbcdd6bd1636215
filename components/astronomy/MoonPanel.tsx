import {FC, memo} from 'react';
import {Divider} from 'react-native-paper';

import {AstronomyDayProps} from 'components/astronomy/AstronomyDayProps';
import {LabelledValue} from 'components/astronomy/LabelledValue';
import {MoonPhaseIcon} from 'components/astronomy/MoonPhaseIcon';
import {Panel} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {computeMoonEvents, computeMoonPhase, listNextPrincipalPhases} from 'domain/astronomy/moonEvents';
import {getDayRange, getLocalDate} from 'domain/time/localDate';
import {formatDayAndMonth} from 'domain/time/timeFormatter';
import {useEventFormatter} from 'hooks/useEventFormatter';

const NextPhases: FC<AstronomyDayProps> = ({date, location: {lat, timezone}}) => (
  <Row gap={8} justify="space-around" wrap>
    {listNextPrincipalPhases(getDayRange(date, timezone).end).map(({name, phaseAngle, time}) => (
      <Column key={name} accessible align="center" gap={2}>
        <MoonPhaseIcon phaseAngle={phaseAngle} lat={lat} size={24} />
        <Text variant="caption" color="textSecondary">
          {name.replace(' moon', '')}
        </Text>
        <Text variant="footnote" weight="bold">
          {formatDayAndMonth(getLocalDate(time, timezone))}
        </Text>
      </Column>
    ))}
  </Row>
);

export const MoonPanel: FC<AstronomyDayProps> = memo(function MoonPanel({date, location}: AstronomyDayProps) {
  const {formatEvent} = useEventFormatter(date, location.timezone);
  const {name, phaseAngle, illuminationPercent} = computeMoonPhase(date, location.timezone);
  const {moonrise, moonset, isUpAllDay} = computeMoonEvents(date, location.timezone, location);

  return (
    <Panel gap={12}>
      <Row gap={16}>
        <MoonPhaseIcon phaseAngle={phaseAngle} lat={location.lat} size={76} />
        <Column flex={1} gap={4}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Row justify="space-between" gap={8} wrap>
            <LabelledValue label="Illuminated" value={`${Math.round(illuminationPercent)}%`} />
            <LabelledValue label="Moonrise" value={formatEvent(moonrise)} />
            <LabelledValue label="Moonset" value={formatEvent(moonset)} />
          </Row>
          {moonrise === null && moonset === null && (
            <Text variant="footnote" color="textSecondary">{`The moon stays ${isUpAllDay ? 'above' : 'below'} the horizon all day.`}</Text>
          )}
        </Column>
      </Row>
      <Divider />
      <NextPhases date={date} location={location} />
    </Panel>
  );
});
