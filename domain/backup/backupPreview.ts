import {compact, differenceWith, sortBy} from 'es-toolkit';

import {Backup, BACKUP_SECTIONS, SECTION_NAMES, SectionName} from 'domain/backup/backupFormat';
import {ParsedBackup} from 'domain/backup/parseBackup';
import {isSameLocation, Location} from 'domain/location';
import {Instant} from 'domain/time/instant';

export type PermissionName = 'location' | 'notifications' | 'photos';

/** What the preview needs to know about the phone that imports. */
export interface DeviceState {
  locations: Location[];
  entryCounts: Partial<Record<SectionName, number>>;
  isAnalyticsEnabled: boolean;
  deniedPermissions: PermissionName[];
  /** The backup's stations that need keys which neither the backup nor the phone has. */
  stationNamesWithoutKeys: string[];
}

export interface CountComparison {
  label: string;
  deviceCount: number;
  backupCount: number;
}

export interface BackupPreview {
  exportedAt: Instant;
  /** False on a new phone. */
  replacesData: boolean;
  locationNames: string[];
  deletedLocationNames: string[];
  counts: CountComparison[];
  /** Where the result will differ from what the user may expect. */
  notes: string[];
}

const DENIED_PERMISSION_NOTES: Record<PermissionName, string> = {
  location: 'Location access is off, so the current location stays hidden until you allow it.',
  notifications: 'Notifications are off, so you get no alerts or reminders until you allow them.',
  photos: 'Photo access is off, so dashboards show a scene until you allow it.',
};

export const listRequiredPermissions = (backup: Backup): PermissionName[] =>
  compact([
    backup.locations.some(({isCurrent}) => isCurrent) && 'location',
    (backup.windowSubscriptions.length > 0 ||
      backup.alertSubscriptions.some(({official, lightningKm}) => official || lightningKm !== null)) &&
      'notifications',
    backup.photos.length > 0 && 'photos',
  ]);

const describeSkippedItems = (itemCount: number): string =>
  itemCount === 1
    ? '1 item needs a newer Clearspell and is left out. Update the app and restore again to get it.'
    : `${itemCount} items need a newer Clearspell and are left out. Update the app and restore again to get them.`;

const listNotes = ({backup, skippedPaths}: ParsedBackup, device: DeviceState): string[] =>
  compact([
    skippedPaths.length > 0 && describeSkippedItems(skippedPaths.length),
    ...device.stationNamesWithoutKeys.map(name => `The backup has no keys for ${name}. Enter them again under Stations.`),
    ...listRequiredPermissions(backup).map(name => device.deniedPermissions.includes(name) && DENIED_PERMISSION_NOTES[name]),
    backup.settings.isAnalyticsEnabled && !device.isAnalyticsEnabled && 'This backup turns “Share anonymous usage” back on.',
  ]);

const compareCounts = (backup: Backup, {entryCounts}: DeviceState): CountComparison[] =>
  SECTION_NAMES.flatMap(name => {
    const {label} = BACKUP_SECTIONS[name];
    const deviceCount = entryCounts[name] ?? 0;
    const backupCount = backup[name].length;
    return label !== undefined && deviceCount + backupCount > 0 ? [{label, deviceCount, backupCount}] : [];
  });

export const createBackupPreview = (parsedBackup: ParsedBackup, device: DeviceState): BackupPreview => {
  const {backup} = parsedBackup;
  return {
    exportedAt: Date.parse(backup.exportedAt),
    replacesData: device.locations.length > 0,
    locationNames: sortBy(backup.locations, ['order']).map(({name}) => name),
    deletedLocationNames: differenceWith(device.locations, backup.locations, isSameLocation).map(({name}) => name),
    counts: compareCounts(backup, device),
    notes: listNotes(parsedBackup, device),
  };
};
