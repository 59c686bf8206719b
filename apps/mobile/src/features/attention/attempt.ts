import { toast } from '@/components/toast';
import { errorText } from '@/lib/api';

/** Shows why an action failed, if it does. */
export const attempt = (action: Promise<unknown>) =>
  action.catch((error) => toast(errorText(error), 'error'));
