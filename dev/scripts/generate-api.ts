/** Rewrites server/openapi.json and src/api/generated. With --check, fails when either was stale. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';
const CHECKED_PATHS = [OPENAPI_PATH, `${OUTPUT_DIRECTORY}/types.gen.ts`, `${OUTPUT_DIRECTORY}/sdk.gen.ts`];

function readCheckedFiles(): string {
  return CHECKED_PATHS.map((path) => readFileSync(path, 'utf8')).join();
}

const committedContent = process.argv.includes('--check') ? readCheckedFiles() : undefined;

execSync(`poetry -C server run python -m dev openapi > ${OPENAPI_PATH}`, { stdio: 'inherit' });
execSync('openapi-ts --silent --no-log-file', { stdio: 'inherit' });

if (committedContent !== undefined && committedContent !== readCheckedFiles()) {
  console.error(
    `${OPENAPI_PATH} or ${OUTPUT_DIRECTORY} was stale and has been regenerated. Commit the change.`,
  );
  process.exit(1);
}
