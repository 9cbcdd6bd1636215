import {randomUUID} from 'expo-crypto';

import {browserFileTransfer} from 'dev/browser/browserFileTransfer';
import {BrowserNotifier} from 'dev/browser/BrowserNotifier';
import {browserPhotoStorage} from 'dev/browser/browserPhotoStorage';
import {browserSecureStorage} from 'dev/browser/browserSecureStorage';
import {IframeMapPage} from 'dev/browser/IframeMapPage';
import {createHttpPushGateway} from 'network/httpPushGateway';
import {ServerClient} from 'network/serverClient';
import {Services} from 'services';
import {Clock} from 'services/Clock';

/** Stand-ins for the phone's modules that do not work in the browser preview. */
export const createBrowserServices = (clock: Clock, client: ServerClient): Partial<Services> => ({
  fileTransfer: browserFileTransfer,
  mapHost: {Page: IframeMapPage},
  notifier: new BrowserNotifier(clock),
  photoStorage: browserPhotoStorage,
  pushGateway: createHttpPushGateway(client, {createUuid: randomUUID, secureStorage: browserSecureStorage}),
  secureStorage: browserSecureStorage,
});
