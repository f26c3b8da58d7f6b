import { PAGE_SIZE } from "@vanwarden/contract";
import { invalidField } from "./refusal";

/** A cursor holds the sort key of the last row served, so that new rows shift nothing. */
export function readCursor(cursor: string | undefined, length: number): number[] {
  if (cursor === undefined) return [];
  const parts = cursor.split("_");
  if (parts.length !== length || !parts.every((part) => /^\d{1,14}$/.test(part))) {
    throw invalidField("cursor", "must be the nextCursor of an earlier page");
  }
  return parts.map(Number);
}

export const toCursor = (sortKey: number[]) => sortKey.join("_");

/** One row more than a page tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export function toPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  sortKey: (row: Row) => number[],
) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: last ? toCursor(sortKey(last)) : null,
  };
}
