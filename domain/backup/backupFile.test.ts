import {attempt, isPlainObject, range} from 'es-toolkit';

import {decodeBackupFile, encodeBackupFile, validateBackupSize} from 'domain/backup/backupFile';
import {parseBackup} from 'domain/backup/parseBackup';
import {createBackupJson, FIXTURE_TEXT} from 'tests/support/backups';

const reverseKeys = (_, value) => (isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value);

it.each([
  ['no change', FIXTURE_TEXT],
  ['a byte-order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['blank lines around it', `\n\n${FIXTURE_TEXT}\n\n`],
  ['tab indentation', JSON.stringify(createBackupJson(), null, '\t')],
  ['reordered keys', JSON.stringify(createBackupJson(), reverseKeys)],
  ['escaped characters', FIXTURE_TEXT.replace('ø', '\\u00f8').replaceAll('/', '\\/')],
])('reads the version 1 fixture saved with %s', (_, text) => {
  expect(parseBackup(decodeBackupFile(Buffer.from(text)))).toMatchObject({backup: createBackupJson(), skippedPaths: []});
});

it.each([
  ['an empty file', Buffer.from(''), 'This file is empty.'],
  ['a CSV file', Buffer.from('name,lat\nLisbon,38.72'), "This file isn't a Clearspell backup, which is JSON"],
  ['a trailing comma', Buffer.from('{"version": 1,}'), "This file isn't valid JSON."],
  ['Latin-1 text', Buffer.from(FIXTURE_TEXT, 'latin1'), 'save it again as UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le'), 'save it again as UTF-8'],
])('names the cause for %s', (_, bytes, expectedMessage) => {
  expect(() => decodeBackupFile(bytes)).toThrow(expectedMessage);
});

it('reports a file that is truncated at any byte as cut short', () => {
  const bytes = Buffer.from(FIXTURE_TEXT.trimEnd());

  const misreportedLengths = range(1, bytes.length).filter(length => {
    const [error] = attempt(() => decodeBackupFile(bytes.subarray(0, length)));
    return !error?.message.includes('cut short');
  });

  expect(misreportedLengths).toEqual([]);
});

it('accepts up to 100 MB', () => {
  expect(() => validateBackupSize(100_000_000)).not.toThrow();
  expect(() => validateBackupSize(100_000_001)).toThrow('The file is 101 MB, and a backup can be 100 MB at most.');
});

it('writes no file that is too large to import', () => {
  const backup = createBackupJson(json => (json.photos[0].jpegBase64 = 'A'.repeat(100_000_000)));

  expect(() => encodeBackupFile(backup)).toThrow('100 MB at most');
});
