import {isEqual} from 'es-toolkit';
import {z} from 'zod';

import {BackupError, createMalformedBackupError} from 'domain/backup/BackupError';
import {Backup, BACKUP_SECTIONS, BACKUP_VERSION, BackupSections, SECTION_NAMES, SectionName} from 'domain/backup/backupFormat';
import {validateIntegrity} from 'domain/backup/backupIntegrity';
import {Settings, settingsSchema} from 'domain/settings';

/** The position of a value in the file, such as `['cards', 3]`. */
type JsonPath = [string, ...PropertyKey[]];

export interface ParsedBackup {
  backup: Backup;
  /** What a newer release wrote and this one cannot restore. */
  skippedPaths: JsonPath[];
}

const SETTING_SCHEMAS = new Map<string, z.ZodType>(Object.entries(settingsSchema.shape));

const entriesSchema = z.array(z.unknown());

const parseValue = <Value>(schema: z.ZodType<Value>, value: unknown, path: JsonPath): Value => {
  const result = schema.safeParse(value, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldPath = z.core.toDotPath([...path, ...(issue?.path ?? [])]);
  throw createMalformedBackupError(`${fieldPath} ${issue?.input === undefined ? 'is missing' : "isn't valid"}`);
};

/** False for a known name that was mistyped with other case, spaces or punctuation. */
const isUnknownEnumValue = (issue: z.core.$ZodIssue): boolean => {
  const name = typeof issue.input === 'string' ? issue.input.toLowerCase() : '';
  return (
    issue.code === 'invalid_value' &&
    /^\w+$/.test(name) &&
    issue.values.every(value => typeof value === 'string' && value.toLowerCase() !== name)
  );
};

/** Whether the only fault of `value` is a name that this release lacks, such as a card type. */
const isFromNewerRelease = (schema: z.ZodType, value: unknown): boolean =>
  schema.safeParse(value, {reportInput: true}).error?.issues.every(isUnknownEnumValue) ?? false;

const parseSection = (name: SectionName, section: unknown, skippedPaths: JsonPath[]): unknown[] => {
  const {schema, isRequired, isExtensible} = BACKUP_SECTIONS[name];
  return parseValue(isRequired ? entriesSchema : entriesSchema.default([]), section, [name]).flatMap((entry, index) => {
    if (isExtensible && isFromNewerRelease(schema, entry)) {
      skippedPaths.push([name, index]);
      return [];
    }
    return [parseValue<unknown>(schema, entry, [name, index])];
  });
};

const parseSettings = (section: unknown, skippedPaths: JsonPath[]): Partial<Settings> => {
  const settings: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(parseValue(z.looseObject({}).default({}), section, ['settings']))) {
    const schema = SETTING_SCHEMAS.get(name);
    if (schema === undefined || isFromNewerRelease(schema, value)) {
      skippedPaths.push(['settings', name]);
    } else {
      settings[name] = parseValue(schema, value, ['settings', name]);
    }
  }
  return settings;
};

const validateVersion = (version: unknown): void => {
  if (typeof version !== 'number') {
    throw new BackupError("This file isn't a Clearspell backup: it has no version number.");
  }
  if (version !== BACKUP_VERSION) {
    const advice = version > BACKUP_VERSION ? ' Update Clearspell and try again.' : '';
    throw new BackupError(`This backup is version ${version}, and this app reads version ${BACKUP_VERSION}.${advice}`);
  }
};

/** Validates the JSON of a backup file. Throws a `BackupError` that names the first fault. */
export const parseBackup = (json: Record<string, unknown>): ParsedBackup => {
  validateVersion(json.version);
  if (parseValue(entriesSchema.default([]), json.locations, ['locations']).length === 0) {
    throw new BackupError('This backup has no locations.');
  }
  const skippedPaths: JsonPath[] = [];
  const backup: Backup = {
    version: BACKUP_VERSION,
    exportedAt: parseValue(z.iso.datetime({offset: true}), json.exportedAt, ['exportedAt']),
    settings: parseSettings(json.settings, skippedPaths),
    ...(Object.fromEntries(SECTION_NAMES.map(name => [name, parseSection(name, json[name], skippedPaths)])) as BackupSections),
  };
  validateIntegrity(backup);
  const unknownSectionNames = Object.keys(json).filter(name => !(name in backup) && !isEqual(json[name], []));
  return {backup, skippedPaths: [...skippedPaths, ...unknownSectionNames.map((name): JsonPath => [name])]};
};
