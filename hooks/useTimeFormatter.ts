import {useMemo} from 'react';

import {createTimeFormatter, TimeFormatter} from 'domain/time/timeFormatter';
import {useServices} from 'hooks/useServices';

export const useTimeFormatter = (timezone: string): TimeFormatter => {
  const {uses24HourClock} = useServices().regionSettings;
  return useMemo(() => createTimeFormatter(timezone, uses24HourClock), [timezone, uses24HourClock]);
};
