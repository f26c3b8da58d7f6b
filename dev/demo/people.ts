import { only } from "../../server/src/platform/database/database";
import { type ApiClient, registerAccount } from "../tools/api-client";
import { DEMO_LOGINS } from "./logins";

/** Gives the owner a partner, and the rental company a member of staff and a guest. */
export async function inviteDemoPeople(
  serverUrl: string,
  { owner, rental }: Record<"owner" | "rental", ApiClient>,
): Promise<void> {
  const vehicles = await rental.call("listVehicles");
  const rented = only(vehicles.flatMap((vehicle) => vehicle.rental ?? []));
  const invitations = [
    ["partner", await owner.call("createGrant", { body: { role: "manager" } })],
    ["staff", await rental.call("createGrant", { body: { role: "manager", note: "Front desk" } })],
    ["guest", await rental.call("inviteRenter", { id: rented.id })],
  ] as const;
  for (const [who, { code }] of invitations) {
    const person = await registerAccount(serverUrl, DEMO_LOGINS[who]);
    await person.call("acceptGrant", { body: { code } });
  }
}
