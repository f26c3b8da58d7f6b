import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { type Database, openDatabase } from "../../server/src/platform/database/database";
import { reasonOf } from "../../server/src/platform/database/errors";
import { createFairQueue } from "../../server/src/platform/fair-queue";
import { readEnvironment } from "../../server/src/platform/process/environment";
import { OperatorError } from "../../server/src/platform/process/operator-error";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

/** The server in DATABASE_URL, or the local one, reached the way that psql would. */
function serverUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = "5432", PGUSER } = process.env;
  if (DATABASE_URL) return readEnvironment({ DATABASE_URL }).DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socket ?? "localhost";
  return `postgres:///postgres?${new URLSearchParams({ host, user: PGUSER ?? userInfo().username })}`;
}

function adviceFor(error: unknown): string {
  const code = error instanceof pg.DatabaseError ? (error.code ?? "") : "";
  if (code === "55006") return "stop whatever else is using that database";
  if (code === "42501")
    return "grant CREATEDB to that role, or set DATABASE_URL to one that has it";
  if (code || /password/i.test(reasonOf(error))) {
    return "set DATABASE_URL to a login that it accepts, such as postgres://user:password@localhost/postgres";
  }
  return "start it, or set DATABASE_URL to its address";
}

async function administer(...statements: string[]) {
  const client = new pg.Client({ connectionString: serverUrl(), connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } catch (error) {
    throw new OperatorError(`PostgreSQL can't be used (${reasonOf(error)}): ${adviceFor(error)}.`);
  } finally {
    await client.end();
  }
}

/** Makes an empty database of this name, replacing any other, and returns its address. */
export async function recreateDatabase(name: string): Promise<string> {
  await administer(
    `DROP DATABASE IF EXISTS ${name}`,
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function throwAwayDatabase() {
  const name = `vanwarden_temp_${randomBytes(6).toString("hex")}`;
  return {
    url: await recreateDatabase(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

const inTurn = createFairQueue(1);

/** On a connection of its own. Callers take turns, so that a crowd of them can't use up PostgreSQL's. */
export function withDatabase<Result>(url: string, work: (db: Database) => Promise<Result>) {
  return inTurn(url, () => {
    const db = openDatabase(url, 1);
    return work(db).finally(db.close);
  });
}
