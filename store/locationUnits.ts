import {getDashboard} from 'database/dashboardRepository';
import {getSettings} from 'database/settingsRepository';
import {Units} from 'domain/units';
import {Services} from 'services';

/** `useUnits` for code without a screen. */
export const readLocationUnits = async ({database, regionSettings}: Services, locationId: string): Promise<Units> =>
  (await getDashboard(database, locationId)).units ?? (await getSettings(database)).units ?? regionSettings.units;
