import {createEventFormatter, EventFormatter} from 'domain/astronomy/astronomyText';
import {LocalDate} from 'domain/time/localDate';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

export const useEventFormatter = (date: LocalDate, timezone: string): EventFormatter =>
  createEventFormatter(date, timezone, useTimeFormatter(timezone));
