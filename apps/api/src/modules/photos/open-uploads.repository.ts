import type { EntityManager } from 'typeorm';

export interface OpenUpload {
  fileId: string;
  vehicleId: string;
}

const OPEN = `INSERT INTO open_uploads ("fileId", "vehicleId")
  SELECT "fileId", "vehicleId" FROM json_populate_recordset(NULL::open_uploads, $1)`;

export const openUploads = (manager: EntityManager, uploads: OpenUpload[]) =>
  manager.query(OPEN, [JSON.stringify(uploads)]);

export const closeUpload = (manager: EntityManager, fileId: string) =>
  manager.query('DELETE FROM open_uploads WHERE "fileId" = $1', [fileId]);

/**
 * Uploads that no server can still be working on. A restored table has a new oid, and the rows that it came with are
 * passed over: those uploads may have finished after the dump, and the original database or a later dump name them.
 */
export const findAbandonedUploads = (manager: EntityManager) =>
  manager.query<OpenUpload[]>(
    `SELECT "fileId", "vehicleId" FROM open_uploads
     WHERE "startedAt" < now() - interval '1 hour' AND "writtenIn" = tableoid`,
  );
