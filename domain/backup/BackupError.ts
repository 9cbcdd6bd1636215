/** Why a backup cannot be written or restored. `message` is shown to the user; it names fields, but never quotes their content. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
}

export const createMalformedBackupError = (cause: string): BackupError => new BackupError(`This backup is damaged: ${cause}.`);
