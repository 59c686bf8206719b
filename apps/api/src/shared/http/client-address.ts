import type { Request } from 'express';

/** The caller's address, as far as `TRUST_PROXY` lets it be known. */
export const clientAddress = (req: Request) => req.ip ?? 'gone';
