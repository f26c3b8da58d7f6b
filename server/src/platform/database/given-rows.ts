type Column<Row> = [type: string, valueOf: (row: Row) => string | number | null | undefined];

/**
 * Many rows as the table `given`, for the statements that run with every report. Each column travels as
 * lines of text, because PostgreSQL would read JSON rows three times over. So no value may be empty or
 * hold a line break, which JSON never does.
 */
export function givenRows<Row>(columns: Record<string, Column<Row>>) {
  const arrays = Object.values(columns).map(
    ([type], n) => `string_to_array($${n + 1}, E'\\n', '')::${type}[]`,
  );
  return {
    table: `unnest(${arrays}) AS given(${Object.keys(columns)})`,
    parameters: (rows: Row[]) =>
      Object.values(columns).map(([, read]) => rows.map(read).join("\n")),
  };
}
