import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {FC, useCallback} from 'react';

import {CalendarSheet} from 'components/astronomy/CalendarSheet';
import {IconButton} from 'components/content/IconButton';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {addDays, LocalDate} from 'domain/time/localDate';
import {useDisclosure} from 'hooks/useDisclosure';

interface DateStepperProps {
  value: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Arrows move by one day; the date between them opens a calendar. */
export const DateStepper: FC<DateStepperProps> = ({value, today, onChange}) => {
  const {isOpen, open, close} = useDisclosure();
  const handlePrevious = useCallback(() => onChange(addDays(value, -1)), [onChange, value]);
  const handleNext = useCallback(() => onChange(addDays(value, 1)), [onChange, value]);
  const handleSelect = useCallback(
    (date: LocalDate) => {
      onChange(date);
      close();
    },
    [close, onChange],
  );
  const label = format(parseISO(value), value === today ? "'Today', d MMMM" : 'EEE, d MMM yyyy');

  return (
    <Row style={{marginHorizontal: -12}}>
      <IconButton icon="chevron-left" label="Previous day" onPress={handlePrevious} />
      <Touchable aria-label={`${label}. Choose a date`} style={{flex: 1}} onPress={open}>
        <Row gap={8} justify="center">
          <Text aria-live="polite" weight="black" align="center">
            {label}
          </Text>
          <Icon name="calendar-blank-outline" size={18} color="primary" />
        </Row>
      </Touchable>
      <IconButton icon="chevron-right" label="Next day" onPress={handleNext} />
      {isOpen && <CalendarSheet value={value} today={today} onChange={handleSelect} onClose={close} />}
    </Row>
  );
};
