import {attempt} from 'es-toolkit';

import {BackupError} from 'domain/backup/BackupError';
import {Backup} from 'domain/backup/backupFormat';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_SIZE_MEGABYTES = 100;

export const validateBackupSize = (sizeBytes: number): void => {
  const sizeMegabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  if (sizeMegabytes > MAX_SIZE_MEGABYTES) {
    throw new BackupError(`The file is ${sizeMegabytes} MB, and a backup can be ${MAX_SIZE_MEGABYTES} MB at most.`);
  }
};

/** Throws a `BackupError` instead of returning a file that is too large to import. */
export const encodeBackupFile = (backup: Backup): Uint8Array<ArrayBuffer> => {
  const bytes = new TextEncoder().encode(`${JSON.stringify(backup)}\n`);
  validateBackupSize(bytes.length);
  return bytes;
};

/** Returns the file's JSON object, or throws a `BackupError`. The errors of `JSON.parse` are dropped because they quote the content. */
export const decodeBackupFile = (bytes: Uint8Array): Record<string, unknown> => {
  // With `stream`, a file that ends inside a character counts as truncated rather than as another encoding.
  const [, text] = attempt(() => new TextDecoder('utf-8', {fatal: true}).decode(bytes, {stream: true}).trim());
  if (text === null) {
    throw new BackupError("This file isn't UTF-8 text. Choose a Clearspell backup or, if you edited this one, save it again as UTF-8.");
  }
  if (text === '') {
    throw new BackupError('This file is empty. If it is in cloud storage, download it first.');
  }
  if (!text.startsWith('{')) {
    throw new BackupError("This file isn't a Clearspell backup, which is JSON text that starts with “{”.");
  }
  const [, json] = attempt(() => JSON.parse(text) as Record<string, unknown>);
  if (json === null) {
    throw new BackupError(
      text.endsWith('}')
        ? "This file isn't valid JSON. It may have been edited or cut short."
        : 'This file is cut short. Copy or download it again.',
    );
  }
  return json;
};
