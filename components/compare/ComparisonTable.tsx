import {FC, Fragment} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Divider} from 'react-native-paper';

import {SeriesSwatch} from 'components/charts/SeriesMarks';
import {Panel} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {
  COMPARED_VARIABLES,
  compareDay,
  ComparedForecast,
  ComparedVariable,
  getDisplayedMinLargeGap,
  listComparisonDates,
} from 'domain/details/providerComparison';
import {LocalDate} from 'domain/time/localDate';
import {formatWeekday} from 'domain/time/timeFormatter';
import {formatNumber, formatQuantity, getDisplayUnit} from 'domain/units';
import {useFontScale} from 'hooks/useFontScale';
import {useUnits} from 'hooks/useUnits';
import {SERIES_STYLES} from 'theme/seriesStyles';

const DAY_COLUMN_WIDTH = 42;
const MIN_VALUE_COLUMN_WIDTH = 42;
/** The screen's margins, the panel's padding and the gaps between the column groups. */
const TABLE_INSET = 66;

interface ColumnGroupProps {
  forecasts: ComparedForecast[];
  variable: ComparedVariable;
}

const ColumnGroupHeader: FC<ColumnGroupProps> = ({forecasts, variable}) => (
  <Column flex={1} gap={2}>
    <Text variant="footnote" color="textSecondary" align="center">
      <Text variant="footnote" weight="black">{`${variable.columnTitle} `}</Text>
      {getDisplayUnit(variable.quantity, useUnits()).label}
    </Text>
    <Row align="flex-end">
      {forecasts.map(({name, appearance}) => (
        <Column key={name} flex={1} align="center">
          <Text variant="caption" weight="bold" color={SERIES_STYLES[appearance].color} align="center" style={styles.providerName}>
            {name}
          </Text>
          <SeriesSwatch appearance={appearance} />
        </Column>
      ))}
    </Row>
  </Column>
);

interface DayCellsProps extends ColumnGroupProps {
  date: LocalDate;
  dayLabel: string;
}

const DayCells: FC<DayCellsProps> = ({forecasts, variable, date, dayLabel}) => {
  const units = useUnits();
  const {values, isLargeGap} = compareDay(forecasts, variable, date, units);
  const valueTexts = forecasts.map(({name}, index) => `${name} ${formatQuantity(values[index] ?? null, variable.quantity, units)}`);
  const color = isLargeGap ? 'onWarningContainer' : 'text';

  return (
    <Row
      accessible
      aria-label={`${dayLabel}, ${variable.columnTitle}: ${valueTexts.join(', ')}${isLargeGap ? ', large gap' : ''}`}
      flex={1}
      radius="badge"
      paddingVertical={4}
      background={isLargeGap ? 'warningContainer' : undefined}>
      {values.map((value, index) => (
        <Column key={index} flex={1} justify="center">
          {isLargeGap && index > 0 && (
            <Text variant="label" color={color} align="center" style={styles.gapMark}>
              ≠
            </Text>
          )}
          <Text weight={isLargeGap ? 'black' : 'regular'} color={color} align="center">
            {formatNumber(value, variable.quantity, units)}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

interface ComparisonTableProps extends ColumnGroupProps {
  today: LocalDate;
}

/** Each provider's daily peaks. Shows only `variable` when the columns of all variables do not fit. */
export const ComparisonTable: FC<ComparisonTableProps> = ({forecasts, variable: selectedVariable, today}) => {
  const units = useUnits();
  const fontScale = useFontScale();
  const fullWidth = fontScale * (DAY_COLUMN_WIDTH + COMPARED_VARIABLES.length * forecasts.length * MIN_VALUE_COLUMN_WIDTH);
  const variables = fullWidth <= useWindowDimensions().width - TABLE_INSET ? COMPARED_VARIABLES : [selectedVariable];
  const dayColumnStyle = {width: DAY_COLUMN_WIDTH * fontScale};
  const gapTexts = variables.map(
    variable => `${getDisplayedMinLargeGap(variable, units)}${getDisplayUnit(variable.quantity, units).suffix}`,
  );

  return (
    <Panel gap={4} style={{paddingRight: 6}}>
      <Row aria-hidden gap={4} align="flex-end">
        <Column style={dayColumnStyle} />
        {variables.map(variable => (
          <ColumnGroupHeader key={variable.title} forecasts={forecasts} variable={variable} />
        ))}
      </Row>
      <Divider />
      {listComparisonDates(today).map(date => {
        const dayLabel = date === today ? 'Today' : formatWeekday(date);
        return (
          <Fragment key={date}>
            <Row gap={4}>
              <Text aria-hidden variant="label" weight="bold" style={dayColumnStyle}>
                {dayLabel}
              </Text>
              {variables.map(variable => (
                <DayCells key={variable.title} forecasts={forecasts} variable={variable} date={date} dayLabel={dayLabel} />
              ))}
            </Row>
            <Divider />
          </Fragment>
        );
      })}
      <Text variant="footnote" color="textSecondary">
        {`Each day's peak. ≠ marks a gap of at least ${gapTexts.join(' or ')}. A dash means no forecast for the whole day.`}
      </Text>
    </Panel>
  );
};

const styles = StyleSheet.create({
  providerName: {fontSize: 10.5, lineHeight: 13},
  gapMark: {position: 'absolute', left: -12, width: 24},
});
