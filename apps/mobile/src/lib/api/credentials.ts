import { createSecret } from '../storage/secret';
import type { Credentials } from './client';

export const credentials = createSecret<Credentials>('keystand.credentials');
