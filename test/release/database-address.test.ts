import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { TLSSocket } from "node:tls";
import { expect, onTestFinished, test } from "vitest";
import { checkConnection } from "../../server/src/platform/database/check-connection";
import { listen } from "../../server/src/platform/http/listen";
import { readEnvironment } from "../../server/src/platform/process/environment";
import { privateCertificate } from "../support/certificate";
import { startDatabaseProxy } from "../support/database-proxy";
import { openSite } from "../support/site";

const check = async (DATABASE_URL) =>
  checkConnection(readEnvironment({ DATABASE_URL }).DATABASE_URL);

/** The site's database behind `greet`, which gets the first packet and returns the socket to pass on. */
async function behind(site, greet) {
  const url = new URL((await startDatabaseProxy(site.databaseUrl)).url);
  const databasePort = Number(url.port);
  const front = createServer(async (client) => {
    const [packet] = await once(client, "data");
    const database = connect(databasePort, "127.0.0.1");
    const socket = greet(client, packet, database);
    pipeline(socket, database, socket, () => {});
  });
  onTestFinished(() => void front.close());
  url.port = String(await listen(front, "127.0.0.1", 0));
  return url.href;
}

async function withPrivateCertificate(site, ip) {
  const { cert, key, file } = await privateCertificate(ip);
  const url = await behind(site, (client) => {
    client.write("S");
    return new TLSSocket(client, { isServer: true, cert, key });
  });
  return { url, file };
}

test("a private certificate stops the server with one sentence, until its authority is named", async () => {
  const site = await openSite();
  const { url, file } = await withPrivateCertificate(site);
  await expect(site.server({ DATABASE_URL: `${url}?sslmode=require` })).rejects.toThrow(
    /^[^\n]*TLS certificate[^\n]*sslrootcert[^\n]*\.\n$/,
  );
  await expect(check(`${url}?sslrootcert=system`)).rejects.toThrow("no authority that Node knows");
  await expect(check(`${url}?sslrootcert=${file}.typo`)).rejects.toThrow(/\.typo.*sslrootcert/);
  await expect(check(`${url}?sslmode=require&sslrootcert=${file}`)).resolves.toBeUndefined();
});

test("sslrootcert=system serves when Node knows the authority, and logs nothing but JSON", async () => {
  const site = await openSite();
  const { url, file } = await withPrivateCertificate(site);
  const server = await site.server({
    DATABASE_URL: `${url}?sslmode=require&sslrootcert=system`,
    NODE_EXTRA_CA_CERTS: file,
  });
  expect(await (await site.vehicle(server)).state()).toMatchObject({ armMode: "disarmed" });
  expect(server.output()).toMatch(/^(\{.*\}\n)+$/);
});

test("a certificate for another host, and a database without TLS, are named as the cause", async () => {
  const site = await openSite();
  const { url, file } = await withPrivateCertificate(site, "192.0.2.1");
  await expect(check(`${url}?sslrootcert=${file}`)).rejects.toThrow("use the host name");
  const plain = await behind(site, (client) => client.end("N"));
  await expect(check(`${plain}?sslmode=require`)).rejects.toThrow("turn on ssl");
});

test("a pooler is named as the cause, whether it refuses the session's settings or drops them", async () => {
  const site = await openSite();
  const refusal = "SFATAL\0C08P01\0Munsupported startup parameter: statement_timeout\0\0";
  const refusing = await behind(site, (client) =>
    client.end(`E\0\0\0${String.fromCharCode(refusal.length + 4)}${refusal}`),
  );
  const dropping = await behind(site, (client, packet, database) => {
    packet.write("ignored.parameter", packet.indexOf("statement_timeout"));
    database.write(packet);
    return client;
  });
  for (const url of [refusing, dropping]) await expect(check(url)).rejects.toThrow("PgBouncer");
});
