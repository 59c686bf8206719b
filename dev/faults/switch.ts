import { type ErrorCode, errorStatus, failureOf, Refusal, translator } from '@keystand/shared';
import express, { type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { languageOf } from '../../apps/api/src/shared/http/language';
import { type Fault, faultPage, faults } from './page';

const PAGE = '/dev/faults';
const refusals: Partial<Record<Fault, ErrorCode>> = { '409': 'stale_version', '403': 'forbidden' };

const isVehicleWrite = ({ method, path }: Request) =>
  (method === 'POST' || method === 'PUT') && /^\/(vehicles|payments)\b/.test(path);

/** Mounted in front of either server, it makes that server refuse, hang or vanish. */
export function createFaultSwitch() {
  let fault: Fault = 'none';
  const open = new Set<Response>();
  const router = Router();

  /** Open streams and hanging requests are cut, so that a change takes effect at once. */
  function set(next: Fault) {
    fault = next;
    open.forEach((res) => res.destroy());
  }

  router.get(PAGE, (_req, res) => res.send(faultPage(fault)));
  router.post(PAGE, express.urlencoded(), (req, res) => {
    const chosen = z.enum(faults).safeParse(req.body?.fault);
    if (!chosen.success) return res.status(400).send(`fault must be one of ${faults.join(', ')}`);
    set(chosen.data);
    return res.redirect(303, PAGE);
  });

  router.use((req, res, next) => {
    if (/^\/(dev|app)\b/.test(req.path)) return next();
    if (fault === 'offline') return res.destroy();

    const code = refusals[fault];
    if (code && isVehicleWrite(req)) {
      const failure = failureOf(new Refusal(code), translator(languageOf(req)));
      return res.status(errorStatus[code]).set('Access-Control-Allow-Origin', '*').json(failure);
    }
    open.add(res.on('close', () => open.delete(res)));
    return fault === 'timeout' || next();
  });

  return { router, set };
}
