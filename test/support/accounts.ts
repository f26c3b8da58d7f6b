import { randomInt, randomUUID } from "node:crypto";
import { registerAccount } from "../../dev/tools/api-client";
import { issueCards } from "../../dev/tools/local-server";

export const PASSWORD = "correct horse battery";

/** Each comes from some other address, since one address may only register 100 in an hour. */
export const newAccount = (url) =>
  registerAccount(
    url,
    {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      password: PASSWORD,
      displayName: "Test account",
    },
    { "X-Forwarded-For": `203.0.113.${randomInt(256)}` },
  );

export const registerPhone = (account, token, device = {}) =>
  account.call("registerDevice", { body: { token, platform: "ios", ...device } });

export const linkCard = (account, { serial, pin }, names = {}) =>
  account.call("addVehicle", { body: { unitSerial: serial, pin, name: "Big Blue", ...names } });

export async function newVehicle(account, databaseUrl, names) {
  const [card] = await issueCards(databaseUrl, 1);
  return addVehicle(account, card, names);
}

/** One after another, since an account's attempts queue for a lock that has a time limit. */
export async function newVehicles(account, databaseUrl, count) {
  const vehicles = [];
  for (const card of await issueCards(databaseUrl, count))
    vehicles.push(await addVehicle(account, card));
  return vehicles;
}

export async function addVehicle(account, card, names = {}) {
  const { id } = await linkCard(account, card, names);
  const list =
    (route) =>
    async (query = {}) =>
      (await account.call(route, { id, query })).items;
  return {
    id,
    card,
    account,
    state: () => account.call("readState", { id }),
    events: list("listEvents"),
    codes: async (query = {}) => (await list("listEvents")(query)).map(({ code }) => code),
    trips: list("listTrips"),
    command: (type, params = {}) => account.attempt("sendCommand", { id, body: { type, params } }),
    statusOf: async (command) => (await account.call("readCommand", { id: command.id })).status,
  };
}
