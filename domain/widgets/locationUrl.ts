import {NotificationTarget} from 'domain/notifications/localNotification';

const URL_PREFIX = 'clearspell://location/';

export const formatLocationUrl = (locationId: string): string => URL_PREFIX + locationId;

/** Null for any other URL. */
export const parseLocationUrl = (url: string): NotificationTarget | null =>
  url.startsWith(URL_PREFIX) ? {type: 'location', locationId: url.slice(URL_PREFIX.length)} : null;
