import {LocalNotification, NotificationChannel, NotificationTarget} from 'domain/notifications/localNotification';
import {Instant} from 'domain/time/instant';
import {PermissionStatus} from 'services/PermissionStatus';

/** The phone's local notifications. */
export interface Notifier {
  /**
   * "undetermined" while `requestPermission` can still prompt. "denied" when only the system settings can allow the app's
   * notifications, or those of `channel`; `PermissionBanner` opens them.
   */
  getPermission: (channel: NotificationChannel) => Promise<PermissionStatus>;
  /** "denied" for any refusal, also if the system would prompt again. */
  requestPermission: () => Promise<PermissionStatus>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** `time` must be in the future. Android can deliver it some minutes late. */
  scheduleNotification: (notification: LocalNotification, time: Instant) => Promise<void>;
  /** Removes a scheduled or presented notification. An unknown `id` has no effect. */
  cancelNotification: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** The notifications that are in the notification centre. */
  listPresentedIds: () => Promise<string[]>;
  /** Also reports, once, a tap that came before any listener, such as the one that started the app. Returns the function that unsubscribes. */
  onTap: (listener: (target: NotificationTarget) => void) => () => void;
}
