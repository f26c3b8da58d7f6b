import { ProtocolParser } from "complete-teltonika-parser";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  encodeFrame,
  encodeHandshake,
  encodeRecords,
  encodeReply,
  KEEP_ALIVE,
} from "../../dev/tracker/teltonika-frames";
import { encodeCommand, readContent } from "../../server/src/protocols/teltonika/codecs";
import { FrameReader } from "../../server/src/protocols/teltonika/frames";
import { interpret } from "../../server/src/protocols/teltonika/interpret";
import { wiringSchema } from "../../server/src/protocols/teltonika/wiring";

const SEED = 15;
const FUZZ_RUNS = Number(process.env.FUZZ_RUNS ?? 5000);
const IMEI = "350000000000006";
const T = Date.UTC(2027, 0, 7);
const WIRING = wiringSchema.parse({
  zones: [
    { io: 2, kind: "side_door" },
    { io: 10808, kind: "additional", openWhen: 0 },
    { io: 90, mask: 256, kind: "door_fl" },
    { io: 90, mask: 512, kind: "door_fr" },
  ],
  temperatures: { interior: 72, outside: 25, engine: 32 },
  gasAlarm: { io: 3 },
  outputs: { siren: 1, heater: 3 },
});

const bodyOf = (frame) => frame.subarray(8, -4);
const recordsOf = (frame) => readContent(bodyOf(frame)).records;
const meaningOf = (record) =>
  interpret(recordsOf(encodeRecords([{ atMs: T, ...record }]))[0], WIRING, T);

/** Feeds the bytes in chunks of these sizes, in turn, until the reader calls them broken. */
function messagesOf(bytes, sizes = [Infinity]) {
  const reader = new FrameReader();
  const messages = [];
  for (let at = 0, n = 0; at < bytes.length && messages.at(-1)?.kind !== "broken"; n++) {
    const chunk = bytes.subarray(at, at + sizes[n % sizes.length]);
    messages.push(...reader.read(chunk));
    at += chunk.length;
  }
  return messages;
}
const afterHandshake = (bytes, sizes) =>
  messagesOf(Buffer.concat([encodeHandshake(IMEI), bytes]), sizes).slice(1);

const degrees = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
const fixedValue = fc
  .constantFrom(1, 2, 4, 8)
  .chain((bytes) => fc.nat(Math.min(256 ** bytes, 2 ** 31) - 1).map((value) => ({ value, bytes })));
const bytesUpTo = (maxLength) =>
  fc.uint8Array({ maxLength, size: "max" }).map((array) => Buffer.from(array));
const chunkSizes = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 });
const sentFrame = fc.constantFrom("8", "8E", "16").chain((codec) => {
  const id = fc.integer({ min: 1, max: codec === "8" ? 255 : 65535 });
  const value = codec === "8E" ? fc.oneof(fixedValue, bytesUpTo(30)) : fixedValue;
  const record = fc.record({
    atMs: fc.nat().map((ms) => T + ms),
    lat: degrees(90),
    lon: degrees(180),
    altitudeM: fc.integer({ min: -400, max: 5000 }),
    sats: fc.nat(40),
    kmh: fc.nat(300),
    cause: id,
    io: fc.dictionary(id.map(String), value, { maxKeys: 8 }),
  });
  return fc
    .array(record, { minLength: 1, maxLength: 5 })
    .map((records) => ({ codec, records, bytes: encodeRecords(records, codec) }));
});

test("every record of Codecs 8, 8E and 16 is read as it was sent", () => {
  const hexOf = (value) =>
    Buffer.isBuffer(value)
      ? value.toString("hex")
      : value.value.toString(16).padStart(2 * value.bytes, "0");
  const inHex = (entries) => Object.fromEntries(entries.map(([id, value]) => [id, hexOf(value)]));
  fc.assert(
    fc.property(sentFrame, ({ records, bytes }) => {
      expect(
        recordsOf(bytes).map(({ offset, io, ...rest }) => ({ ...rest, io: inHex([...io]) })),
      ).toEqual(
        records.map(({ altitudeM, io, ...rest }) => ({ ...rest, io: inHex(Object.entries(io)) })),
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test("the frames are the same however the bytes are split, and wherever keep-alives fall", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(2), sentFrame), { maxLength: 4 }),
      chunkSizes,
      (sent, sizes) => {
        const stream = sent.flatMap(([pings, { bytes }]) => [
          ...Array(pings).fill(KEEP_ALIVE),
          bytes,
        ]);
        expect(
          afterHandshake(Buffer.concat(stream), sizes).map(({ body }) => body.toString("hex")),
        ).toEqual(sent.map(([, { bytes }]) => bodyOf(bytes).toString("hex")));
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
});

test("a frame with one wrong bit is never taken", () => {
  fc.assert(
    fc.property(sentFrame, fc.nat(), fc.nat(7), ({ bytes }, at, bit) => {
      const damaged = Buffer.from(bytes);
      damaged[at % bytes.length] ^= 1 << bit;
      expect(afterHandshake(damaged).map(({ kind }) => kind)).not.toContain("frame");
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test("fuzzed bytes never make the parser throw, also behind a right checksum", () => {
  const bodies = fc
    .sample(sentFrame, { seed: SEED, numRuns: 200 })
    .map(({ bytes }) => bodyOf(bytes));
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.nat(6), fc.oneof(bytesUpTo(6), fc.constant(Buffer.of(255, 255)))),
    { maxLength: 4 },
  );
  const edit = (bytes, [place, cut, added]) => {
    const at = place % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]);
  };
  const body = fc.constantFrom(...bodies, bodyOf(encodeReply("DOUT1:1")), Buffer.of(12, 1, 6));
  let read = 0;
  fc.assert(
    fc.property(body, edits, edits, chunkSizes, (clean, inside, outside, sizes) => {
      const frame = encodeFrame(inside.reduce(edit, clean));
      const messages = afterHandshake(Buffer.concat([frame, outside.reduce(edit, frame)]), sizes);
      const records = messages.flatMap(({ body }) => (body && readContent(body).records) ?? []);
      read += records.length;
      return records.every((record) => Math.abs(interpret(record, WIRING, T).fix?.lat ?? 0) <= 90);
    }),
    { seed: SEED, numRuns: FUZZ_RUNS },
  );
  expect(read).toBeGreaterThan(FUZZ_RUNS);
}, 600_000);

test("another parser reads our test frames as we do", () => {
  for (const codec of ["8", "8E"]) {
    const frame = encodeRecords(
      [{ atMs: T, lat: 48.1, lon: 11.5, sats: 9, kmh: 87, cause: 2, io: { 2: 1, 66: 12_600 } }],
      codec,
    );
    expect(new ProtocolParser(frame.toString("hex")).Content.AVL_Datas).toMatchObject([
      {
        Timestamp: new Date(T),
        GPSelement: { Latitude: 48.1, Longitude: 11.5, Satellites: 9, Speed: 87 },
        IOelement: { EventID: 2, Elements: { 2: 1, 66: 12_600 } },
      },
    ]);
  }
});

test("a command has the bytes of the vendor's example", () => {
  expect(encodeCommand("getinfo").toString("hex")).toBe(
    "000000000000000f0c010500000007676574696e666f0100004312",
  );
});

test("a length past the limit is refused before its bytes are waited for", () => {
  expect(afterHandshake(Buffer.from("000000007fffffff", "hex"))).toMatchObject([
    { kind: "broken" },
  ]);
});

test("a malformed record costs neither those before it nor those after it", () => {
  const frame = encodeRecords([0, 1, 2].map((n) => ({ atMs: T + n, io: { 2: 1 } })));
  const countOfOneByteValues = 8 + recordsOf(frame)[1].offset + 28;
  frame.writeUInt16BE(999, countOfOneByteValues);
  expect(readContent(bodyOf(frame))).toMatchObject({
    count: 3,
    records: [{ atMs: T }, { atMs: T + 2 }],
  });
});

test.each([
  [
    { 2: 1, 10808: 1, 90: 0x200 },
    { zonesOpen: { io2: true, io10808: false, "io90-256": false, "io90-512": true } },
  ],
  [
    { 72: -55, 25: -1234, 32: -7 },
    { interiorTempC: -5.5, outsideTempC: -12.34, engineTempC: -7 },
  ],
  [{ 72: { value: -55, bytes: 2 } }, { interiorTempC: -5.5 }],
  [
    { 72: 850, 25: 3000 },
    { interiorTempC: null, outsideTempC: null },
  ],
  [
    { 800: 12_873, 21: 4, 239: 1 },
    { batteryV: 12.873, gsmLevel: 4, ignition: true },
  ],
  [
    { 3: 1, 179: 0, 380: 1, 180: 0 },
    { gas: true, outputsOn: { siren: false, heater: true } },
  ],
  [
    { 247: 6, 318: 2, 246: 1 },
    { crash: true, gpsJammed: true, towing: true },
  ],
  [
    { 247: 3, 318: 1 },
    { crash: false, gpsJammed: false },
  ],
  [{ 2: Buffer.of(), 385: Buffer.alloc(81) }, {}],
])("the values %j mean %j, and nothing else", (io, signals) => {
  expect(meaningOf({ io }).signals).toEqual({ ...signals, gpsSats: 0 });
});

test("only a real fix is a position, and its accuracy comes from the HDOP", () => {
  const at = { lat: -33.7, lon: -70.7, sats: 9, kmh: 50 };
  expect(meaningOf({ ...at, io: { 182: 12, 69: 1 } }).fix).toEqual({
    lat: -33.7,
    lon: -70.7,
    kmh: 50,
    accuracyM: 6,
  });
  for (const odd of [{ sats: 0 }, { io: { 69: 2 } }, { lat: 214.7483647 }])
    expect(meaningOf({ ...at, ...odd }).fix).toBeUndefined();
});
