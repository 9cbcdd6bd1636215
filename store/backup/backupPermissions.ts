import {intersection} from 'es-toolkit';

import {Backup} from 'domain/backup/backupFormat';
import {listRequiredPermissions, PermissionName} from 'domain/backup/backupPreview';
import {Services} from 'services';
import {PermissionStatus} from 'services/PermissionStatus';

export const listPermissionsWithStatus = async (services: Services, status: PermissionStatus): Promise<PermissionName[]> => {
  const statuses: [PermissionName, PermissionStatus][] = [
    ['location', await services.positionSource.getPermission()],
    ['notifications', await services.notifier.getPermission('alerts')],
    ['photos', await services.photoLibrary.getPermission()],
  ];
  return statuses.flatMap(([name, actualStatus]) => (actualStatus === status ? name : []));
};

/** Permissions do not move to a new phone. Restored photos need no request, because only a denial hides them. */
export const requestMissingPermissions = async (services: Services, backup: Backup): Promise<void> => {
  const names = intersection(listRequiredPermissions(backup), await listPermissionsWithStatus(services, 'undetermined'));
  if (names.includes('location')) {
    await services.positionSource.requestPermission();
  }
  if (names.includes('notifications')) {
    await services.notifier.requestPermission();
  }
};
