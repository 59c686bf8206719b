import { type Endpoint, Refusal } from '@keystand/shared';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';

const json = express.json({ limit: '1mb' });

export function bodyParserFor({ upload, body }: Endpoint): RequestHandler | undefined {
  if (!upload) return body && json;
  const limits = { fileSize: upload.maxBytes, files: 1, fields: 10, fieldSize: 4096 };
  return multer({ limits }).single(upload.field);
}

/** Runs a body parser. Whatever it cannot read is the sender's fault. */
export const readBody = (parser: RequestHandler, req: Request, res: Response) =>
  new Promise<void>((resolve, reject) => {
    parser(req, res, (error?: unknown) => {
      if (!error) return resolve();
      const { status, code } = error as { status?: number; code?: string };
      reject(new Refusal(status === 413 || code === 'LIMIT_FILE_SIZE' ? 'too_large' : 'unreadable'));
    });
  });
