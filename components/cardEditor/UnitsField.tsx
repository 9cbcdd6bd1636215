import {FC, useCallback} from 'react';
import {Control, useController} from 'react-hook-form';

import {ListGroup} from 'components/content/ListGroup';
import {SwitchRow} from 'components/form/SwitchRow';
import {UnitsPicker} from 'components/settings/UnitsPicker';
import {DashboardDraft} from 'domain/dashboard';
import {DISPLAY_UNITS} from 'domain/units';
import {useDefaultUnits} from 'hooks/useUnits';

interface UnitsFieldProps {
  control: Control<DashboardDraft>;
}

export const UnitsField: FC<UnitsFieldProps> = ({control}) => {
  const defaultUnits = useDefaultUnits();
  const {value: units, onChange} = useController({control, name: 'units'}).field;
  const handleToggle = useCallback((usesDefault: boolean) => onChange(usesDefault ? null : defaultUnits), [defaultUnits, onChange]);
  const defaultLabels = Object.values(defaultUnits).map(unit => DISPLAY_UNITS[unit].label);

  return (
    <ListGroup title="Units" footer={units ? 'These units apply only to this place.' : 'Change the default units in Settings, under More.'}>
      <SwitchRow title="Use default units" description={defaultLabels.join(' · ')} value={units === null} onChange={handleToggle} />
      {units && <UnitsPicker value={units} onChange={onChange} />}
    </ListGroup>
  );
};
