const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {getPackagePath, runAutolinking, runReactNative} = require('./commands');

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  ['android', 'ios'].some(platform =>
    fs.existsSync(getPackagePath(name, platform)),
  ),
);

const readCodegenConfig = name =>
  require(getPackagePath(name, 'package.json')).codegenConfig;

const checkAutolinking = platform => {
  const config = runAutolinking('react-native-config', {platform});
  const {modules} = runAutolinking('resolve', {
    platform: platform === 'ios' ? 'apple' : platform,
  });
  const isLinked = name =>
    config.dependencies[name]?.platforms[platform] ||
    modules.some(({packageName}) => packageName === name);
  return {
    summary: `${NATIVE_PACKAGES.length} native packages`,
    errors: NATIVE_PACKAGES.filter(name => !isLinked(name)).map(
      name => `${name} is not autolinked`,
    ),
  };
};

const checkCodegen = (platform, outputDirectory) => {
  const outputPath = path.join(outputDirectory, 'codegen');
  runReactNative('codegen', {platform, outputPath});
  const fileNames = fs
    .readdirSync(outputPath, {recursive: true})
    .map(file => path.basename(file));

  const packages = NATIVE_PACKAGES.filter(readCodegenConfig);
  const errors = packages
    .filter(name => !fileNames.includes(readCodegenConfig(name).name))
    .map(name => `${name} has a codegenConfig but no generated code`);
  if (
    platform === 'ios' &&
    readCodegenConfig('react-native-date-picker').ios.modulesProvider
  ) {
    errors.push('react-native-date-picker is not patched; run npm ci');
  }
  return {summary: `${packages.length} packages`, errors};
};

module.exports = {checkAutolinking, checkCodegen};
