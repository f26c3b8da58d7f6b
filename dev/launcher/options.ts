import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { InvalidArgumentError, program } from "commander";
import { listen } from "../../server/src/platform/http/listen";
import { OperatorError } from "../../server/src/platform/process/operator-error";
import { FEATURED_RENTALS } from "../demo/vehicles";

const wholeNumber = (min: number, max: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give a number from ${min} to ${max}.`);
};

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((each) => each?.family === "IPv4" && !each.internal)?.address;
  if (!address)
    throw new OperatorError("This computer is on no network: join one, or leave out --lan.");
  return address;
}

async function requireFree(host: string, port: number) {
  const probe = createServer();
  await listen(probe, host, port).catch(() => {
    throw new OperatorError(
      `Port ${port} is in use: stop what is using it, or run npm run dev -- --port ${port + 10}.`,
    );
  });
  await new Promise((resolve) => probe.close(resolve));
}

export type DevOptions = Awaited<ReturnType<typeof readOptions>>;

export async function readOptions() {
  const { port, fleet, lan } = program
    .name("npm run dev --")
    .option(
      "--port <number>",
      "the app's port; the server and console take the next two",
      wholeNumber(1024, 65_000),
      8080,
    )
    .option(
      "--fleet <number>",
      "the rental company's vehicles",
      wholeNumber(FEATURED_RENTALS, 2000),
      FEATURED_RENTALS,
    )
    .option("--lan", "serve a phone on the local network", false)
    .parse()
    .opts<{ port: number; fleet: number; lan: boolean }>();

  const host = lan ? "0.0.0.0" : "127.0.0.1";
  const ports = { app: port, server: port + 1, console: port + 2 };
  for (const each of Object.values(ports)) await requireFree(host, each);
  return { fleet, lan, host, ports, publicHost: lan ? lanAddress() : "localhost" };
}
