import { expect, test } from "vitest";
import { fanOut } from "../fan-out";
import { PRIORITY } from "../priority";

const deviceIds = [...Array(500).keys()];
const gasAlarm = (vehicleId) => ({ vehicleId, code: 601, priority: PRIORITY.alarm });

test("each of 1,000 vans' gas alarms goes out, though not to all of 500 phones", () => {
  const alarms = Array.from({ length: 1000 }, (_, van) => gasAlarm(van));
  const reached = fanOut(alarms, { deviceIds, waiting: {} }).map((push) => push.deviceIds.length);
  expect(reached).toEqual([...Array(10).fill(500), ...Array(990).fill(10)]);
});

test("routine pushes that wait take no room from an alarm", () => {
  const load = { deviceIds, waiting: { [PRIORITY.routine]: 100_000 } };
  expect(fanOut([gasAlarm(1)], load)).toMatchObject([{ deviceIds, skipsWaiting: false }]);
});
