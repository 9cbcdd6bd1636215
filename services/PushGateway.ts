import {PushMessage} from 'domain/alerts/pushMessage';
import {PushPreferences} from 'domain/alerts/pushRegistration';

/** Returns true to acknowledge the message. Any message can be delivered again, so the handler must be idempotent. */
export type PushMessageHandler = (message: PushMessage) => Promise<boolean>;

/**
 * Delivers the alerts of registered locations. Registrations belong to an anonymous installation. When that has expired, a call
 * discards it and fails as "unauthorized"; every location must then be registered again.
 */
export interface PushGateway {
  /** Creates or replaces the location's registration, and the installation if there is none. Returns the push token. */
  register: (locationId: string, preferences: PushPreferences) => Promise<string>;
  /** An unknown `locationId` has no effect. */
  unregister: (locationId: string) => Promise<void>;
  /** Delivers messages as they occur. Returns the function that unsubscribes. */
  onMessage: (handleMessage: PushMessageHandler) => () => void;
  /** Delivers every message that is not yet acknowledged. */
  deliverPendingMessages: (handleMessage: PushMessageHandler) => Promise<void>;
  /** Identifies the installation. Null if there is none. */
  getPushToken: () => Promise<string | null>;
  /** Abandons the installation with all its registrations, without a request. */
  discardInstallation: () => Promise<void>;
}
