import { z } from 'zod';

export const cursor = z.string().max(100).optional().describe('The `nextCursor` of the page before');

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
