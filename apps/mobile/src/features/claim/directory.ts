import {
  badgeHash,
  badgePayload,
  coalesced,
  employeeCodeKey,
  employeeEndpoints,
  emptyDirectory,
  indexBy,
  updateDirectory,
  type Directory,
  type DirectoryEntry,
  type KnownCar,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api, hasCode } from '@/lib/api';
import { directoryOf } from '@/lib/directory';
import { useSession } from '@/lib/session';
import type { KnownEmployee } from './claim-values';

export const useDirectoryEntries = (orgId: string) =>
  useQuery(directoryOf(orgId).options).data?.entries ?? [];

/** Loads what has changed in the employee directory. A failure leaves the last copy in use. */
export const refreshDirectory = coalesced(async () => {
  const orgId = useSession.getState().profile?.user.orgId;
  if (!orgId) return;
  await loadChanges(orgId).catch(() => undefined);
  indexCodes(orgId);
});

async function loadChanges(orgId: string) {
  const directory = directoryOf(orgId);
  const { revision, unverifiedIds } = await directory.read();
  const changes = await api(employeeEndpoints.directory, { query: { since: unverifiedIds ? revision : 0 } });
  await directory.update((stored) => updateDirectory(stored, changes));
}

const employeeIn = ([id, employeeCode, name, company]: DirectoryEntry): KnownEmployee => ({
  id,
  employeeCode,
  name,
  company,
});

const codeIndexes = new WeakMap<Directory, (key: string) => DirectoryEntry[]>();

/** Built once for each revision, so that a keystroke is one look-up however large the roster is. */
function indexCodes(orgId: string) {
  const directory = directoryOf(orgId).current();
  const index =
    codeIndexes.get(directory) ?? indexBy(directory.entries, (entry) => [employeeCodeKey(entry[1])]);
  codeIndexes.set(directory, index);
  return index;
}

/** One for each tenant that uses the code. */
export function employeesWithCode(code: string) {
  const orgId = useSession.getState().profile?.user.orgId;
  return orgId ? indexCodes(orgId)(employeeCodeKey(code)).map(employeeIn) : [];
}

/** Who last brought a car, as the directory has them now: it hears at once of a leaver, and the known cars do not. */
export function employeeOfCar({ employeeId, employeeCode, employeeName, employeeCompany }: KnownCar) {
  const orgId = useSession.getState().profile?.user.orgId;
  if (!orgId || !employeeId) return undefined;
  const { revision, entries } = directoryOf(orgId).current();
  if (revision === emptyDirectory.revision)
    return employeeIn([employeeId, employeeCode ?? '', employeeName ?? '', employeeCompany ?? '', '']);
  const entry = entries.find(([id]) => id === employeeId);
  return entry && employeeIn(entry);
}

/** Null only where it is certain that nobody holds the badge. If the server cannot say, this throws. */
export async function employeeWithBadge(orgId: string, payload: string): Promise<KnownEmployee | null> {
  const { entries } = await directoryOf(orgId).read();
  const hash = badgeHash(orgId, payload);
  const entry = entries.find((listed) => listed[4] === hash);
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
