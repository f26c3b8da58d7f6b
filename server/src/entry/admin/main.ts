import { InvalidArgumentError, Option, program } from "commander";
import { stringify } from "csv-stringify/sync";
import { withLongTimeLimits } from "../../platform/database/address";
import { type Database, openDatabase } from "../../platform/database/database";
import { migrate } from "../../platform/database/migrate";
import { readEnvironment } from "../../platform/process/environment";
import { exitWithError, OperatorError } from "../../platform/process/operator-error";
import { typedPath } from "../../platform/process/typed-path";
import { registerUnits, type UnitCard } from "../../units/registry";
import { TRACKER_PROTOCOLS, type TrackerProtocol } from "../../units/tracker-registry";
import { afterRestore } from "./after-restore";
import { resetPassword, resetUnit } from "./resets";
import { showUnit } from "./show-unit";
import { parseImei, parseRanges } from "./tracker-options";
import { addOsmand, addTeltonika, changeTeltonika, type Installation, resetKey } from "./trackers";
import { readWiringFile } from "./wiring-file";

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

const toCsv = (cards: UnitCard[]) => stringify(cards, { header: true, eof: false });

type InstallationOptions = { wiring?: string; from?: string[] };

const wiringOption = new Option("--wiring <file>", "which input and output is what, as JSON");
const fromOption = new Option(
  "--from <cidr>",
  "the addresses that it may connect from, at first the private ones",
).argParser(parseRanges);

async function readInstallation({ wiring, from }: InstallationOptions): Promise<Installation> {
  if (wiring === undefined) return { allowedFrom: from };
  return { allowedFrom: from, wiring: await readWiringFile(typedPath(wiring)) };
}

program.name("admin").description("Operates the Vanwarden database in DATABASE_URL.");

program
  .command("add-units")
  .description("register units, and print their serials, PINs and keys as CSV")
  .requiredOption("--count <number>", "how many", parseCount)
  .action(({ count }: { count: number }) =>
    print(async (db) => toCsv(await db.transaction((tx) => registerUnits(tx, count)))),
  );

program
  .command("add-tracker")
  .description("register a tracker, and print its serial, PIN and key as CSV")
  .addOption(new Option("--protocol <name>").choices(TRACKER_PROTOCOLS).makeOptionMandatory())
  .option("--imei <digits>", "a Teltonika's IMEI, as on its case", parseImei)
  .addOption(wiringOption)
  .addOption(fromOption)
  .action(async (options: InstallationOptions & { protocol: TrackerProtocol; imei?: string }) => {
    const { protocol, imei, wiring, from } = options;
    if (protocol === "osmand") {
      if (imei || wiring || from)
        throw new OperatorError("An OsmAnd tracker takes no --imei, --wiring or --from.");
      return print(async (db) => toCsv([await addOsmand(db)]));
    }
    if (!imei) throw new OperatorError("A Teltonika needs --imei, with the IMEI on its case.");
    const installation = await readInstallation(options);
    return print(async (db) => toCsv([await addTeltonika(db, imei, installation)]));
  });

program
  .command("set-tracker <serial...>")
  .description("replace a Teltonika's wiring or address ranges, without a restart")
  .addOption(wiringOption)
  .addOption(fromOption)
  .action(async (groups: string[], options: InstallationOptions) => {
    if (!options.wiring && !options.from) throw new OperatorError("Give --wiring, --from or both.");
    const installation = await readInstallation(options);
    return print(async (db) => {
      await changeTeltonika(db, groups.join(" "), installation);
      return showUnit(db, groups.join(" "), Date.now());
    });
  });

program
  .command("show-unit <serial...>")
  .description("print a unit's protocol, its last contact and a tracker's latest inputs")
  .action((groups: string[]) => print((db) => showUnit(db, groups.join(" "), Date.now())));

program
  .command("reset-key <serial...>")
  .description("print a new key for an OsmAnd tracker, and refuse its old one")
  .action((groups: string[]) => print((db) => resetKey(db, groups.join(" "))));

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
