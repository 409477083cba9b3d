/** Runs the steps of a phone build that need neither the Android SDK nor Xcode. */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {checkBundle} = require('./checkBundle');
const {checkAutolinking, checkCodegen} = require('./checkLinking');

const CHECKS = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'release bundle': checkBundle,
};

const runChecks = (platform, outputDirectory) => {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const {summary, errors} = runCheck(platform, outputDirectory);
    console.log(
      `${errors.length ? 'FAIL' : 'PASS'} ${platform} ${name}: ${summary}`,
    );
    for (const error of errors) {
      console.error(`  ${error}`);
      process.exitCode = 1;
    }
  }
};

for (const platform of ['android', 'ios']) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tongban-'));
  try {
    runChecks(platform, outputDirectory);
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}
