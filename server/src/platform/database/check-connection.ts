import pg from "pg";
import { OperatorError } from "../process/operator-error";
import { connectionSettings } from "./database";
import { reasonOf } from "./errors";

const ADVICE: [cause: RegExp, advice: string][] = [
  [
    /startup parameter/,
    "it leads to a pooler such as PgBouncer, so set it to PostgreSQL's own address, which LISTEN and prepared statements need",
  ],
  [
    /self.signed certificate|unable to verify the first certificate|issuer certificate/,
    "its TLS certificate is always verified and no authority that Node knows has signed it, so set sslrootcert in it to the file with that authority's certificate",
  ],
  [/certificate's altnames/, "use the host name that its TLS certificate was issued for"],
  [/certificate (has expired|is not yet valid)/, "renew its TLS certificate, or mend this clock"],
  [/does not support SSL/, "turn on ssl in PostgreSQL, or leave out sslmode and sslrootcert"],
  [/no encryption|SSL off|SSL required/, "add sslmode=verify-full, or allow it in pg_hba.conf"],
];

/** Connects as the server will, and says in one sentence why that fails. */
export async function checkConnection(url: string): Promise<void> {
  const client = new pg.Client(connectionSettings(url)).on("error", () => {});
  try {
    await client.connect();
    // A pooler either refuses the session's settings, or has been told to drop them.
    const { rowCount } = await client.query(
      "SELECT FROM pg_settings WHERE name = 'statement_timeout' AND source = 'client'",
    );
    if (!rowCount) throw new Error("startup parameters are dropped");
  } catch (error) {
    const reason = reasonOf(error);
    const advice =
      ADVICE.find(([cause]) => cause.test(reason))?.[1] ??
      "check its address and login, and that PostgreSQL is running";
    throw new OperatorError(`The database in DATABASE_URL can't be used (${reason}): ${advice}.`);
  } finally {
    await client.end();
  }
}
