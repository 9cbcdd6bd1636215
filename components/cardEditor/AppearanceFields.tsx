import {FC} from 'react';
import {Control, useController} from 'react-hook-form';

import {BackgroundField} from 'components/cardEditor/BackgroundField';
import {ListGroup} from 'components/content/ListGroup';
import {Column} from 'components/core/Stack';
import {Option} from 'components/form/RadioTarget';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {Dashboard, DashboardDraft} from 'domain/dashboard';

const THEME_OPTIONS: Option<Dashboard['themeMode']>[] = [
  {value: 'light', label: 'Light', icon: 'white-balance-sunny'},
  {value: 'dark', label: 'Dark', icon: 'weather-night'},
  {value: 'system', label: 'System', icon: 'cellphone'},
];

interface AppearanceFieldsProps {
  control: Control<DashboardDraft>;
  dashboard: Dashboard;
}

export const AppearanceFields: FC<AppearanceFieldsProps> = ({control, dashboard}) => {
  const {value, onChange} = useController({control, name: 'themeMode'}).field;

  return (
    <ListGroup title="Appearance" footer="The theme applies to the whole app while this place is selected.">
      <Column gap={12} padding={12}>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={value} onChange={onChange} />
        <BackgroundField control={control} dashboard={dashboard} />
      </Column>
    </ListGroup>
  );
};
