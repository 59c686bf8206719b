import type { EntitySchemaColumnOptions as Column } from 'typeorm';

export const primaryId: Column = { type: 'uuid', primary: true, generated: 'uuid' };
export const uuid: Column = { type: 'uuid' };
export const text: Column = { type: 'text' };
export const integer: Column = { type: 'integer' };
export const boolean: Column = { type: 'boolean' };
export const json: Column = { type: 'jsonb' };
export const amount: Column = { type: 'bigint' };

/** Moments are ISO 8601 strings everywhere outside the database. */
export const moment: Column = {
  type: 'timestamptz',
  transformer: { to: (value: unknown) => value, from: (date: Date | null) => date?.toISOString() ?? null },
};

export const nullable = (column: Column): Column => ({ ...column, nullable: true });
export const listOf = (column: Column): Column => ({ ...column, array: true });

/** For the database's own use: records are read without it. */
export const unread = (column: Column): Column => ({ ...column, select: false });
