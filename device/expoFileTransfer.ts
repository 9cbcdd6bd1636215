import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync, SharingOptions} from 'expo-sharing';
import {Platform, Share} from 'react-native';

import {FileTransfer} from 'services/FileTransfer';

// Android would copy a file of any size on the main thread. Its content:// URI is readable without a copy.
const IS_PICKED_FILE_COPIED = Platform.OS !== 'android';

const openDirectory = (): Directory => {
  const directory = new Directory(Paths.cache, 'transfers');
  directory.create({idempotent: true});
  return directory;
};

/** The file is not deleted here, because an Android app may read it after the share sheet has closed. */
const shareFile = async (fileName: string, bytes: Uint8Array, options: SharingOptions): Promise<void> => {
  const file = new File(openDirectory(), fileName);
  await file.write(bytes);
  await shareAsync(file.uri, options);
};

export const expoFileTransfer: FileTransfer = {
  shareJsonFile: (fileName, bytes) => shareFile(fileName, bytes, {mimeType: 'application/json', UTI: 'public.json'}),
  shareCalendarFile: (fileName, bytes) => shareFile(fileName, bytes, {mimeType: 'text/calendar', UTI: 'com.apple.ical.ics'}),
  shareText: async message => {
    await Share.share({message});
  },
  pickFile: async () => {
    // No type filter: a renamed or downloaded file often has another media type.
    const asset = (await getDocumentAsync({copyToCacheDirectory: IS_PICKED_FILE_COPIED})).assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    if (IS_PICKED_FILE_COPIED) {
      await file.move(new File(openDirectory(), 'picked'), {overwrite: true});
    }
    return {name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes()};
  },
  deleteTemporaryFiles: () => openDirectory().delete(),
};
