// Fails if an exported bundle holds code from dev/ or tests/, going by the files that its source map lists,
// or if a phone's is not Hermes bytecode. Usage: check-bundles.mjs FOLDER [--no-bytecode]
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

for (const platform of ['ios', 'android', 'web']) {
  const folder = join(process.argv[2], '_expo/static/js', platform);
  const ours = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));

  assert(
    ours.some((source) => source.endsWith('apps/mobile/src/start.tsx')),
    `The ${platform} bundle lacks the app`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|tests)\//.test(source)),
    [],
    `The ${platform} bundle holds dev code`,
  );
  const isBytecode = readdirSync(folder).some((name) => name.endsWith('.hbc'));
  assert(
    isBytecode || platform === 'web' || process.argv[3] === '--no-bytecode',
    `The ${platform} bundle is not Hermes bytecode`,
  );
  console.log(`${platform}: ${ours.length} source files, none from dev/ or tests/`);
}
