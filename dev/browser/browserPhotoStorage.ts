import {createJpegDataUri} from 'domain/dashboard';
import {PhotoStorage} from 'services/PhotoStorage';

const KEY_PREFIX = 'photo/';

const readPhoto = (fileName: string): Promise<string | null> => Promise.resolve(localStorage.getItem(KEY_PREFIX + fileName));

/** expo-file-system does not run in a browser. */
export const browserPhotoStorage: PhotoStorage = {
  listFileNames: () =>
    Promise.resolve(Object.keys(localStorage).flatMap(key => (key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : []))),
  findUri: async fileName => {
    const jpegBase64 = await readPhoto(fileName);
    return jpegBase64 === null ? null : createJpegDataUri(jpegBase64);
  },
  readPhoto,
  writePhoto: (fileName, jpegBase64) => Promise.resolve(localStorage.setItem(KEY_PREFIX + fileName, jpegBase64)),
  deletePhoto: fileName => Promise.resolve(localStorage.removeItem(KEY_PREFIX + fileName)),
};
