import { decompressSamples } from "../../server/src/trips/compressed-samples";

/** A column of bytes may hold doubles at any offset, or be compressed. */
function decode(bytes, column) {
  if (column === "fix_packs.samples") return JSON.stringify(decompressSamples(bytes));
  const offsets = Array.from({ length: Math.max(0, bytes.length - 7) }, (_, n) => n);
  return offsets.map((offset) => bytes.readDoubleBE(offset)).join(" ");
}

/** Every column of every table in the catalogue, as text. */
async function readColumns(db) {
  const columns = await db.query(
    `SELECT table_name AS table, column_name AS column, data_type = 'bytea' AS "isBytes"
     FROM information_schema.columns WHERE table_schema = 'public' AND data_type NOT LIKE 'timestamp%'`,
  );
  const texts = new Map();
  for (const { table, column, isBytes } of columns) {
    const name = `${table}.${column}`;
    const rows = await db.query(
      `SELECT "${column}"${isBytes ? "" : "::text"} AS value FROM ${table} WHERE "${column}" IS NOT NULL`,
    );
    texts.set(name, rows.map(({ value }) => (isBytes ? decode(value, name) : value)).join("\n"));
  }
  return texts;
}

/** The columns that hold any of these positions' coordinates, also rounded, or any of these words. */
export async function columnsHolding(db, positions, words = []) {
  const wanted = new Set(positions.flatMap(({ lat, lon }) => [lat.toFixed(5), lon.toFixed(5)]));
  const holds = (text) =>
    words.some((word) => text.includes(word)) ||
    text
      .match(/-?\d+\.\d{4,}(e[+-]?\d+)?/g)
      ?.some((number) => wanted.has(Number(number).toFixed(5)));
  return [...(await readColumns(db))].flatMap(([name, text]) => (holds(text) ? name : [])).sort();
}
