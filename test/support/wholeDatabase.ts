/** Every row of every table as text, queued jobs included. */
export async function wholeDatabase(world) {
  const tables = await world.sql(
    "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'graphile_worker') order by name",
  );
  const [contents] = await world.sql(
    `select ${tables.map(({ name }) => `(select json_agg(each_row) from ${name} as each_row) as "${name}"`)}`,
  );
  return JSON.stringify(Object.values(contents));
}
