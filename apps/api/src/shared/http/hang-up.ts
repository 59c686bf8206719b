import { Refusal } from '@keystand/shared';
import type { Response } from 'express';

/** Aborts once nobody is waiting for the reply. */
export function hangUpSignal(res: Response) {
  const controller = new AbortController();
  const abort = () => controller.abort(new Refusal('unavailable'));
  if (res.destroyed) abort();
  else res.once('close', abort);
  return controller.signal;
}
