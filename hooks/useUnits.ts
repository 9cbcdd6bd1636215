import {Units} from 'domain/units';
import {useSelectedDashboard} from 'hooks/useSelectedDashboard';
import {useServices} from 'hooks/useServices';
import {useSettings} from 'hooks/useSettings';

/** The units of every dashboard that does not override them. */
export const useDefaultUnits = (): Units => {
  const {regionSettings} = useServices();
  return useSettings().units ?? regionSettings.units;
};

/** The units of the selected location. */
export const useUnits = (): Units => {
  const defaultUnits = useDefaultUnits();
  return useSelectedDashboard().dashboard.units ?? defaultUnits;
};
