import {noop} from 'es-toolkit';

import {FileTransfer, PickedFile} from 'services/FileTransfer';

export interface FakeFileTransfer extends FileTransfer {
  /** The file that was shared last, which is also the one that the user picks. Null cancels the picker. */
  file: PickedFile | null;
  /** The text that was shared last. */
  text: string | null;
}

export const createPickedFile = (name: string, bytes: Uint8Array): PickedFile => ({
  name,
  sizeBytes: bytes.length,
  readBytes: () => Promise.resolve(bytes),
});

export const createFakeFileTransfer = (): FakeFileTransfer => {
  const shareFile = (fileName: string, bytes: Uint8Array): Promise<void> => {
    fileTransfer.file = createPickedFile(fileName, bytes);
    return Promise.resolve();
  };
  const fileTransfer: FakeFileTransfer = {
    file: null,
    text: null,
    shareJsonFile: shareFile,
    shareCalendarFile: shareFile,
    shareText: text => {
      fileTransfer.text = text;
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(fileTransfer.file),
    deleteTemporaryFiles: noop,
  };
  return fileTransfer;
};
