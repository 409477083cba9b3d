const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'adapters',
  'api',
  'components',
  'constants',
  'hooks',
  'navigation',
  'offline',
  'providers',
  'redux',
  'screens',
  'theme',
  'translations',
  'utils',
];

/** Import aliases, shared by Babel and Vite. */
module.exports = {
  ...Object.fromEntries(
    SOURCE_DIRECTORIES.map(name => [
      `@${name}`,
      path.join(__dirname, 'src', name),
    ]),
  ),
  '@testing': path.join(__dirname, 'dev', 'testing'),
};
