import {invariant} from 'es-toolkit';

import {LocalNotification, NotificationTarget} from 'domain/notifications/localNotification';
import {Instant} from 'domain/time/instant';
import {Clock} from 'services/Clock';
import {Notifier} from 'services/Notifier';
import {PermissionStatus} from 'services/PermissionStatus';

/** Presents a scheduled notification when `clock` reaches its time. Like a phone, it presents nothing without the permission. */
export class FakeNotifier implements Notifier {
  /** Every presentation, oldest first. A repeat is listed again. */
  readonly shownNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, {notification: LocalNotification; time: Instant}>();
  /** The notification centre. */
  readonly presentedNotifications = new Map<string, LocalNotification>();
  private permission: PermissionStatus = 'granted';
  private promptAnswer: PermissionStatus = 'granted';
  private tapListener: ((target: NotificationTarget) => void) | undefined;
  private pendingTarget: NotificationTarget | undefined;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
    clock.subscribe(() => this.showDueNotifications());
  }

  /** `promptAnswer` is the user's answer while `permission` is "undetermined". */
  setPermission(permission: PermissionStatus, promptAnswer: PermissionStatus = 'granted'): void {
    this.permission = permission;
    this.promptAnswer = promptAnswer;
  }

  /** Without a listener, the tap waits for one, as at a cold start. */
  tapNotification(id: string): void {
    const notification = this.presentedNotifications.get(id);
    invariant(notification, `No presented notification has the id ${id}`);
    void this.cancelNotification(id);
    this.pendingTarget = notification.target;
    this.reportPendingTap();
  }

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.getPermission();
  }

  showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.shownNotifications.push(notification);
      this.presentedNotifications.set(notification.id, notification);
    }
    return Promise.resolve();
  }

  scheduleNotification(notification: LocalNotification, time: Instant): Promise<void> {
    if (time <= this.clock.getTime()) {
      return Promise.reject(new RangeError(`time must be after ${this.clock.getTime()}, got ${time}`));
    }
    this.scheduledNotifications.set(notification.id, {notification, time});
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications.delete(id);
    this.presentedNotifications.delete(id);
    return Promise.resolve();
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.scheduledNotifications.keys()]);
  }

  listPresentedIds(): Promise<string[]> {
    return Promise.resolve([...this.presentedNotifications.keys()]);
  }

  onTap(listener: (target: NotificationTarget) => void): () => void {
    this.tapListener = listener;
    this.reportPendingTap();
    return () => {
      this.tapListener = undefined;
    };
  }

  private reportPendingTap(): void {
    if (this.tapListener && this.pendingTarget) {
      this.tapListener(this.pendingTarget);
      this.pendingTarget = undefined;
    }
  }

  private showDueNotifications(): void {
    for (const [id, {notification, time}] of this.scheduledNotifications) {
      if (time <= this.clock.getTime()) {
        this.scheduledNotifications.delete(id);
        void this.showNotification(notification);
      }
    }
  }
}
