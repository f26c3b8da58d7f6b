/** Every row of every table, as text. */
export async function dump(db) {
  const tables = await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rows = await db.query(
    tables.map(({ tablename }) => `SELECT t::text FROM ${tablename} t`).join(" UNION ALL "),
  );
  return rows.map(({ t }) => t).join("\n");
}
