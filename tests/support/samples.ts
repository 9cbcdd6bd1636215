import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {invariant} from 'es-toolkit';

export const readSampleFile = (relativePath: string): string => {
  const directory = process.env.CLEARSPELL_SAMPLES_DIRECTORY;
  invariant(directory, `CLEARSPELL_SAMPLES_DIRECTORY must be set to the directory that contains ${relativePath}`);
  return readFileSync(join(directory, relativePath), 'utf8');
};
