import { id, instant, Refusal } from '@keystand/shared';
import { z } from 'zod';

const cursorParts = z.tuple([instant, id]);
const BEFORE_FIRST_PAGE = { cursorAt: 'infinity', cursorId: '00000000-0000-0000-0000-000000000000' };

/** Where a newest-first list goes on from: its next rows have `(moment, id) < (cursorAt, cursorId)`. */
export function readCursor(cursor: string | undefined) {
  if (!cursor) return BEFORE_FIRST_PAGE;
  const { data } = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!data) throw new Refusal('invalid');
  return { cursorAt: data[0], cursorId: data[1] };
}

/** A page, from a query that asked for one row more than the page holds. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  size: number,
  momentOf: (row: Row) => string | null,
) {
  const items = rows.slice(0, size);
  const last = rows.length > size && items.at(-1);
  return {
    items,
    nextCursor: last ? Buffer.from(`${momentOf(last)} ${last.id}`).toString('base64url') : null,
  };
}
