import type { EntitySchema, EntitySchemaColumnOptions } from 'typeorm';

// SQL built from the entities, for the paths where building entity objects costs more than the query.

const columnsOf = <Row>(
  entity: EntitySchema<Row>,
  wanted: (column: EntitySchemaColumnOptions, name: string) => boolean,
) =>
  Object.entries<EntitySchemaColumnOptions | undefined>(entity.options.columns)
    .filter(([name, column]) => column && wanted(column, name))
    .map(([name]) => name);

const isRead = ({ select }: EntitySchemaColumnOptions) => select !== false;

const quoted = (names: string[], prefix = '') => names.map((name) => `${prefix}"${name}"`).join(', ');

/** The columns that a repository would read. */
export const selectList = <Row>(entity: EntitySchema<Row>, alias: string) =>
  quoted(columnsOf(entity, isRead), `${alias}.`);

/** A moment as JavaScript spells it. */
export const isoText = (moment: string) =>
  `to_char(${moment} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** SQL for the row that a query calls `alias`, as JSON with the fields that a repository would give it. */
export function rowJson<Row>(entity: EntitySchema<Row>, alias: string) {
  const moments = columnsOf(entity, ({ type }) => type === 'timestamptz');
  const fields = columnsOf(entity, isRead).map((name) => {
    const column = `${alias}."${name}"`;
    return moments.includes(name) ? `${isoText(column)} AS "${name}"` : column;
  });
  return `(SELECT to_json(fields) FROM (SELECT ${fields.join(', ')}) fields)`;
}

/** Inserts a JSON array of rows shaped like `sample`. The statement ends in its FROM clause, so a WHERE may follow. */
export function insertFromJson<Row>(entity: EntitySchema<Row>, sample: object, parameter: string) {
  const table = entity.options.tableName;
  const columns = quoted(columnsOf(entity, ({ generated }, name) => !generated || name in sample));
  return `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${parameter})`;
}

/** Sets the columns that a JSON object has, and keeps the rest. The row is `target` to the WHERE that must follow. */
export function updateFromJson<Row>(entity: EntitySchema<Row>, parameter: string) {
  const columns = quoted(columnsOf(entity, ({ primary }) => !primary));
  return `UPDATE ${entity.options.tableName} target
    SET (${columns}) = (SELECT ${columns} FROM json_populate_record(target, ${parameter}))`;
}
