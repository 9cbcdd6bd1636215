import {FC} from 'react';

import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {PrivacySettings} from 'components/settings/PrivacySettings';
import {ProviderSettings} from 'components/settings/ProviderSettings';
import {UnitSettings} from 'components/settings/UnitSettings';

export const SettingsScreen: FC = () => (
  <Screen>
    <ScreenHeader title="Settings" />
    <ScreenScrollView>
      <UnitSettings />
      <ProviderSettings />
      <PrivacySettings />
    </ScreenScrollView>
  </Screen>
);
