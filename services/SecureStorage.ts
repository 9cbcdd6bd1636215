/** Encrypted storage for keys and tokens. A key may contain letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, secret: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}
