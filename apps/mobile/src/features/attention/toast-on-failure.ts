import { errorText } from '@/lib/api';
import { toast } from '@/lib/toast';

/** Shows why an action failed, if it does. */
export const toastOnFailure = (action: Promise<unknown>) =>
  action.catch((error) => toast(errorText(error), 'error'));
