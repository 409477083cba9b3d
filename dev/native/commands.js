const {execFileSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

const getPackagePath = (...segments) =>
  path.join(PROJECT_DIRECTORY, 'node_modules', ...segments);

/** Returns the standard output. A nonzero exit status throws, with both outputs. */
const runCommand = (executable, commandArguments) =>
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runPackageCommand = (scriptPath, commandArguments, options) =>
  runCommand(process.execPath, [
    getPackagePath(scriptPath),
    ...commandArguments,
    ...Object.entries(options).flatMap(([name, value]) => [
      `--${name}`,
      String(value),
    ]),
  ]);

const runReactNative = (command, options) =>
  runPackageCommand('react-native/cli.js', [command], options);

/** Runs the autolinking tool that Gradle and CocoaPods call. */
const runAutolinking = (command, options) =>
  JSON.parse(
    runPackageCommand('expo/bin/autolinking', [command, '--json'], options),
  );

module.exports = {
  PROJECT_DIRECTORY,
  getPackagePath,
  runAutolinking,
  runCommand,
  runReactNative,
};
