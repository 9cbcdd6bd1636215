import {useMemo} from 'react';

import {WindowTextContext} from 'domain/activities/windowText';
import {Location} from 'domain/location';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

export const useWindowTextContext = (location: Location): WindowTextContext => {
  const timeFormatter = useTimeFormatter(location.timezone);
  const units = useUnits();
  return useMemo(() => ({location, timeFormatter, units}), [location, timeFormatter, units]);
};
