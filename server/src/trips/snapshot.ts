import type { Database, Queryable } from "../platform/database/database";

export function inOneSnapshot<Result>(db: Database, read: (tx: Queryable) => Promise<Result>) {
  return db.transaction(async (tx) => {
    await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY");
    return read(tx);
  });
}
