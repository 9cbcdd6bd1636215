import {PermissionStatus} from 'services/PermissionStatus';

export interface FakePermission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Sets the current status, which is also the answer to any request. */
  setPermission: (status: PermissionStatus) => void;
}

export const createFakePermission = (): FakePermission => {
  let status: PermissionStatus = 'granted';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission: () => Promise.resolve(status),
    setPermission: newStatus => {
      status = newStatus;
    },
  };
};
