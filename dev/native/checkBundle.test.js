import {findBundleErrors} from './checkBundle';

const VALID_BUNDLE = {
  code: 'registerComponent("Tongban")',
  bytecodeSize: 6_000_000,
  sourcePaths: ['index.js', 'node_modules/library/dev/index.js'],
};

test('accepts a production bundle at the size limit', () => {
  expect(findBundleErrors(VALID_BUNDLE)).toEqual([]);
});

test.each([
  ['dev/preview/index.js', {sourcePaths: ['dev/preview/index.js']}],
  ['react-native-web', {sourcePaths: ['node_modules/react-native-web/a.js']}],
  ['tongban-demo', {code: 'password = "tongban-demo"'}],
  ['harbour.example', {code: 'email = "admin@harbour.example"'}],
  ['bytecodeSize=6000001', {bytecodeSize: 6_000_001}],
])('reports %s', (expectedText, fields) => {
  expect(findBundleErrors({...VALID_BUNDLE, ...fields})).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
