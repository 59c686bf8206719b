import { type Endpoint, Refusal } from '@keystand/shared';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';

const MAX_LIST_ITEMS = 2000;

// Read whatever the stated type: a body that was passed over would look like a change of nothing, and succeed.
const json = express.json({ limit: '1mb', type: () => true });
const formFields = express.urlencoded({ type: () => true });

/** A schema checks every item of a list before its length, which for a huge one takes seconds. */
const hasHugeList = (body: unknown) =>
  !Buffer.isBuffer(body) &&
  Object.values(body ?? {}).some((field) => Array.isArray(field) && field.length > MAX_LIST_ITEMS);

export function bodyParserFor(
  { upload, body, form }: Endpoint,
  storage?: StorageEngine,
): RequestHandler | undefined {
  if (!upload) return body && (form ? formFields : json);
  const limits = { fileSize: upload.maxBytes, files: 1, fields: 16, fieldSize: 8192 };
  const parse = multer({ limits, storage }).single(upload.field);
  return (req, res, next) =>
    parse(req, res, (error?: unknown) => {
      const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
      next(isTooLarge ? new Refusal('too_large', { maxBytes: upload.maxBytes }) : error);
    });
}

/** Runs a body parser. Whatever it cannot read is the sender's fault, unless a system call failed. */
export const readBody = (parser: RequestHandler | undefined, req: Request, res: Response) =>
  new Promise<void>((resolve, reject) => {
    if (!parser) return resolve();
    parser(req, res, (error?: unknown) => {
      if (!error) return hasHugeList(req.body) ? reject(new Refusal('too_large')) : resolve();
      const { status, syscall } = error as NodeJS.ErrnoException & { status?: number };
      if (syscall || error instanceof Refusal) return reject(error);
      reject(new Refusal(status === 413 ? 'too_large' : 'unreadable'));
    });
  });
