import {noop} from 'es-toolkit';
import {getDocumentAsync} from 'expo-document-picker';

import {FileTransfer} from 'services/FileTransfer';

const downloadFile = (fileName: string, content: BlobPart, type: string): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
};

/** expo-file-system does not run in a browser, and a download stands in for the share sheet. */
export const browserFileTransfer: FileTransfer = {
  shareJsonFile: (fileName, bytes) => downloadFile(fileName, bytes, 'application/json'),
  shareCalendarFile: (fileName, bytes) => downloadFile(fileName, bytes, 'text/calendar'),
  shareText: text => downloadFile('message.txt', text, 'text/plain'),
  pickFile: async () => {
    const file = (await getDocumentAsync({base64: false})).assets?.[0]?.file;
    return file ? {name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer())} : null;
  },
  deleteTemporaryFiles: noop,
};
