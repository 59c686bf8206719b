import { copyFile, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { server: 'src/server.ts', 'create-organisation': 'scripts/create-organisation.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The shared workspace is TypeScript source, so it is compiled in.
  external: Object.keys(dependencies).filter((name) => name !== '@keystand/shared'),
  logLevel: 'warning',
});
await copyFile('src/modules/employees/workbook.worker.mjs', 'dist/workbook.worker.mjs');
