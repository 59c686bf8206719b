import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

// The shared workspace is TypeScript source. The others have the most text, which Node keeps on its heap, and
// under load V8 lets the heap grow to four times what it keeps.
const compiledIn = ['@keystand/shared', 'typeorm', 'zod', 'nodemailer'];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    server: 'src/server.ts',
    'roster.worker': 'src/modules/employees/roster.worker.ts',
    'statement.worker': 'src/modules/bank/statement/statement.worker.ts',
    'plates.worker': 'src/modules/plates/plates.worker.ts',
    backups: 'scripts/backups.ts',
    'create-organisation': 'scripts/create-organisation.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  external: Object.keys(dependencies).filter((name) => !compiledIn.includes(name)),
  logLevel: 'warning',
});
