import { indexBy, rosterLimits, type RosterPreview, searchKey } from '@keystand/shared';
import { keys } from '../../shared/tables/headings';
import { excerpt } from '../../shared/tables/read-table';

const words = (list: string) => new Set(keys(list));

/** These are clear among other words too, as in “Voluntarily Terminated”. */
const activeWords = words('active, employed, enabled, probation, activo, activa, vigente');
const inactiveWords = words(
  'inactive, terminated, leaver, former, resigned, retired, dismissed, deceased, separated, suspended, deactivated, ' +
    'inactivo, inactiva, cesado, cesada, despedido, despedida, jubilado, jubilada, fallecido, fallecida, ' +
    'suspendido, suspendida',
);

/** These are clear only as the whole status: someone on “baja temporal” has not left. */
const activeStatuses = words(
  'a, current, on leave, leave, leave of absence, yes, y, true, 1, alta, sí, s, verdadero',
);
const inactiveStatuses = words(
  'i, not active, no longer employed, left, withdrawn, disabled, no, n, false, 0, ' +
    'baja, baja voluntaria, baja definitiva, falso',
);

const hedges = words(
  'no, not, non, un, in, ex, never, previously, formerly, pre, pending, future, to, pendiente',
);

/** “Employment status” often holds these, with or without a word for leavers. */
const contracts = words(
  'full time, part time, permanent, regular, temporary, contract, contractor, intern, casual, exempt, non exempt, ' +
    'tiempo completo, tiempo parcial, medio tiempo, indefinido, temporal, becario',
);

/** In a column with codes of its own these may mean anything: SAP's 1 is inactive, and its 3 active. */
const yesOrNoCodes = words('0, 1, s, n');

export const isContract = (status: string) => contracts.has(searchKey(status));

export const isCode = (status: string) => /^(\d+|\p{L})$/u.test(status);

/** Whether a status plainly says that the person still works there, or null where it is not plain. */
export function plainMeaning(status: string) {
  const whole = searchKey(status);
  if (activeStatuses.has(whole) || activeWords.has(whole)) return true;
  if (inactiveStatuses.has(whole) || inactiveWords.has(whole)) return false;
  const parts = status.split(/[^\p{L}\p{M}]+/u).map(searchKey);
  const has = (known: Set<string>) => parts.some((part) => known.has(part));
  return has(hedges) || has(activeWords) === has(inactiveWords) ? null : has(activeWords);
}

const statusKey = (status: string) => excerpt(status).trim().toUpperCase();

/** What the values of a status column mean: as the manager has said, or else as suggested. */
export function readStatuses(values: string[], said: Record<string, boolean> = {}) {
  const spellings = indexBy(values, (value) => [statusKey(value)]);
  const distinct = [...new Set(values.map(statusKey))];
  const hasOwnCodes = distinct.some((key) => isCode(key) && plainMeaning(key) === null);
  function suggest(key: string) {
    if (key === '' || isContract(key)) return true;
    return hasOwnCodes && yesOrNoCodes.has(key) ? null : plainMeaning(key);
  }
  const found: RosterPreview['statuses'] = distinct.map((key) => ({
    value: excerpt(spellings(key)[0]),
    rows: spellings(key).length,
    suggested: suggest(key),
  }));
  const meanings = new Map([
    ...found.map(({ value, suggested }) => [statusKey(value), suggested] as const),
    ...Object.entries(said).map(([value, isActive]) => [statusKey(value), isActive] as const),
  ]);
  return {
    statuses: found.sort((a, b) => b.rows - a.rows).slice(0, rosterLimits.statuses),
    isActive: (status: string) => meanings.get(statusKey(status)) ?? null,
  };
}
