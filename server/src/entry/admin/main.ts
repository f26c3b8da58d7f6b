import { InvalidArgumentError, program } from "commander";
import { stringify } from "csv-stringify/sync";
import { withLongTimeLimits } from "../../platform/database/address";
import { type Database, openDatabase } from "../../platform/database/database";
import { migrate } from "../../platform/database/migrate";
import { readEnvironment } from "../../platform/process/environment";
import { exitWithError } from "../../platform/process/operator-error";
import { registerUnits } from "../../units/registry";
import { afterRestore } from "./after-restore";
import { resetPassword, resetUnit } from "./resets";

const MAX_UNITS = 100_000;

function parseCount(text: string): number {
  const count = Number(text);
  if (/^\s*\d+\s*$/.test(text) && count >= 1 && count <= MAX_UNITS) return count;
  throw new InvalidArgumentError(`Give a number from 1 to ${MAX_UNITS}, in digits only.`);
}

async function print(work: (db: Database) => Promise<string>, toAddress = (url: string) => url) {
  const { DATABASE_URL } = readEnvironment({ DATABASE_URL: process.env.DATABASE_URL });
  await migrate(DATABASE_URL);
  const db = openDatabase(toAddress(DATABASE_URL), 1);
  console.log(await work(db).finally(db.close));
}

program.name("admin").description("Operates the Vanwarden database in DATABASE_URL.");

program
  .command("add-units")
  .description("register units, and print their serials, PINs and keys as CSV")
  .requiredOption("--count <number>", "how many", parseCount)
  .action(({ count }: { count: number }) =>
    print(async (db) => {
      const cards = await db.transaction((tx) => registerUnits(tx, count));
      return stringify(cards, { header: true, eof: false });
    }),
  );

program
  .command("reset-unit <serial...>")
  .description("unlink a unit, erase its history and print a new PIN")
  .action((groups: string[]) => print((db) => resetUnit(db, groups.join(" "))));

program
  .command("reset-password <email>")
  .description("print a new password and sign every phone out")
  .action((email: string) => print((db) => resetPassword(db, email)));

program
  .command("after-restore")
  .description("end the sign-ins and open commands of a restored dump, and resend all settings")
  .action(() => print((db) => afterRestore(db, Date.now()), withLongTimeLimits));

program.parseAsync().catch(exitWithError);
