export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Exchanges files and text with other apps. A file leaves a temporary copy in the app's own storage. */
export interface FileTransfer {
  /** Resolves when the share sheet closes. The system does not report whether the user saved the file. */
  shareJsonFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  shareCalendarFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteTemporaryFiles: () => void;
}
