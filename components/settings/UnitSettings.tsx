import {FC, useCallback} from 'react';

import {Banner} from 'components/content/Banner';
import {ListGroup} from 'components/content/ListGroup';
import {UnitsPicker} from 'components/settings/UnitsPicker';
import {DISPLAY_UNITS, Units} from 'domain/units';
import {useSelectedDashboard} from 'hooks/useSelectedDashboard';
import {useDefaultUnits} from 'hooks/useUnits';
import {useUpdateSettingsMutation} from 'store/settingsApi';

const formatUnits = ({temp, wind, rain, pressure}: Units): string =>
  [temp, wind, rain, pressure].map(unit => DISPLAY_UNITS[unit].label).join(', ');

export const UnitSettings: FC = () => {
  const {location, dashboard} = useSelectedDashboard();
  const defaultUnits = useDefaultUnits();
  const [updateSettings] = useUpdateSettingsMutation();
  const handleChange = useCallback((units: Units) => updateSettings({units}), [updateSettings]);

  return (
    <>
      <ListGroup title="Default units" footer="Every place uses these, unless you give its dashboard its own units under Edit.">
        <UnitsPicker value={defaultUnits} onChange={handleChange} />
      </ListGroup>
      {dashboard.units && (
        <Banner icon="information-outline" title={`${location.name} uses its own units`} description={formatUnits(dashboard.units)} />
      )}
    </>
  );
};
