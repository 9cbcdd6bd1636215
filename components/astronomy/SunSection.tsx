import {FC, memo} from 'react';

import {AstronomyDayProps} from 'components/astronomy/AstronomyDayProps';
import {LabelledValue} from 'components/astronomy/LabelledValue';
import {LightTable} from 'components/astronomy/LightTable';
import {LightTimeline} from 'components/astronomy/LightTimeline';
import {SunPath} from 'components/astronomy/SunPath';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';
import {describeMissingSunEvents, formatDaylightDuration} from 'domain/astronomy/astronomyText';
import {computeSunEvents} from 'domain/astronomy/sunEvents';
import {useEventFormatter} from 'hooks/useEventFormatter';

export const SunSection: FC<AstronomyDayProps> = memo(function SunSection({date, location}: AstronomyDayProps) {
  const {formatEvent, formatPeriod} = useEventFormatter(date, location.timezone);
  // The values wrap onto several lines with large text.
  const isLeftAligned = useIsLargeTextLayout();
  const events = computeSunEvents(date, location.timezone, location);
  const note = describeMissingSunEvents(events);

  return (
    <>
      <Row justify="space-between" align="flex-start" gap={8} wrap>
        <LabelledValue label="Sunrise" value={formatEvent(events.sunrise)} variant="title" />
        <LabelledValue
          label="Daylight"
          value={formatDaylightDuration(events.daylightMs)}
          weight="regular"
          align={isLeftAligned ? 'left' : 'center'}
        />
        <LabelledValue label="Sunset" value={formatEvent(events.sunset)} variant="title" align={isLeftAligned ? 'left' : 'right'} />
      </Row>
      {note !== null && (
        <Text variant="label" color="textSecondary" align="center">
          {note}
        </Text>
      )}
      <SunPath date={date} location={location} height={130} hasHorizonLabel />
      <LightTimeline date={date} location={location} />
      <LightTable lightPeriods={events.lightPeriods} formatPeriod={formatPeriod} />
    </>
  );
});
