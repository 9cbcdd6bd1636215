import {compact} from 'es-toolkit';
import {FC} from 'react';
import {ScrollView} from 'react-native';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {HourlyTemperatureLine} from 'components/dashboard/HourlyTemperatureLine';
import {formatRainChance, RainChance} from 'components/dashboard/RainChance';
import {useCardTitle} from 'components/dashboard/useCardTitle';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {Text} from 'components/text/Text';
import {isSunUp} from 'domain/astronomy/sunAltitude';
import {getCondition} from 'domain/condition';
import {listUpcomingHours} from 'domain/forecast';
import {OUTLOOK_HOUR_COUNT} from 'domain/summary/nextRain';
import {HOUR_MS} from 'domain/time/instant';
import {formatQuantity, getDisplayUnit} from 'domain/units';
import {useFontScale} from 'hooks/useFontScale';
import {useNow} from 'hooks/useNow';
import {useOpenDetail} from 'hooks/useOpenDetail';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

const MIN_COLUMN_WIDTH = 41;
const LABEL_CHARACTER_WIDTH = 9;

export const HourlyCard: FC<CardProps> = ({card, location, forecast}) => {
  const title = useCardTitle('Hourly', {card, location, forecast});
  const openDetail = useOpenDetail('temperature', card.options.provider);
  const now = useNow();
  const units = useUnits();
  const {formatHour} = useTimeFormatter(location.timezone);

  const hours = listUpcomingHours(forecast, now)
    .slice(0, OUTLOOK_HOUR_COUNT)
    .map(hour => {
      const isNow = hour.time <= now;
      const isDaytime = isSunUp(isNow ? now : hour.time + HOUR_MS / 2, location);
      const label = isNow ? 'Now' : formatHour(hour.time);
      const values = [getCondition(hour.weatherCode, isDaytime)?.label, formatQuantity(hour.temp, 'temp', units)];
      const description = `${label}: ${compact(values).join(', ')}, rain chance ${formatRainChance(hour.rainProb)}`;
      return {...hour, isNow, isDaytime, label, description};
    });
  const width = Math.max(MIN_COLUMN_WIDTH, ...hours.map(({label}) => label.length * LABEL_CHARACTER_WIDTH)) * useFontScale();

  return (
    <Panel>
      <PanelHeader title={title} detail={`${getDisplayUnit('temp', units).label} and rain chance`} onPress={openDetail} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={{marginHorizontal: -16}}>
        <Touchable accessible={false} role="none" onPress={openDetail} style={{paddingHorizontal: 8}}>
          <Row>
            {hours.map(({time, weatherCode, isNow, isDaytime, label, description}) => (
              <Column key={time} accessible aria-label={description} align="center" gap={4} paddingVertical={2} style={{width}}>
                <Text variant="footnote" weight={isNow ? 'black' : 'regular'} color={isNow ? 'text' : 'textSecondary'}>
                  {label}
                </Text>
                <WeatherIcon weatherCode={weatherCode} isDaytime={isDaytime} />
              </Column>
            ))}
          </Row>
          <Column aria-hidden gap={2}>
            <HourlyTemperatureLine temps={hours.map(hour => hour.temp)} columnWidth={width} />
            <Row>
              {hours.map(({time, rainProb}) => (
                <RainChance key={time} rainProb={rainProb} style={{width, textAlign: 'center'}} />
              ))}
            </Row>
          </Column>
        </Touchable>
      </ScrollView>
    </Panel>
  );
};
