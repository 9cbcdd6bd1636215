import {createFakePermission, FakePermission} from 'dev/fakes/fakePermission';
import {PhotoLibrary} from 'services/PhotoLibrary';
import {PhotoStorage} from 'services/PhotoStorage';

/** A JPEG's start and end markers with nothing between them. */
const FAKE_JPEG_BASE64 = '/9j/2Q==';

export type FakePhotoLibrary = PhotoLibrary & FakePermission;

export const createFakePhotoLibrary = (): FakePhotoLibrary => ({
  ...createFakePermission(),
  pickPhoto: () => Promise.resolve(FAKE_JPEG_BASE64),
});

export interface FakePhotoStorage extends PhotoStorage {
  /** Base64 by file name. */
  files: Map<string, string>;
}

export const createFakePhotoStorage = (): FakePhotoStorage => {
  const files = new Map<string, string>();
  return {
    files,
    listFileNames: () => Promise.resolve([...files.keys()]),
    findUri: fileName => Promise.resolve(files.has(fileName) ? `file:///photos/${fileName}` : null),
    readPhoto: fileName => Promise.resolve(files.get(fileName) ?? null),
    writePhoto: (fileName, jpegBase64) => Promise.resolve(void files.set(fileName, jpegBase64)),
    deletePhoto: fileName => Promise.resolve(void files.delete(fileName)),
  };
};
