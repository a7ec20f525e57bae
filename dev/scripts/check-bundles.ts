/** Exports the production entry for iOS and Android, and fails when a bundle contains a file from dev/. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
// The Hermes compiler has no Linux build for Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(`expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://partrun.example.com' },
});

const outputPaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' });
const sourceMapPaths = outputPaths.filter((outputPath) => outputPath.endsWith('.map'));
assert.equal(sourceMapPaths.length, 2, 'Expected one source map per platform');

for (const sourceMapPath of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, sourceMapPath), 'utf8'),
  );
  assert(sources.includes('/src/app-root.tsx'), `${sourceMapPath} does not list /src/app-root.tsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
}
