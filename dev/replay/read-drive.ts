import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { reasonOf } from "../../server/src/platform/database/errors";
import { OperatorError } from "../../server/src/platform/process/operator-error";

const REQUIRED_COLUMNS = ["t", "lat", "lon"];

const toNumber = (text: unknown) =>
  text ? Number(String(text).replace(",", ".").replace("−", "-")) : null;

const rowSchema = z.object({
  t: z
    .string()
    .transform((text) => text.toUpperCase().replace(" ", "T"))
    .transform((text) => (/T.*[Z+-]/.test(text) ? text : `${text}Z`))
    .pipe(z.iso.datetime({ offset: true }))
    .transform(Date.parse)
    .describe("a time such as 2027-01-07T10:00:00Z"),
  lat: z.preprocess(toNumber, z.number().nullable()).describe("a number of degrees"),
  lon: z.preprocess(toNumber, z.number().nullable()).describe("a number of degrees"),
  kmh: z.preprocess(toNumber, z.number().nullable()).describe("a number, or empty"),
  sats: z.preprocess(toNumber, z.number().nullable()).describe("a number, or empty"),
});

export type RecordedRow = z.infer<typeof rowSchema>;

async function readLines(file: string) {
  const lines: { number: number; cells: string[] }[] = [];
  const content = await readFile(file);
  parse(content, {
    bom: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    delimiter: [";", "\t"].find((mark) => content.includes(mark)) ?? ",",
    record_delimiter: ["\r\n", "\n", "\r"],
    on_record: (cells: string[], { lines: number }) => void lines.push({ number, cells }),
  });
  return lines;
}

/** Reads a CSV file with the columns t, lat and lon, and perhaps kmh and sats. */
export async function readDrive(file: string): Promise<RecordedRow[]> {
  const lines = await readLines(file).catch((error) => {
    throw new OperatorError(`${file} can't be read as CSV: ${reasonOf(error)}`);
  });
  const namesIn = (cells: string[] = []) => cells.map((cell) => cell.toLowerCase());
  const headerAt = lines.findIndex(({ cells }) =>
    REQUIRED_COLUMNS.every((name) => namesIn(cells).includes(name)),
  );
  if (headerAt < 0 || headerAt === lines.length - 1) {
    throw new OperatorError(`${file} needs the header t,lat,lon,kmh,sats and at least one row.`);
  }

  const columns = namesIn(lines[headerAt]?.cells);
  return lines.slice(headerAt + 1).map(({ number, cells }) => {
    if (cells.slice(columns.length).some(Boolean)) {
      throw new OperatorError(`Line ${number} has more cells than the header.`);
    }
    const row = Object.fromEntries(
      Object.keys(rowSchema.shape).map((name) => [name, cells[columns.indexOf(name)] ?? ""]),
    );
    const { data, error } = rowSchema.safeParse(row);
    if (data) return data;
    const name = error.issues[0]?.path[0] as keyof RecordedRow;
    throw new OperatorError(
      `Line ${number}: ${name} is "${row[name]}", but must be ${rowSchema.shape[name].description}.`,
    );
  });
}
