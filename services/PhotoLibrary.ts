import {PermissionStatus} from 'services/PermissionStatus';

/** The user's own photos. */
export interface PhotoLibrary {
  getPermission: () => Promise<PermissionStatus>;
  /** Stays undetermined on a platform whose picker asks for no permission. */
  requestPermission: () => Promise<PermissionStatus>;
  /** A downscaled JPEG copy of the photo that the user picks, in Base64. Null if they cancel. */
  pickPhoto: () => Promise<string | null>;
}
