import {upperFirst} from 'es-toolkit';
import {FC, Fragment, PropsWithChildren} from 'react';
import {Divider} from 'react-native-paper';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {TemperatureRangeBar} from 'components/forecast/TemperatureRangeBar';
import {WeatherIcon} from 'components/forecast/WeatherIcon';
import {Text} from 'components/text/Text';
import {DailyRow, DETAIL_DAY_COUNT, listDailyRows} from 'domain/details/dailyRows';
import {DetailDefinition} from 'domain/details/detailDefinitions';
import {formatTitleWithUnit} from 'domain/details/detailSeries';
import {findHourAt, Forecast} from 'domain/forecast';
import {getLocalDate} from 'domain/time/localDate';
import {useFontScale} from 'hooks/useFontScale';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';

const BAR_HEIGHT = 6;
const CHARACTER_WIDTH = 7.5;
const COLUMN_PADDING = 11;

const ValueBar: FC<Pick<DailyRow, 'barPercent'>> = ({barPercent}) => (
  <Column flex={1} background="surfaceVariant" radius="pill">
    {barPercent !== null && <Column background="primary" radius="pill" style={{height: BAR_HEIGHT, width: `${barPercent}%`}} />}
  </Column>
);

interface DailyListRowProps extends PropsWithChildren {
  row: DailyRow;
  rows: DailyRow[];
}

const DailyListRow: FC<DailyListRowProps> = ({row, rows, children}) => {
  const fontScale = useFontScale();
  // A column is as wide as its longest text, so that the bars of all rows have one scale.
  const getColumnWidth = (getText: (row: DailyRow) => string | undefined): number =>
    fontScale * (COLUMN_PADDING + CHARACTER_WIDTH * Math.max(...rows.map(otherRow => getText(otherRow)?.length ?? 0)));

  return (
    <Row accessible aria-label={row.description} gap={8} paddingVertical={8} wrap>
      <Row gap={4} wrap style={{flexShrink: 1}}>
        <Text variant="label" weight="bold" style={{width: 54 * fontScale}}>
          {row.label}
        </Text>
        <WeatherIcon weatherCode={row.day.weatherCode} />
        {row.noteTexts.map((text, index) => (
          <Text
            key={index}
            variant="label"
            color="textSecondary"
            align="right"
            style={{minWidth: getColumnWidth(({noteTexts}) => noteTexts[index])}}>
            {text}
          </Text>
        ))}
      </Row>
      <Row gap={4} style={{flexGrow: 1, flexBasis: 80 * fontScale}}>
        {children}
        <Text weight="bold" align="right" style={{minWidth: getColumnWidth(({valueText}) => valueText)}}>
          {row.valueText}
        </Text>
      </Row>
    </Row>
  );
};

interface DailyListProps {
  definition: DetailDefinition;
  forecast: Forecast;
  timezone: string;
}

export const DailyList: FC<DailyListProps> = ({definition, forecast, timezone}) => {
  const now = useNow();
  const units = useUnits();
  const today = getLocalDate(now, timezone);
  const rows = listDailyRows(definition, forecast, {now, timezone, units});
  const days = rows.map(({day}) => day);
  const title = formatTitleWithUnit(rows.length === 1 ? '1 day' : `${rows.length} days`, definition.quantity, units);
  const caption = [...definition.dailyNotes, definition.dailyValue].map(({label}) => label).join(', ');

  return (
    <Panel style={{paddingBottom: 8}}>
      <PanelHeader title={title} detail={upperFirst(caption)} />
      <Column>
        {rows.map((row, index) => (
          <Fragment key={row.day.date}>
            {index > 0 && <Divider />}
            <DailyListRow row={row} rows={rows}>
              {definition.quantity === 'temp' ? (
                <TemperatureRangeBar
                  day={row.day}
                  days={days}
                  currentTemp={row.day.date === today ? findHourAt(forecast, now)?.temp : null}
                />
              ) : (
                <ValueBar barPercent={row.barPercent} />
              )}
            </DailyListRow>
          </Fragment>
        ))}
      </Column>
      {rows.length < DETAIL_DAY_COUNT && (
        <Text variant="footnote" color="textSecondary">
          This forecast reaches no further.
        </Text>
      )}
    </Panel>
  );
};
