import {FC} from 'react';

import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {Text} from 'components/text/Text';
import {formatCompassDirection} from 'domain/compass';
import {DetailVariable} from 'domain/detailVariable';
import {getLocalDate} from 'domain/time/localDate';
import {formatQuantity, Quantity} from 'domain/units';
import {listUpcomingDays} from 'domain/upcomingDays';
import {useCurrentWeather} from 'hooks/useCurrentWeather';
import {useFontScale} from 'hooks/useFontScale';
import {useNow} from 'hooks/useNow';
import {useOpenDetail} from 'hooks/useOpenDetail';
import {useUnits} from 'hooks/useUnits';

const MIN_MEASUREMENT_WIDTH = 46;

interface MeasurementProps {
  label: string;
  value: number | null | undefined;
  quantity: Quantity;
  detailVariable: DetailVariable;
}

const Measurement: FC<MeasurementProps> = ({label, value = null, quantity, detailVariable}) => {
  const openDetail = useOpenDetail(detailVariable);
  const minWidth = MIN_MEASUREMENT_WIDTH * useFontScale();
  const text = formatQuantity(value, quantity, useUnits());

  return (
    <Touchable aria-label={`${label} ${text}`} onPress={openDetail} style={{minWidth}}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" weight="bold">
        {text}
      </Text>
    </Touchable>
  );
};

export const CurrentCard: FC<CardProps> = ({location, forecast}) => {
  const units = useUnits();
  const openDetail = useOpenDetail('temperature');
  const {hour, temp, condition} = useCurrentWeather(location, forecast);
  const now = useNow();
  const today = getLocalDate(now, location.timezone);
  const day = listUpcomingDays(forecast, now, location.timezone).find(({date}) => date === today);
  const windDir = hour?.windDir ?? null;
  const formatTemp = (value: number | null = null): string => formatQuantity(value, 'temp', units);
  const extremesText = `High\u00A0${formatTemp(day?.tempMax)} · Low\u00A0${formatTemp(day?.tempMin)}`;

  return (
    <Column>
      <Touchable onPress={openDetail}>
        <Text variant="hero" allowFontScaling={false}>
          {formatTemp(temp)}
        </Text>
        <Text>
          {condition && <Text weight="bold">{`${condition.label} · `}</Text>}
          {day?.isPartial ? `Rest of today: ${extremesText.toLowerCase()}` : extremesText}
        </Text>
      </Touchable>
      <Row justify="space-between" wrap style={{columnGap: 4, marginVertical: 6}}>
        <Measurement label="Feels like" value={hour?.apparentTemp} quantity="temp" detailVariable="temperature" />
        <Measurement
          label={windDir === null ? 'Wind' : `Wind ${formatCompassDirection(windDir)}`}
          value={hour?.wind}
          quantity="wind"
          detailVariable="wind"
        />
        <Measurement label="Humidity" value={hour?.humidity} quantity="percent" detailVariable="rain" />
        <Measurement label="UV" value={hour?.uv} quantity="index" detailVariable="uv" />
        <Measurement label="Pressure" value={hour?.pressure} quantity="pressure" detailVariable="pressure" />
      </Row>
    </Column>
  );
};
