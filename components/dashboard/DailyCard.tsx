import {compact} from 'es-toolkit';
import {FC, Fragment} from 'react';
import {Divider} from 'react-native-paper';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {formatRainChance, RainChance} from 'components/dashboard/RainChance';
import {useCardTitle} from 'components/dashboard/useCardTitle';
import {TemperatureRangeBar} from 'components/forecast/TemperatureRangeBar';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {Text} from 'components/text/Text';
import {getCondition} from 'domain/condition';
import {findHourAt} from 'domain/forecast';
import {getLocalDate, LocalDate} from 'domain/time/localDate';
import {formatQuantity} from 'domain/units';
import {formatDayLabel, listUpcomingDays, UpcomingDay} from 'domain/upcomingDays';
import {useFontScale} from 'hooks/useFontScale';
import {useNow} from 'hooks/useNow';
import {useOpenDetail} from 'hooks/useOpenDetail';
import {useUnits} from 'hooks/useUnits';

const MAX_DAY_COUNT = 14;

interface DailyRowProps {
  day: UpcomingDay;
  days: UpcomingDay[];
  today: LocalDate;
  currentTemp: number | null;
}

const DailyRow: FC<DailyRowProps> = ({day, days, today, currentTemp}) => {
  const units = useUnits();
  const fontScale = useFontScale();
  const isToday = day.date === today;
  const label = formatDayLabel(day, today);
  const low = formatQuantity(day.tempMin, 'temp', units);
  const high = formatQuantity(day.tempMax, 'temp', units);
  const values = [
    getCondition(day.weatherCode, true)?.label,
    `low ${low}`,
    `high ${high}`,
    `rain chance ${formatRainChance(day.rainProb)}`,
  ];

  return (
    <Row
      accessible
      aria-label={`${label}: ${compact(values).join(', ')}`}
      paddingVertical={4}
      wrap
      style={{minHeight: 38, alignContent: 'center'}}>
      <Row gap={4}>
        <Text variant="label" weight="bold" style={{width: 54 * fontScale}}>
          {label}
        </Text>
        <WeatherIcon weatherCode={day.weatherCode} />
        <RainChance rainProb={day.rainProb} style={{width: 38 * fontScale}} />
      </Row>
      <Row gap={8} style={{flexGrow: 1, flexBasis: 115 * fontScale}}>
        <Text color="textSecondary" align="right" style={{width: 36 * fontScale}}>
          {low}
        </Text>
        <TemperatureRangeBar day={day} days={days} currentTemp={isToday ? currentTemp : null} />
        <Text weight="bold" align="right" style={{width: 36 * fontScale}}>
          {high}
        </Text>
      </Row>
    </Row>
  );
};

export const DailyCard: FC<CardProps> = ({card, location, forecast}) => {
  const title = useCardTitle('Daily', {card, location, forecast});
  const openDetail = useOpenDetail('temperature', card.options.provider);
  const now = useNow();
  const today = getLocalDate(now, location.timezone);
  const days = listUpcomingDays(forecast, now, location.timezone).slice(0, MAX_DAY_COUNT);
  const currentTemp = findHourAt(forecast, now)?.temp ?? null;

  return (
    <Panel style={{paddingBottom: 8}}>
      <PanelHeader title={title} detail={days.length === 1 ? '1 day' : `${days.length} days`} onPress={openDetail} />
      <Touchable accessible={false} role="none" onPress={openDetail}>
        {days.map((day, index) => (
          <Fragment key={day.date}>
            {index > 0 && <Divider />}
            <DailyRow day={day} days={days} today={today} currentTemp={currentTemp} />
          </Fragment>
        ))}
      </Touchable>
    </Panel>
  );
};
