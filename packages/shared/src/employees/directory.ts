import { z } from 'zod';
import { id } from '../fields';

const entrySchema = z
  .tuple([id, z.string(), z.string(), z.string(), z.string()])
  .describe('id, employeeCode, name, company and the badge’s hash');

export type DirectoryEntry = [id: string, employeeCode: string, name: string, company: string, badge: string];

export const directoryUpdateSchema = z.object({
  revision: z.int().describe('Send this as `since` next time'),
  whole: z.boolean().describe('These entries replace all that the phone holds'),
  entries: z.array(entrySchema).describe('Added or changed'),
  unverifiedIds: z.array(id).describe('Those of these entries that no manager or roster has vouched for'),
  removedIds: z.array(id),
});
type DirectoryUpdate = z.output<typeof directoryUpdateSchema>;

/** The employees that a desk phone holds, so that badges scan with no signal. */
export interface Directory {
  revision: number;
  entries: DirectoryEntry[];
  /** A copy that 0.1.0 stored has none. */
  unverifiedIds?: string[];
}

export const emptyDirectory: Directory = { revision: 0, entries: [] };

/** Gives back the same directory where nothing has changed, so that it need not be stored again. */
export function updateDirectory(held: Directory, update: DirectoryUpdate): Directory {
  const { revision, whole, entries, unverifiedIds, removedIds } = update;
  if (whole) return { revision, entries, unverifiedIds };
  if (revision === held.revision) return held;
  const stale = new Set([...removedIds, ...entries.map((entry) => entry[0])]);
  return {
    revision,
    entries: held.entries.filter((entry) => !stale.has(entry[0])).concat(entries),
    unverifiedIds: held.unverifiedIds?.filter((one) => !stale.has(one)).concat(unverifiedIds),
  };
}
