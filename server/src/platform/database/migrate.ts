import { runner } from "node-pg-migrate";
import pg from "pg";
import { MIGRATIONS_FOLDER } from "../../paths";
import { OperatorError } from "../process/operator-error";
import { checkConnection } from "./check-connection";
import { reasonOf } from "./errors";

const quiet = () => {};

export async function migrate(url: string): Promise<void> {
  await checkConnection(url);
  // Its own connection, without the pools' time limits: a migration may take long.
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  client.on("error", quiet);
  try {
    await client.connect();
    await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      logger: { info: quiet, warn: quiet, error: quiet },
    });
  } catch (error) {
    throw new OperatorError(
      `The database in DATABASE_URL can't be migrated (${reasonOf(error)}): check that its login owns the database.`,
    );
  } finally {
    await client.end();
  }
}
