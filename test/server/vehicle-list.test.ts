import { expect, test } from "vitest";
import { readAccessOfUser } from "../../server/src/access/vehicle-access";
import { listVisibleVehicles } from "../../server/src/vehicles/read-vehicles";
import { newVehicle } from "../support/accounts";
import { range } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

test("the list has the oldest first, and is compressed when it is large and the caller takes that", async () => {
  const account = await world.account();
  const list = async (accepted) => {
    const { headers, body } = await account.attempt(
      "listVehicles",
      {},
      { "Accept-Encoding": accepted },
    );
    return [headers.get("Content-Encoding"), body.map(({ name }) => name)];
  };
  expect(await list("gzip")).toEqual([null, []]);

  const names = range(1, 16).map((n) => `Tromsø ${n}`);
  for (const name of names) await newVehicle(account, world.databaseUrl, { name });
  expect(await list("gzip, deflate, br")).toEqual(["gzip", names]);
  for (const accepted of ["", "identity", "gzip;q=0"])
    expect(await list(accepted)).toEqual([null, names]);
});

test("a list of many slices is whole, also when a slice's vehicles have just gone", async () => {
  const { account, id } = await world.unheardVehicle();
  const [access] = await readAccessOfUser(world.db, account.user.id, world.clock.now());
  const gone = { ...access, id: account.user.id };
  const list = await listVisibleVehicles(world, [
    ...Array(300).fill(gone),
    ...Array(300).fill(access),
  ]);
  expect(JSON.parse(list).map((vehicle) => vehicle.id)).toEqual(Array(300).fill(id));
});
