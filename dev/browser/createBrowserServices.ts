import {browserPhotoStorage} from 'dev/browser/browserPhotoStorage';
import {browserSecureStorage} from 'dev/browser/browserSecureStorage';
import {Services} from 'services';

/** Stand-ins for the phone's modules that do not work in the browser preview. */
export const createBrowserServices = (): Partial<Services> => ({
  photoStorage: browserPhotoStorage,
  secureStorage: browserSecureStorage,
});
