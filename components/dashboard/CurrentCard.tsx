import {FC} from 'react';

import {Column, Row} from 'components/core/Stack';
import {CardProps} from 'components/dashboard/CardProps';
import {Text} from 'components/text/Text';
import {isSunUp} from 'domain/astronomy/sunAltitude';
import {getCondition} from 'domain/condition';
import {findHourAt, ForecastHour} from 'domain/forecast';
import {getLocalDate} from 'domain/time/localDate';
import {formatQuantity, Quantity} from 'domain/units';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';

const MEASUREMENTS: {label: string; field: keyof ForecastHour; quantity: Quantity}[] = [
  {label: 'Wind', field: 'wind', quantity: 'wind'},
  {label: 'Humidity', field: 'humidity', quantity: 'percent'},
  {label: 'UV', field: 'uv', quantity: 'index'},
  {label: 'Pressure', field: 'pressure', quantity: 'pressure'},
];

export const CurrentCard: FC<CardProps> = ({location, forecast}) => {
  const now = useNow();
  const units = useUnits();
  const hour = findHourAt(forecast, now);
  const today = getLocalDate(now, location.timezone);
  const day = forecast.daily.find(({date}) => date === today);
  const condition = getCondition(hour?.weatherCode ?? null, isSunUp(now, location));
  const formatTemp = (temp: number | null = null): string => formatQuantity(temp, 'temp', units);

  return (
    <Column gap={4}>
      <Text variant="hero" allowFontScaling={false}>
        {formatTemp(hour?.temp)}
      </Text>
      <Text>
        {condition && <Text weight="bold">{`${condition.label} · `}</Text>}
        {`High ${formatTemp(day?.tempMax)} · Low ${formatTemp(day?.tempMin)}`}
      </Text>
      <Row wrap style={{columnGap: 24}}>
        {MEASUREMENTS.map(({label, field, quantity}) => (
          <Column key={field}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label" weight="bold">
              {formatQuantity(hour?.[field] ?? null, quantity, units)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
};
