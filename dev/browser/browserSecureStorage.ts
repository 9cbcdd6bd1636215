import {SecureStorage} from 'services/SecureStorage';

/** Not encrypted: a browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getSecret: key => Promise.resolve(localStorage.getItem(key)),
  setSecret: (key, secret) => Promise.resolve(localStorage.setItem(key, secret)),
  deleteSecret: key => Promise.resolve(localStorage.removeItem(key)),
};
