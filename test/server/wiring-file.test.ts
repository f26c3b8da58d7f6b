import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { parseImei, parseRanges } from "../../server/src/entry/admin/tracker-options";
import { readWiringFile } from "../../server/src/entry/admin/wiring-file";
import { isInRanges, PRIVATE_RANGES } from "../../server/src/platform/address-ranges";
import { scratchFolder } from "../support/scratch";

const CLEAN = `{
  "zones": [{ "io": 90, "mask": 256, "kind": "additional", "label": "Tür", "openWhen": 0 }],
  "outputs": { "siren": 1 }
}`;

async function read(content) {
  const file = join(await scratchFolder(), "van.json");
  await writeFile(file, content);
  return readWiringFile(file);
}

test.each([
  ["plain UTF-8", CLEAN],
  ["null for what is not wired", CLEAN.replace("1 }", '1, "heater": null }, "gasAlarm": null')],
  ["Notepad's UTF-8", `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}\r\n`],
  ["PowerShell's UTF-16", Buffer.from(`\uFEFF${CLEAN}`, "utf16le")],
  ["comments and trailing commas", `// Van 7\n${CLEAN.replace("1 }", "1, },")}`],
  ["quoted numbers and no-break spaces", CLEAN.replace("256", '"0x100"').replaceAll(" ", "\u00A0")],
])("a wiring file with %s is read", async (_, content) => {
  expect(await read(content)).toEqual({ ...JSON.parse(CLEAN), temperatures: {} });
});

test.each([
  [CLEAN.replace("}],", "}]"), "line 3, column 3: This is not JSON: a comma is missing"],
  [
    CLEAN.replace('"siren"', "“siren”"),
    "line 3, column 16: This is not JSON: “siren” is no number, and no plain text in straight",
  ],
  ["", "line 1, column 1: This is not JSON"],
  ["[]", "The file must be an object"],
  [Buffer.from(CLEAN, "latin1"), "line 2, column 71: This is not UTF-8"],
  [CLEAN.replace("additional", "door"), 'zones[0].kind is "door", but must be one of door_fl,'],
  [CLEAN.replace('"io": 90,', ""), "line 2, column 13: zones[0].io is missing"],
  [CLEAN.replace("openWhen", "openwhen"), "zones[0].openwhen is not a known name: use io, mask,"],
  [CLEAN.replace('"siren": 1', '"siren": 4'), "outputs.siren is 4, but must be 1, 2 or 3."],
  [
    CLEAN.replace("1 }", '1, "heater": 1 }'),
    "outputs.heater is 1, but outputs.siren already uses output 1.",
  ],
  [CLEAN.replace('"outputs"', '"zones": [], "outputs"'), "line 3, column 3: zones is given twice."],
  [
    CLEAN.replace('"outputs"', '"gasAlarm": { "io": 90 }, "outputs"'),
    "zones[0].io already uses IO 90.",
  ],
  [
    '{ "temperatures": { "interior": 2 } }',
    "temperatures.interior is 2, but must be the IO id of a temperature",
  ],
])("mistake %# is named with its place", async (content, sentence) => {
  await expect(read(content)).rejects.toThrow(sentence);
});

test("an IMEI is read however it is grouped, and each kind of slip is named", () => {
  for (const typed of ["35 000000 000000 6", "IMEI: 35-000000-000000-6", "350000/00/000000/6\r"])
    expect(parseImei(typed)).toBe("350000000000006");
  expect(() => parseImei("35000000000006")).toThrow("this one has 14.");
  expect(() => parseImei("35 0O0000000006")).toThrow('"O" in place of digit 4');
  expect(() => parseImei("350000000000016")).toThrow("check digit");
});

test("the default ranges hold private addresses only, and others are as typed", () => {
  const allowed = (addresses, ranges) => addresses.filter((address) => isInRanges(address, ranges));
  const inside = ["127.0.0.1", "::1", "10.9.8.7", "::ffff:172.31.0.1", "192.168.1.1", "fd00::1"];
  const outside = ["172.32.0.1", "203.0.113.9", "::ffff:203.0.113.9", "2001:db8::1", ""];
  expect(allowed([...inside, ...outside], PRIVATE_RANGES)).toEqual(inside);
  expect(allowed(outside, parseRanges("203.0.113.9, 2001:DB8::/32"))).toEqual(outside.slice(1, 4));
  for (const typed of ["10.0.0.0/33", "10.0.0", "10.0.0.0/", "vpn"])
    expect(() => parseRanges(typed)).toThrow(`"${typed}" must be an address`);
});
