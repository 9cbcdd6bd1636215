import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {PushMessage} from 'domain/alerts/pushMessage';
import {PushPreferences} from 'domain/alerts/pushRegistration';
import {Connectivity} from 'services/Connectivity';
import {PushGateway, PushMessageHandler} from 'services/PushGateway';

/** By default, the message for `createHazard()`. */
export const createPushMessage = (overrides: Partial<PushMessage> = {}): PushMessage => ({
  id: 'event-1',
  kind: 'alert',
  hazardId: 'alert-1',
  locationIds: [],
  title: 'Thunderstorms and heavy rain',
  body: 'Frequent thunderstorms with gusts up to 65 km/h.',
  severity: 'severe',
  start: Date.parse('2026-06-01T05:00:00Z'),
  expiresAt: Date.parse('2026-06-01T13:00:00Z'),
  ...overrides,
});

/** Keeps registrations in memory and, like the server, each message until it is acknowledged. */
export class FakePushGateway implements PushGateway {
  readonly registrations = new Map<string, PushPreferences>();
  readonly pendingMessages = new Set<PushMessage>();
  private readonly handlers = new Set<PushMessageHandler>();
  private pushToken: string | null = null;
  private readonly connectivity: Connectivity;
  private readonly createUuid: () => string;

  constructor(connectivity: Connectivity, createUuid: () => string) {
    this.connectivity = connectivity;
    this.createUuid = createUuid;
  }

  async sendMessage(message: PushMessage): Promise<void> {
    this.pendingMessages.add(message);
    if (this.connectivity.isOnline()) {
      await Promise.all([...this.handlers].map(handleMessage => this.deliverPendingMessages(handleMessage)));
    }
  }

  register(locationId: string, preferences: PushPreferences): Promise<string> {
    return respondIfOnline(this.connectivity, () => {
      this.registrations.set(locationId, preferences);
      this.pushToken ??= this.createUuid();
      return this.pushToken;
    });
  }

  unregister(locationId: string): Promise<void> {
    return respondIfOnline(this.connectivity, () => void this.registrations.delete(locationId));
  }

  onMessage(handleMessage: PushMessageHandler): () => void {
    this.handlers.add(handleMessage);
    return () => void this.handlers.delete(handleMessage);
  }

  async deliverPendingMessages(handleMessage: PushMessageHandler): Promise<void> {
    const messages = this.pushToken === null ? [] : await respondIfOnline(this.connectivity, () => [...this.pendingMessages]);
    for (const message of messages) {
      if (await handleMessage(message)) {
        this.pendingMessages.delete(message);
      }
    }
  }

  getPushToken(): Promise<string | null> {
    return Promise.resolve(this.pushToken);
  }

  discardInstallation(): Promise<void> {
    this.pushToken = null;
    this.registrations.clear();
    this.pendingMessages.clear();
    return Promise.resolve();
  }
}
