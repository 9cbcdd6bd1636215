import {SecureStorage} from 'services/SecureStorage';

export interface FakeSecureStorage extends SecureStorage {
  secrets: Map<string, string>;
}

export const createFakeSecureStorage = (): FakeSecureStorage => {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: key => Promise.resolve(secrets.get(key) ?? null),
    setSecret: (key, secret) => Promise.resolve(void secrets.set(key, secret)),
    deleteSecret: key => Promise.resolve(void secrets.delete(key)),
  };
};
