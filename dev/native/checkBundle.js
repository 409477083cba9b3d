const fs = require('node:fs');
const path = require('node:path');
const {
  getPackagePath,
  PROJECT_DIRECTORY,
  runCommand,
  runReactNative,
} = require('./commands');

const MAX_BYTECODE_SIZE = 6_000_000;
const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'e2e/',
  'node_modules/react-native-web/',
];
const TEST_LOGIN_STRINGS = ['tongban-demo', 'harbour.example'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the Metro and Hermes options of the Gradle and Xcode release builds. */
const buildReleaseBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': 2,
  });
  runCommand(
    getPackagePath(
      'hermes-compiler/hermesc',
      HERMES_COMPILERS[process.platform],
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    code: fs.readFileSync(bundlePath, 'utf8'),
    bytecodeSize: fs.statSync(bytecodePath).size,
    sourcePaths: sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
    ),
  };
};

const findBundleErrors = ({code, bytecodeSize, sourcePaths}) => {
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory => sourcePath.startsWith(directory)),
  );
  const forbiddenStrings = TEST_LOGIN_STRINGS.filter(text =>
    code.includes(text),
  );
  const errors = [...forbiddenPaths, ...forbiddenStrings].map(
    item => `The bundle contains ${item}`,
  );
  if (bytecodeSize > MAX_BYTECODE_SIZE) {
    errors.push(`bytecodeSize=${bytecodeSize} exceeds ${MAX_BYTECODE_SIZE}`);
  }
  return errors;
};

const checkBundle = (platform, outputDirectory) => {
  const bundle = buildReleaseBundle(platform, outputDirectory);
  return {
    summary: `${(bundle.bytecodeSize / 1e6).toFixed(2)} MB of Hermes bytecode`,
    errors: findBundleErrors(bundle),
  };
};

module.exports = {checkBundle, findBundleErrors};
