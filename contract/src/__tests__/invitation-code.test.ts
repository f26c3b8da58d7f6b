import { expect, test } from "vitest";
import { findInvitationCode } from "../invitation-code";

test.each([
  "7K01-M9XD-4TVB",
  " 7k01 m9xd 4tvb\n",
  "7KO1M9XD4TVB",
  "7kol-m9xd-4tub",
  "7K0I–M9XD—4TVB.",
  "“7K01.M9XD.4TVB”",
  "７Ｋ０１\u200b-M9XD-4TVB",
  "vanwarden://invitation/7K01-M9XD-4TVB",
  "For BLUE-BIRD-2020, enter 7K01-M9XD-4TVB. See you!",
  "Open vanwarden://invitation/7k01-m9xd-4tvb for BLUE-BIRD-2020",
])("%j is read as the code", (typed) => {
  expect(findInvitationCode(typed)).toBe("7K01-M9XD-4TVB");
});

test.each(["", "7K01-M9XD-4TV", "7K01-M9XD-4TVBB", "7K01-M9XD-4TVÄ"])(
  "%j holds no code",
  (typed) => {
    expect(findInvitationCode(typed)).toBeNull();
  },
);
