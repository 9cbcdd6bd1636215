import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createFakePermission, FakePermission} from 'dev/fakes/fakePermission';
import {DevicePosition, PositionSource} from 'services/PositionSource';
import {ServiceError} from 'services/ServiceError';

export interface FakePositionSource extends PositionSource, FakePermission {
  /** Null makes the position unavailable. */
  setPosition: (position: DevicePosition | null) => void;
}

export const createFakePositionSource = (): FakePositionSource => {
  let position: DevicePosition | null = TOWNS.lisbon;
  return {
    ...createFakePermission(),
    getPosition: () =>
      position ? Promise.resolve(position) : Promise.reject(new ServiceError('notFound', 'The fake position is unavailable')),
    setPosition: newPosition => {
      position = newPosition;
    },
  };
};
