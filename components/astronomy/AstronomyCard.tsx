import {useNavigation} from '@react-navigation/native';
import {FC, useCallback, useMemo} from 'react';

import {LabelledValue} from 'components/astronomy/LabelledValue';
import {MoonPhaseIcon} from 'components/astronomy/MoonPhaseIcon';
import {SunPath} from 'components/astronomy/SunPath';
import {Panel, PanelHeader} from 'components/content/Panel';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {describeNextGoldenHour} from 'domain/astronomy/astronomyText';
import {computeMoonPhase} from 'domain/astronomy/moonEvents';
import {computeSunEvents} from 'domain/astronomy/sunEvents';
import {getLocalDate} from 'domain/time/localDate';
import {useEventFormatter} from 'hooks/useEventFormatter';
import {useFontScale} from 'hooks/useFontScale';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {RootNavigation} from 'routes';

const MIN_COLUMN_WIDTH = 116;

export const AstronomyCard: FC<CardProps> = ({location}) => {
  const {timezone} = location;
  const now = useNow();
  const today = getLocalDate(now, timezone);
  const {formatEvent} = useEventFormatter(today, timezone);
  const {sunrise, sunset} = useMemo(() => computeSunEvents(today, timezone, location), [today, timezone, location]);
  const moonPhase = useMemo(() => computeMoonPhase(today, timezone), [today, timezone]);
  const goldenHourText = describeNextGoldenHour(now, location, useTimeFormatter(timezone));
  const flexBasis = MIN_COLUMN_WIDTH * useFontScale();
  const navigation = useNavigation<RootNavigation>();
  const handlePress = useCallback(() => navigation.navigate('astronomy'), [navigation]);

  return (
    <Panel>
      <PanelHeader title="Astronomy" onPress={handlePress} />
      <Touchable role="none" accessible={false} onPress={handlePress}>
        <Row gap={16} wrap>
          <Column style={{flexGrow: 1, flexBasis}}>
            <SunPath date={today} location={location} height={64} />
            <Row justify="space-between" gap={4}>
              <LabelledValue label="Sunrise" value={formatEvent(sunrise)} variant="label" />
              <LabelledValue label="Sunset" value={formatEvent(sunset)} variant="label" align="right" />
            </Row>
          </Column>
          <Column gap={12} style={{flexGrow: 3, flexBasis}}>
            <Row gap={8}>
              <Icon name="weather-sunset" size={28} color="statusLimit" />
              <LabelledValue label="Golden hour" value={goldenHourText} variant="label" />
            </Row>
            <Row gap={8}>
              <MoonPhaseIcon phaseAngle={moonPhase.phaseAngle} lat={location.lat} size={28} />
              <LabelledValue label={moonPhase.name} value={`${Math.round(moonPhase.illuminationPercent)}% lit`} variant="label" />
            </Row>
          </Column>
        </Row>
      </Touchable>
    </Panel>
  );
};
