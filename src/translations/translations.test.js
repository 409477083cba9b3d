import {findInSourceFiles} from '@testing/sourceFiles';
import {CATALOGS} from './i18n';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

const flattenCatalog = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : flattenCatalog(value, `${prefix}${name}.`),
  );

const listMessages = locale =>
  CATALOGS[locale].flatMap(catalog => flattenCatalog(catalog));

const listBaseKeys = locale =>
  new Set(
    listMessages(locale).map(({key}) => key.replace(PLURAL_SUFFIX_PATTERN, '')),
  );

/** Returns "key variable" for each variable, except in English singular forms. */
const listVariables = locale =>
  new Set(
    listMessages(locale)
      .filter(({key}) => !key.endsWith('_one'))
      .flatMap(({key, text}) =>
        (text.match(/{{\w+}}/g) ?? []).map(
          variable => `${key.replace(PLURAL_SUFFIX_PATTERN, '')} ${variable}`,
        ),
      ),
  );

const findMissingKeys = keys => {
  const knownKeys = listBaseKeys('en');
  return keys.filter(key => !knownKeys.has(key));
};

test('both languages have the same keys', () => {
  expect(listBaseKeys('zh')).toEqual(listBaseKeys('en'));
});

test('both languages use the same variables', () => {
  expect(listVariables('zh')).toEqual(listVariables('en'));
});

test('no two catalogs define the same key', () => {
  const keys = listMessages('en').map(({key}) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('Chinese keys have no plural suffix', () => {
  const keys = listMessages('zh').map(({key}) => key);

  expect(keys.filter(key => PLURAL_SUFFIX_PATTERN.test(key))).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  const keys = findInSourceFiles({
    directory: 'src',
    extension: '.js',
    pattern: /(?:\bt\(|buildMessage\(|Key:)\s*'(\w+(?:\.\w+)+)'/g,
  });

  expect(keys).toContain('common.retry');
  expect(findMissingKeys(keys)).toEqual([]);
});

test('every error code of the server has a translation', () => {
  const codes = findInSourceFiles({
    directory: 'server/src',
    extension: '.py',
    pattern: /(?:Error\(|\bcode=)\s*"([a-z]+(?:_[a-z]+)*)"/g,
  });

  expect(codes).toContain('project_archived');
  expect(findMissingKeys(codes.map(code => `errors.${code}`))).toEqual([]);
});
