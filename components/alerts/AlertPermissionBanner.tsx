import {FC, useCallback} from 'react';

import {Banner} from 'components/content/Banner';
import {PermissionBanner} from 'components/content/PermissionBanner';
import {useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation} from 'store/notificationPermissionApi';

interface AlertPermissionBannerProps {
  isAnyAlertEnabled: boolean;
}

/** Explains a missing notification permission, and otherwise renders nothing. */
export const AlertPermissionBanner: FC<AlertPermissionBannerProps> = ({isAnyAlertEnabled}) => {
  const {data: officialPermission} = useGetNotificationPermissionQuery('alerts');
  const {data: lightningPermission} = useGetNotificationPermissionQuery('lightning');
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const handleAllow = useCallback(() => requestPermission('alerts'), [requestPermission]);

  if (officialPermission === 'denied' || lightningPermission === 'denied') {
    return (
      <PermissionBanner
        icon="bell-off-outline"
        // Android can block one channel alone.
        title={officialPermission === lightningPermission ? 'Notifications are off' : 'Some notifications are off'}
        description="Allow them in your phone's settings to get alerts."
      />
    );
  }
  // An imported backup turns alerts on without a prompt.
  if (officialPermission === 'undetermined' && isAnyAlertEnabled) {
    return (
      <Banner
        icon="bell-off-outline"
        title="Notifications are off"
        description="Your alerts can't reach you."
        actionLabel="Allow"
        onAction={handleAllow}
      />
    );
  }
  return null;
};
