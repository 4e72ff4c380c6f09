/** Every row that mentions the lifter, from every table that there is, the job queue's included. */
export async function rowsMentioning(storage, { userId, email }) {
  const tables = await storage.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const everyRow = tables.map(
    ({ name }) => `select '${name}' as "table", t::text as "row" from ${name} t`,
  );
  return storage.query(
    `select * from (${everyRow.join(' union all ')}) rows
     where strpos("row", $1) > 0 or strpos("row", $2) > 0 order by 1, 2`,
    [userId, email],
  );
}
