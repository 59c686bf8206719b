import type { KeyLabel, Translate } from '@keystand/shared';
import { joined } from '@/lib/joined';

export const keyText = ({ keyHook, token }: Partial<KeyLabel>, t: Translate) =>
  joined([keyHook && t('keys.hook', { hook: keyHook }), token && t('vehicle.token', { token })]);
