import {FC, useCallback} from 'react';

import {Banner} from 'components/content/Banner';
import {PermissionBanner} from 'components/content/PermissionBanner';
import {useWindowSubscriptions} from 'hooks/useWindowSubscriptions';
import {useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation} from 'store/notificationPermissionApi';

const BANNER_CONTENT = {
  icon: 'bell-off-outline',
  title: 'Notifications are off',
  description: "You won't get reminders or hear when a window you follow is off.",
} as const;

/** Shown while the user follows a window without the permission. */
export const NotificationsOffBanner: FC = () => {
  const hasSubscriptions = useWindowSubscriptions().length > 0;
  const {data: permission} = useGetNotificationPermissionQuery('reminders', {skip: !hasSubscriptions});
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const handleAllow = useCallback(() => requestPermission('reminders'), [requestPermission]);

  if (!hasSubscriptions || permission === undefined || permission === 'granted') {
    return null;
  }
  return permission === 'denied' ? (
    <PermissionBanner {...BANNER_CONTENT} />
  ) : (
    <Banner {...BANNER_CONTENT} actionLabel="Allow" onAction={handleAllow} />
  );
};
