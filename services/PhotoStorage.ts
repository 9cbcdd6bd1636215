/** The app's copies of background photos. They are addressed by file name, because an app update can move their directory. */
export interface PhotoStorage {
  listFileNames: () => Promise<string[]>;
  /** A URI for an image view. Null if the file is missing. */
  findUri: (fileName: string) => Promise<string | null>;
  /** The JPEG in Base64. Null if the file is missing. */
  readPhoto: (fileName: string) => Promise<string | null>;
  writePhoto: (fileName: string, jpegBase64: string) => Promise<void>;
  deletePhoto: (fileName: string) => Promise<void>;
}
