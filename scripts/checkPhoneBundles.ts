import { globSync } from 'glob';
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts|server)\/|^\/?src\/.*\.test\./;

/** Asserts that the bundle holds the phone's services and no development tooling. */
function checkBundle(outputDirectory: string, platform: string): void {
  const [mapPath] = globSync(`**/${platform}/*.map`, { cwd: outputDirectory, absolute: true });
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  assert.ok(
    sources.includes('/src/services/deviceServices.ts'),
    `${platform} lacks deviceServices`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from development tooling`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'wubsmith-bundles-'));
try {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlag =
    process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  execSync(`expo export --source-maps ${bytecodeFlag} --output-dir "${outputDirectory}"`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
