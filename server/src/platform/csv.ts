import {
  addressOf,
  type CsvOptions,
  conversionsOf,
  languageOfTag,
  type MetricKind,
  type Place,
} from "@vanwarden/contract";
import { type Options, stringify } from "csv-stringify/sync";

const YES = { en: "yes", de: "ja" };
const ERASED = { en: "erased", de: "gelöscht" };
const STARTS_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** A number, which may begin with a minus where text may not. */
type Figure = { digits: string };
type Cell = string | Figure | null | undefined;

/** A heading in each language. A measure's value is metric, and its heading gains the symbol. */
export type CsvColumn<Row> = { en: string; de: string } & (
  | { cell(row: Row): Cell }
  | { measure: MetricKind; decimals: number; value(row: Row): number | null | undefined }
);

/** Writes cells and files as the reader's spreadsheet expects them. */
export function createCsv(options: CsvOptions) {
  const { locale = "en", timeZone = "UTC" } = options;
  const language = languageOfTag(locale);
  const conversions = conversionsOf(options);
  // Where the decimal mark is a comma, spreadsheets expect semicolons between cells.
  const mark = (0.5).toLocaleString(locale).includes(",") ? "," : ".";
  const format: Options = {
    delimiter: mark === "," ? ";" : ",",
    record_delimiter: "windows",
    // The library's own escaping would also turn −5 °C into text.
    cast: {
      string: (text) => (STARTS_A_FORMULA.test(text) ? `'${text}` : text),
      object: ({ digits }) => String(digits),
    },
    // Also quoted for the other delimiter, which a spreadsheet may split on instead.
    quoted_match: /[,;]\D/,
  };
  // Swedish dates read 2027-01-07 10:00:00, which every spreadsheet takes as a time.
  const times = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });

  function figure(value: number | null | undefined, decimals: number): Cell {
    if (typeof value !== "number") return null;
    const rounded = Number(value.toFixed(decimals));
    return { digits: rounded.toFixed(decimals).replace(".", mark) };
  }

  return {
    language,
    timeZone,
    figure,
    time: (at: string | number) => times.format(new Date(at)),
    yes: (isSo: boolean) => (isSo ? YES[language] : ""),
    address: (place: Place | null, isErased?: true) =>
      place ? addressOf(place, language, options) : isErased && ERASED[language],

    /** The headings, and then a chunk of text for each page of rows. */
    async *file<Row>(columns: CsvColumn<Row>[], pages: AsyncIterable<Row[]>) {
      const headings = columns.map((column) =>
        "cell" in column
          ? column[language]
          : `${column[language]} (${conversions[column.measure].symbol})`,
      );
      const cellsOf = (row: Row) =>
        columns.map((column) => {
          if ("cell" in column) return column.cell(row);
          const metric = column.value(row) ?? null;
          const { fromMetric } = conversions[column.measure];
          return metric === null ? null : figure(fromMetric(metric), column.decimals);
        });
      yield stringify([headings], { ...format, bom: true });
      for await (const rows of pages) yield stringify(rows.map(cellsOf), format);
    },
  };
}
