/** Exits with one line that names the fix when `npm run dev` cannot start. */
const {spawnSync} = require('node:child_process');

const PYTHON_PATH = 'server/.venv/bin/python';

const importCheck = spawnSync(PYTHON_PATH, ['-c', 'import asyncpg, tongban']);
if (importCheck.status !== 0) {
  console.error(
    "The server's packages are missing: run `poetry -C server install`.",
  );
  process.exit(1);
}

const databaseCheck = spawnSync(PYTHON_PATH, ['-m', 'dev.server', '--check'], {
  stdio: 'inherit',
});
process.exit(databaseCheck.status ?? 1);
