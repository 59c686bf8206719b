import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { type Endpoint, Refusal } from '@keystand/shared';
import type { Request, Response } from 'express';
import type { StorageEngine } from 'multer';
import { bodyParserFor, readBody } from './body';
import { hangUpSignal } from './hang-up';
import { fairTurns, turns } from './turns';

/** Says when an upload is brought into memory and handled. */
export type UploadTurn = <T>(
  orgId: string | undefined,
  work: () => Promise<T>,
  hangUp: AbortSignal,
) => Promise<T>;

const memoryTurn: UploadTurn = fairTurns({ inAll: 8, each: 4 });
/** All uploads together are taken in a chunk at a time, so that other requests get in between. */
const chunkTurn = turns(1);

async function fill(spool: FileHandle, upload: Readable) {
  for await (const chunk of upload.iterator({ destroyOnReturn: false }))
    await chunkTurn(() => spool.appendFile(chunk));
}

const storageIn = (spool: FileHandle): StorageEngine => ({
  _handleFile: (_req, { stream }, done) => void fill(spool, stream).then(() => done(), done),
  _removeFile: (_req, _file, done) => done(null),
});

async function contentsOf(spool: FileHandle) {
  const { size } = await spool.stat();
  return (await spool.read(Buffer.alloc(size), 0, size, 0)).buffer;
}

/**
 * Receives an upload on disk, and puts it in `req.file` only when its turn comes, so that slow and waiting uploads
 * take no memory. The file on disk has no name, so not even a killed server leaves it behind.
 */
export async function withUpload<T>(
  endpoint: Endpoint,
  { req, res, orgId }: { req: Request; res: Response; orgId?: string },
  handle: () => Promise<T>,
  inTurn = memoryTurn,
) {
  const path = join(tmpdir(), `keystand-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    // The parser would wait for ever on a caller who has gone.
    if (req.destroyed) throw new Refusal('unreadable');
    await readBody(bodyParserFor(endpoint, storageIn(spool)), req, res);
    const work = async () => {
      if (req.file) req.file.buffer = await contentsOf(spool);
      return handle();
    };
    return await inTurn(orgId, work, hangUpSignal(res));
  } finally {
    await spool.close();
  }
}
