import {Directory, File, Paths} from 'expo-file-system';

import {photoFileNameSchema} from 'domain/dashboard';
import {PhotoStorage} from 'services/PhotoStorage';

const openDirectory = (): Directory => {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({idempotent: true});
  return directory;
};

// The schema keeps a file name from addressing anything outside the directory.
const openFile = (fileName: string): File => new File(openDirectory(), photoFileNameSchema.parse(fileName));

export const expoPhotoStorage: PhotoStorage = {
  listFileNames: () =>
    Promise.resolve(
      openDirectory()
        .list()
        .map(({name}) => name),
    ),
  findUri: fileName => {
    const file = openFile(fileName);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  readPhoto: async fileName => {
    const file = openFile(fileName);
    return file.exists ? file.base64() : null;
  },
  writePhoto: (fileName, jpegBase64) => openFile(fileName).write(jpegBase64, {encoding: 'base64'}),
  deletePhoto: fileName => Promise.resolve(openFile(fileName).delete()),
};
