import { writeFileSync } from 'node:fs';
import { describeApi } from './openapi';

writeFileSync('docs/openapi.yaml', describeApi());
