import {browserPhotoStorage} from 'dev/browser/browserPhotoStorage';
import {browserSecureStorage} from 'dev/browser/browserSecureStorage';
import {IframeMapPage} from 'dev/browser/IframeMapPage';
import {Services} from 'services';

/** Stand-ins for the phone's modules that do not work in the browser preview. */
export const createBrowserServices = (): Partial<Services> => ({
  mapHost: {Page: IframeMapPage},
  photoStorage: browserPhotoStorage,
  secureStorage: browserSecureStorage,
});
