import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

/**
 * Returns the first capture group of each match of `pattern` in the files under
 * `directory` that end in `extension`, tests excluded.
 */
export const findInSourceFiles = ({directory, extension, pattern}) => {
  const rootDirectory = path.join(PROJECT_DIRECTORY, directory);
  const matches = readdirSync(rootDirectory, {recursive: true})
    .filter(name => name.endsWith(extension) && !name.includes('.test.'))
    .map(name => readFileSync(path.join(rootDirectory, name), 'utf8'))
    .flatMap(source => [...source.matchAll(pattern)].map(match => match[1]));
  return [...new Set(matches)];
};
