import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { describeApi } from '../../apps/api/scripts/openapi';

test('docs/openapi.yaml is what `npm run openapi` writes', async () => {
  expect(parse(await readFile('docs/openapi.yaml', 'utf8'))).toEqual(parse(describeApi()));
});
