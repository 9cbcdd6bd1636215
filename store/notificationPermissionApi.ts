import {NotificationChannel} from 'domain/notifications/localNotification';
import {PermissionStatus} from 'services/PermissionStatus';
import {api, createQueryFn} from 'store/api';

export const notificationPermissionApi = api.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query<PermissionStatus, NotificationChannel>({
      queryFn: createQueryFn(({notifier}, channel) => notifier.getPermission(channel)),
      providesTags: ['Permission'],
    }),
    /** Prompts if the system still allows it, and returns the status of the channel. */
    requestNotificationPermission: build.mutation<PermissionStatus, NotificationChannel>({
      queryFn: createQueryFn(async ({notifier}, channel) => {
        const status = await notifier.getPermission(channel);
        return status === 'undetermined' ? notifier.requestPermission() : status;
      }),
      invalidatesTags: ['Permission'],
    }),
  }),
});

export const {useGetNotificationPermissionQuery, useRequestNotificationPermissionMutation} = notificationPermissionApi;
