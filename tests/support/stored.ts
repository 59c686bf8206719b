/** Every row of every table, as one text. */
export const everythingStored = async ({ db }) =>
  (await db.query(`SELECT schema_to_xml('public', false, false, '') AS rows`))[0].rows;
