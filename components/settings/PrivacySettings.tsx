import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {SwitchRow} from 'components/form/SwitchRow';
import {NavigationRow} from 'components/navigation/NavigationRow';
import {useSettings} from 'hooks/useSettings';
import {useUpdateSettingsMutation} from 'store/settingsApi';

export const PrivacySettings: FC = () => {
  const {isAnalyticsEnabled} = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const handleChange = useCallback((value: boolean) => updateSettings({isAnalyticsEnabled: value}), [updateSettings]);

  return (
    <ListGroup title="Privacy">
      <SwitchRow
        title="Share anonymous usage"
        description="Counts which features are used and what fails. Never your places or anything that identifies you."
        value={isAnalyticsEnabled}
        onChange={handleChange}
      />
      <NavigationRow route="about" title="About Clearspell" description="Disclaimer, data credits and what leaves your phone" />
    </ListGroup>
  );
};
