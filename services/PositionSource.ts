import {Position} from 'domain/position';
import {PermissionStatus} from 'services/PermissionStatus';

export interface DevicePosition extends Position {
  /** The phone's own time zone, which stands in for the position's until the geocoder answers. */
  timezone: string;
}

export interface PositionSource {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Never prompts. Fails with a `ServiceError` if the phone cannot find its position. */
  getPosition: () => Promise<DevicePosition>;
}
