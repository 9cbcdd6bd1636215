import {ComponentProps, FC} from 'react';
import {Linking} from 'react-native';

import {Banner} from 'components/content/Banner';

const openSystemSettings = (): Promise<void> => Linking.openSettings();

/** Explains a denied permission and opens the system settings, where the user can grant it. */
export const PermissionBanner: FC<Pick<ComponentProps<typeof Banner>, 'icon' | 'title' | 'description'>> = props => (
  <Banner {...props} actionLabel="Settings" onAction={openSystemSettings} />
);
