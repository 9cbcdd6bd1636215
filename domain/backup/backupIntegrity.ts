import {countBy} from 'es-toolkit';

import {createMalformedBackupError} from 'domain/backup/BackupError';
import {BACKUP_SECTIONS, BackupSections, SECTION_NAMES, SectionName} from 'domain/backup/backupFormat';
import {MAX_CARD_COUNT} from 'domain/card';

type Entry = Record<string, unknown>;

const getKey = (entry: Entry, fields: string[]): string => JSON.stringify(fields.map(field => entry[field]));

const validateUniqueKey = (sections: BackupSections, name: SectionName, fields: string[]): void => {
  const keys = new Set<string>();
  for (const [index, entry] of sections[name].entries()) {
    const key = getKey(entry, fields);
    if (keys.has(key)) {
      throw createMalformedBackupError(`${name}[${index}] repeats the ${fields.join(' and ')} of an earlier entry`);
    }
    keys.add(key);
  }
};

const validateReference = (sections: BackupSections, name: SectionName, field: string, targetName: SectionName): void => {
  const targetKeys = new Set(sections[targetName].map(entry => getKey(entry, BACKUP_SECTIONS[targetName].uniqueKeys[0])));
  const index = sections[name].findIndex((entry: Entry) => entry[field] !== null && !targetKeys.has(getKey(entry, [field])));
  if (index >= 0) {
    throw createMalformedBackupError(`${name}[${index}].${field} matches none of its ${targetName}`);
  }
};

/** Throws a `BackupError` unless the entries, each valid by itself, also fit together. */
export const validateIntegrity = (sections: BackupSections): void => {
  for (const name of SECTION_NAMES) {
    const {uniqueKeys, references = {}} = BACKUP_SECTIONS[name];
    for (const fields of uniqueKeys) {
      validateUniqueKey(sections, name, fields);
    }
    for (const [field, targetName] of Object.entries(references)) {
      validateReference(sections, name, field, targetName as SectionName);
    }
  }
  // Each dashboard has a location of its own by now, so comparing the counts is enough.
  if (sections.dashboards.length < sections.locations.length) {
    throw createMalformedBackupError('a location has no dashboard');
  }
  if (Object.values(countBy(sections.cards, card => card.dashboardId)).some(cardCount => cardCount > MAX_CARD_COUNT)) {
    throw createMalformedBackupError(`a dashboard has more than ${MAX_CARD_COUNT} cards`);
  }
  if (sections.locations.filter(({isCurrent}) => isCurrent).length > 1) {
    throw createMalformedBackupError('it has more than one current location');
  }
};
