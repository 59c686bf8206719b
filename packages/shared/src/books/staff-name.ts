import { z } from 'zod';
import type { Translate } from '../i18n';

export const staffName = z.string().describe('Empty for a deleted account');

export const nameOrDeleted = (name: string | null, t: Translate) => name || t('terms.deletedUser');
