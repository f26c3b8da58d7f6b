import { DAY_MS, findInvitationCode, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { endingOf, invitationMessage } from "../people/grant-view";
import { defaultInvitation, readInvitation } from "../people/invitation-entries";
import { copy } from "./english";

const now = Date.UTC(2027, 5, 1, 10);
const read = (edits, vehicle = { id: "van" }) =>
  readInvitation(copy, vehicle, { ...defaultInvitation(copy, vehicle, now), ...edits }, now);

test("a guest stays for a week on one vehicle, and a manager has no end", () => {
  expect(read({ vehicles: "all" }).request).toMatchObject({
    role: "guest",
    vehicleId: "van",
    from: null,
    until: toInstant(now + 7 * DAY_MS),
  });
  expect(read({ role: "manager", vehicles: "all" }).request).toMatchObject({
    vehicleId: null,
    until: null,
  });
});

test("a manager offers no more time than they have", () => {
  const vehicle = { id: "van", roleUntil: toInstant(now + DAY_MS) };
  expect(read({}, vehicle).request.until).toBe(vehicle.roleUntil);
  const { problems } = read({ until: { day: "2027-07-01", time: "9" } }, vehicle);
  expect(problems.until.day).toContain("Your own access ends");
});

test.each([
  [{ until: { day: "2027-05-01", time: "9" } }, "That end has passed"],
  [{ until: { day: "2027-07-01", time: "25" } }, "time"],
  [{ starts: "later", from: { day: "2027-07-01", time: "9" } }, "after the start"],
  [{ note: "x".repeat(81) }, "at most 80"],
])("%j is not sent", (edits, words) => {
  const { request, problems } = read(edits);
  expect(request).toBeUndefined();
  expect(JSON.stringify(problems)).toContain(words);
});

test("the shared message can be pasted whole, whatever the vehicle is called", () => {
  const code = "7KQ2-M9XD-4TWB";
  const invitation = { code, vehicleName: "BLUE-BIRD-2020", codeExpiresAt: toInstant(now) };
  expect(findInvitationCode(invitationMessage(copy, invitation))).toBe(code);
});

test("a manager can leave and end guests, but no other manager", () => {
  const endings = [
    { role: "manager", user: { id: "me" } },
    { role: "manager", user: { id: "other" } },
    { role: "guest", user: { id: "other" } },
    { role: "guest", user: null },
  ].map((grant) => endingOf(grant, "me", "manager"));
  expect(endings).toEqual(["leave", null, "revoke", "withdraw"]);
});
