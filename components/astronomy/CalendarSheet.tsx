import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {chunk, range} from 'es-toolkit';
import {FC, useCallback, useState} from 'react';

import {Button} from 'components/content/Button';
import {IconButton} from 'components/content/IconButton';
import {Sheet} from 'components/content/Sheet';
import {IconName} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {RadioTarget} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {addDays, getWeekdayIndex, LocalDate} from 'domain/time/localDate';
import {formatWeekday} from 'domain/time/timeFormatter';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

const DAYS_PER_WEEK = 7;
/** Enough for any month. A constant count keeps the sheet's buttons in place. */
const WEEK_COUNT = 6;
/** Larger two-digit days leave no gap between the columns on a 320 pt screen. */
const MAX_DAY_FONT_SCALE = 1.5;

interface CalendarProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

interface MonthGridProps extends CalendarProps {
  /** YYYY-MM */
  month: string;
}

const MonthGrid: FC<MonthGridProps> = ({month, value, onChange}) => {
  const {colors} = useTheme();
  const daysSinceMonday = (getWeekdayIndex(`${month}-01`) + 6) % DAYS_PER_WEEK;
  const dates = range(WEEK_COUNT * DAYS_PER_WEEK).map(index => addDays(`${month}-01`, index - daysSinceMonday));

  // The negative margin lets seven 44 pt targets fit on a 320 pt screen.
  return (
    <Column role="radiogroup" aria-label="Date" style={{marginHorizontal: -10}}>
      <Row aria-hidden>
        {dates.slice(0, DAYS_PER_WEEK).map(date => (
          <Text key={date} variant="caption" color="textSecondary" align="center" style={{flex: 1}}>
            {formatWeekday(date).slice(0, 2)}
          </Text>
        ))}
      </Row>
      {chunk(dates, DAYS_PER_WEEK).map(week => (
        <Row key={week[0]}>
          {week.map(date => {
            const isSelected = date === value;
            const unselectedColor = date.startsWith(month) ? 'text' : 'textSecondary';
            return (
              <RadioTarget
                key={date}
                option={{value: date, label: format(parseISO(date), 'EEEE d MMMM yyyy')}}
                isSelected={isSelected}
                onSelect={onChange}
                style={[{flex: 1, borderRadius: RADII.control}, isSelected && {backgroundColor: colors.primary}]}>
                <Text
                  align="center"
                  weight={date.startsWith(month) ? 'bold' : 'regular'}
                  color={isSelected ? 'onPrimary' : unselectedColor}
                  maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
                  {Number(date.slice(-2))}
                </Text>
              </RadioTarget>
            );
          })}
        </Row>
      ))}
    </Column>
  );
};

interface MonthStepButtonProps {
  icon: IconName;
  label: string;
  monthCount: number;
  onStep: (monthCount: number) => void;
}

const MonthStepButton: FC<MonthStepButtonProps> = ({monthCount, onStep, ...buttonProps}) => {
  const handlePress = useCallback(() => onStep(monthCount), [monthCount, onStep]);
  return <IconButton {...buttonProps} onPress={handlePress} />;
};

interface CalendarSheetProps extends CalendarProps {
  today: LocalDate;
  onClose: () => void;
}

export const CalendarSheet: FC<CalendarSheetProps> = ({value, today, onChange, onClose}) => {
  const [visibleMonth, setVisibleMonth] = useState(() => parseISO(value));
  const handleStep = useCallback((monthCount: number) => setVisibleMonth(month => addMonths(month, monthCount)), []);
  const handleToday = useCallback(() => onChange(today), [onChange, today]);

  return (
    <Sheet title="Choose a date" trailing={<Button variant="text" label="Today" onPress={handleToday} />} onClose={onClose}>
      <Row>
        <MonthStepButton icon="chevron-double-left" label="Previous year" monthCount={-12} onStep={handleStep} />
        <MonthStepButton icon="chevron-left" label="Previous month" monthCount={-1} onStep={handleStep} />
        <Text aria-live="polite" weight="black" align="center" style={{flex: 1}}>
          {format(visibleMonth, 'MMM yyyy')}
        </Text>
        <MonthStepButton icon="chevron-right" label="Next month" monthCount={1} onStep={handleStep} />
        <MonthStepButton icon="chevron-double-right" label="Next year" monthCount={12} onStep={handleStep} />
      </Row>
      <MonthGrid month={format(visibleMonth, 'yyyy-MM')} value={value} onChange={onChange} />
    </Sheet>
  );
};
