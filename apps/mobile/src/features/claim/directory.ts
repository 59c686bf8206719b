import {
  badgeHash,
  badgePayload,
  type Directory,
  type DirectoryEntry,
  employeeCodeKey,
  employeeEndpoints,
  emptyDirectory,
  updateDirectory,
} from '@keystand/shared';
import { api, hasCode } from '@/lib/api';
import type { KnownEmployee } from './claim-values';
import { heldCopies } from './held-copy';

export const directoryOf = heldCopies<Directory>('directory', emptyDirectory, async (_orgId, held) =>
  updateDirectory(held(), await api(employeeEndpoints.directory, { query: { since: held().revision } })),
);

const employeeIn = ([id, employeeCode, name, company]: DirectoryEntry): KnownEmployee => ({
  id,
  employeeCode,
  name,
  company,
});

const codeIndexes = new WeakMap<Directory, Map<string, DirectoryEntry>>();

/** Built once for each revision, so that a keystroke is one look-up however large the roster is. */
export function indexCodes(orgId: string) {
  const directory = directoryOf(orgId).store.getState();
  const index =
    codeIndexes.get(directory) ??
    new Map(directory.entries.map((entry) => [employeeCodeKey(entry[1]), entry]));
  codeIndexes.set(directory, index);
  return index;
}

export function employeeWithCode(orgId: string, code: string) {
  const entry = indexCodes(orgId).get(employeeCodeKey(code));
  return entry ? employeeIn(entry) : null;
}

/** Null only where it is certain that nobody holds the badge. If the server cannot say, this throws. */
export async function employeeWithBadge(orgId: string, payload: string): Promise<KnownEmployee | null> {
  const { store, opened } = directoryOf(orgId);
  await opened;
  const hash = badgeHash(orgId, payload);
  const entry = store.getState().entries.find((held) => held[4] === hash);
  if (entry) return employeeIn(entry);
  if (!badgePayload.safeParse(payload).data) return null;
  try {
    const { id, employeeCode, name, company } = await api(employeeEndpoints.byBadge, { query: { payload } });
    return { id, employeeCode, name, company };
  } catch (error) {
    if (hasCode(error, 'employee_not_found')) return null;
    throw error;
  }
}
