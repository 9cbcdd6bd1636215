import {invariant} from 'es-toolkit';

import {createAreaShape, createFakeHazardSource, createHazard} from 'dev/fakes/fakeHazardSource';
import {createPushMessage, FakePushGateway} from 'dev/fakes/fakePushGateway';
import {isSubscribedTo} from 'domain/alerts/pushMessage';
import {PushPreferences} from 'domain/alerts/pushRegistration';
import {Hazard} from 'domain/hazards/hazard';
import {MINUTE_MS} from 'domain/time/instant';
import {Services} from 'services';
import {HazardSource} from 'services/HazardSource';

const TEST_ALERT_DURATION_MS = 10 * MINUTE_MS;
const TEST_BODY = 'This is only a test.';

export type TestAlertKind = 'alert' | 'lightning';

/** The fake gateway with test alerts. Its `hazardSource` adds their hazards to those of `services`, so that a tap can open them. */
export class TestAlertGateway extends FakePushGateway {
  readonly hazardSource: HazardSource;
  private readonly testHazards: Hazard[] = [];
  private readonly services: Services;

  constructor(services: Services) {
    super(services.connectivity, services.createUuid);
    this.services = services;
    const testSource = createFakeHazardSource(services.connectivity);
    testSource.updateFeeds({hazards: this.testHazards});
    this.hazardSource = {
      ...services.hazardSource,
      list: async bbox => {
        const [{hazards, coverage}, testList] = await Promise.all([services.hazardSource.list(bbox), testSource.list(bbox)]);
        return {hazards: [...testList.hazards, ...hazards], coverage};
      },
      getHazard: id => testSource.getHazard(id).catch(() => services.hazardSource.getHazard(id)),
    };
  }

  /** The first location that is registered for `kind`. */
  findRecipient(kind: TestAlertKind): [string, PushPreferences] | undefined {
    return [...this.registrations].find(([, preferences]) => isSubscribedTo(preferences, kind));
  }

  sendTestAlert(kind: TestAlertKind): Promise<void> {
    const recipient = this.findRecipient(kind);
    invariant(recipient, `No location is registered for the kind ${kind}`);
    const [locationId, position] = recipient;
    const id = this.services.createUuid();
    const start = this.services.clock.getTime();
    const end = start + TEST_ALERT_DURATION_MS;
    const message = createPushMessage({id, kind, locationIds: [locationId], body: TEST_BODY, start, expiresAt: end});

    if (kind === 'lightning') {
      return this.sendMessage({...message, title: 'Lightning about 1 km away', hazardId: null, severity: null, distanceKm: 1});
    }
    const title = `${message.title} (test)`;
    this.testHazards.push(createHazard({id, title, start, end, description: TEST_BODY, ...createAreaShape(position)}));
    return this.sendMessage({...message, title, hazardId: id});
  }
}
