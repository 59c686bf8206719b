import { z } from 'zod';
import { Refusal } from './errors';
import { id } from './fields';

type Fields = Record<string, unknown>;

export type Edit<Changes> = Changes & { was?: Record<string, z.output<typeof fieldValue>> };
export type Creation<Input> = Input & { requestId?: string };

/** Looser than the fields' own rules, which a value stored long ago may not meet. */
const fieldValue = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  z.array(z.union([z.string(), z.number(), z.looseObject({})])),
  z.looseObject({}),
]);

/** The body of a PATCH. */
export const editOf = <Shape extends z.ZodRawShape>(changes: z.ZodObject<Shape>) =>
  changes.extend({
    was: z
      .record(z.string(), fieldValue)
      .optional()
      .describe('Each changed field as the sender saw it, so that nobody else’s change is undone'),
  });

/** The body of a POST that adds a record. */
export const creationOf = <Shape extends z.ZodRawShape>(input: z.ZodObject<Shape>) =>
  input.extend({ requestId: id.optional().describe('A repeat gets the record that the first request made') });

/** Compares JSON values. The order of keys does not count, and null is the same as missing. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return (a ?? null) === (b ?? null);
  return Object.keys({ ...a, ...b }).every((key) => isSameValue((a as Fields)[key], (b as Fields)[key]));
}

const isNameList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === 'string');

/** The sender's list in its order, less what others have removed, and then what they have added. */
const mergeLists = (was: unknown[], mine: unknown[], theirs: unknown[]) => [
  ...mine.filter((item) => theirs.includes(item) || !was.includes(item)),
  ...theirs.filter((item) => !was.includes(item) && !mine.includes(item)),
];

/**
 * The changes that an edit makes to a record as it now stands. It refuses with the present value, as JSON, of each
 * field that someone else has set otherwise. Lists of names merge, and clash only if the result breaks the input's rules.
 */
export function mergeEdit<Changes extends object>(input: z.ZodObject, record: object, edit: Edit<Changes>) {
  const { was = {}, ...changes } = edit as Edit<Fields>;
  const clashes: Record<string, string> = {};
  for (const [name, mine] of Object.entries(changes)) {
    const [seen, theirs] = [was[name], (record as Fields)[name]];
    if (seen === undefined || isSameValue(theirs, seen) || isSameValue(theirs, mine)) continue;
    const merged =
      isNameList(seen) && isNameList(mine) && isNameList(theirs) && mergeLists(seen, mine, theirs);
    if (merged && input.shape[name].safeParse(merged).success) changes[name] = merged;
    else clashes[name] = JSON.stringify(theirs ?? null);
  }
  if (Object.keys(clashes).length > 0) throw new Refusal('edit_clash', clashes);
  return changes as Omit<Changes, 'was'>;
}
