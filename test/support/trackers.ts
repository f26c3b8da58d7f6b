import { randomInt } from "node:crypto";
import { onTestFinished } from "vitest";
import { issueTracker } from "../../dev/tools/local-server";
import { dialTeltonika } from "../../dev/tools/teltonika-link";
import { encodeRecords, encodeReply } from "../../dev/tracker/teltonika-frames";
import { addVehicle, newAccount } from "./accounts";

export const randomImei = () => `35${randomInt(1e12, 1e13)}`;

export async function openTeltonikaLink({ teltonikaPort, clock = Date }, imei, from = undefined) {
  const link = await dialTeltonika(teltonikaPort, imei, from);
  onTestFinished(() => link.socket.destroy());
  return {
    ...link,
    /** Sends one frame. A record is of now and has a fix, unless it says otherwise. */
    report: (...records) =>
      link.send(
        encodeRecords(
          records.map((each) => ({ atMs: clock.now(), lat: 48, lon: 11, sats: 9, ...each })),
        ),
      ),
    reply: (text) => link.socket.write(encodeReply(text)),
  };
}

/** `server` is a world, or has its `url`, `teltonikaPort` and `databaseUrl`. */
export async function teltonikaVehicle(server, installation = {}) {
  const imei = randomImei();
  const card = await issueTracker(server.databaseUrl, {
    protocol: "teltonika",
    imei,
    ...installation,
  });
  const vehicle = await addVehicle(await newAccount(server.url), card);
  return { ...vehicle, imei, link: await openTeltonikaLink(server, imei) };
}

export async function osmandVehicle({ url, databaseUrl }) {
  const card = await issueTracker(databaseUrl, { protocol: "osmand" });
  const report = (values) =>
    fetch(`${url}/osmand?${new URLSearchParams({ id: card.key, ...values })}`);
  return { ...(await addVehicle(await newAccount(url), card)), report };
}
