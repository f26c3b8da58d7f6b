import { cp, mkdir, readFile, symlink } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { expect, test } from "vitest";
import { spawnServer } from "../../dev/tools/server-process";
import { doorAlarm, fixAt } from "../support/reports";
import { scratchFolder } from "../support/scratch";
import { openSite } from "../support/site";

test("the build runs from a copy outside the checkout, with only its own dependencies", async () => {
  const [site, folder] = [await openSite(), await scratchFolder()];
  for (const name of ["package.json", "dist", "migrations"])
    await cp(join("server", name), join(folder, name), { recursive: true });
  for (const name of Object.keys(
    JSON.parse(await readFile("server/package.json", "utf8")).dependencies,
  )) {
    const link = join(folder, "node_modules", name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(resolve("node_modules", name), link);
  }

  const server = await spawnServer(
    { DATABASE_URL: site.databaseUrl },
    join(folder, "dist/main.js"),
  );
  try {
    const vehicle = await site.vehicle(server);
    await vehicle.link.report({ ...doorAlarm(), fix: fixAt(45.905, 6.127) });
    expect(await vehicle.events()).toMatchObject([{ address: "Annecy, France" }]);
    const health = await fetch(`${server.url}/health`, {
      method: "HEAD",
      headers: { Origin: "http://localhost:8080" },
    });
    expect([health.status, health.headers.get("Access-Control-Allow-Origin")]).toEqual([204, null]);

    // Caddy keeps an idle connection for 120 s, and answers 502 if the server closes it first.
    const keepAlive = (await fetch(`${server.url}/health`)).headers.get("Keep-Alive");
    expect(Number(/timeout=(\d+)/.exec(keepAlive)[1])).toBeGreaterThan(120);
  } finally {
    await server.stop();
  }
});

test("only the worker threads load the country borders", async () => {
  expect(await readFile("server/dist/worker.js", "utf8")).toContain("country-coder");
  expect(await readFile("server/dist/main.js", "utf8")).not.toContain("country-coder");
});

test("a missing or wrong setting stops the server with one sentence that names it", async () => {
  const site = await openSite();
  for (const [name, value] of [
    ["DATABASE_URL", ""],
    ["DATABASE_URL", "mysql://localhost/vanwarden"],
    ["DATABASE_URL", site.databaseUrl.replace("vanwarden_temp", "vanwarden_missing")],
    ["PORT", "eighty"],
    ["PORT", new URL(site.relay.url).port],
    ["TRUST_PROXY", "true"],
    ["PUSH_RELAY_URL", "localhost:8088"],
  ]) {
    await expect(spawnServer({ DATABASE_URL: site.databaseUrl, [name]: value })).rejects.toThrow(
      new RegExp(`^[^\\n]*${name}[^\\n]*\\.\\n$`),
    );
  }
});
