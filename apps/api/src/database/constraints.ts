import type { EntitySchemaIndexOptions, EntitySchemaRelationOptions } from 'typeorm';

/** Makes a table's many-to-one relations, with their foreign keys named as PostgreSQL names them. */
export const relationsFrom =
  (table: string) =>
  (target: string, column: string, onDelete?: 'CASCADE'): EntitySchemaRelationOptions => ({
    type: 'many-to-one',
    target,
    joinColumn: { name: column, foreignKeyConstraintName: `${table}_${column}_fkey` },
    onDelete,
  });

/** A table's checks, from each one's expression under its name. */
export const checks = (expressions: Record<string, string>) =>
  Object.entries(expressions).map(([name, expression]) => ({ name, expression }));

/** Indexes with an expression, an INCLUDE list or GIN, which TypeORM cannot describe: a migration defines them. */
export const migrationIndexes = (...names: string[]): EntitySchemaIndexOptions[] =>
  names.map((name) => ({ name, synchronize: false }));
