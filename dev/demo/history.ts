import { randomUUID } from "node:crypto";
import {
  type CommandRequest,
  type Coordinates,
  DAY_MS,
  type EventCode,
  type Fittings,
  HOUR_MS,
  MINUTE_MS,
} from "@vanwarden/contract";
import type { Random } from "../tools/random";
import { setGasLeak, stopHeater } from "../unit/appliances";
import type { Board } from "../unit/board";
import { parkedFix, planDrive } from "../unit/drive";
import { Firmware, type Measurement } from "../unit/firmware";
import { disturb, moveZone, setIgnition, setMode } from "../unit/security";
import { nextLeg, outingByFerry } from "./roads";

// Sparser than a real unit, so that weeks load in seconds.
const PARKED_EVERY_MS = 30 * MINUTE_MS;
const DRIVING_EVERY_S = 20;
const FERRY_IS_SLOWER_BY = 4;
const FERRY_DAYS_AGO = 2;

const PASSING_TROUBLES: [begins: EventCode, ends: EventCode][] = [
  [305, 306],
  [320, 321],
  [330, 331],
  [351, 350],
];

type HistoryPlan = {
  fittings: Fittings;
  road: Coordinates[];
  days: number;
  untilMs: number;
  random: Random;
};

/** Runs past days on the real firmware. Returns its reports, and how it ended up. */
export function simulateHistory({ fittings, road, days, untilMs, random }: HistoryPlan) {
  let now = (Math.floor(untilMs / DAY_MS) - days) * DAY_MS;
  const reports: Measurement[] = [];
  const firmware = new Firmware(
    fittings,
    () => now,
    (report) => reports.push(report),
  );
  const home = road[Math.floor(random(0, road.length))];
  firmware.fix = home && parkedFix(home);

  function wait(minutes: number) {
    for (const until = now + Math.round(minutes * MINUTE_MS); now < until; firmware.tick()) {
      now = Math.min(until, now + PARKED_EVERY_MS);
    }
  }
  function then(minutes: number, change: (board: Board) => unknown) {
    wait(minutes);
    firmware.act(change);
  }
  const command = (request: CommandRequest) => firmware.run(randomUUID(), request);
  const chance = (share: number) => random(0, 1) < share;

  function move(towns: Coordinates[], slowerBy = 1) {
    const startedAt = now;
    for (const { afterMs, fix } of planDrive(towns, random(75, 122), DRIVING_EVERY_S, random)) {
      now = startedAt + afterMs * slowerBy;
      firmware.fix = { ...fix, kmh: Number(fix.kmh) / slowerBy };
      if (fix.kmh) firmware.tick();
    }
  }

  function drive(towns: Coordinates[]) {
    then(1, (board) => moveZone(board, "door_fl", true));
    then(0.3, (board) => moveZone(board, "door_fl", false));
    then(1, (board) => setIgnition(board, true));
    move(towns);
    then(0, (board) => setIgnition(board, false));
  }

  function takeFerry(from: Coordinates) {
    for (const { towns, isFerry } of outingByFerry(road, from)) {
      if (isFerry) move(towns, FERRY_IS_SLOWER_BY);
      else drive(towns);
      firmware.report(false);
      wait(isFerry ? 2 : random(20, 50));
    }
  }

  function haveMishap() {
    const [begins, ends] = PASSING_TROUBLES[Math.floor(random(0, 8))] ?? [];
    if (begins && ends) {
      then(random(5, 40), (board) => board.note(begins));
      then(random(3, 30), (board) => board.note(ends));
    } else if (chance(0.35)) {
      then(random(10, 60), (board) => board.note(160));
      then(0.5, (board) => disturb(board, "shock"));
      wait(random(1, 4));
      command({ type: "active_security", params: {} });
    } else if (chance(0.15)) {
      then(random(10, 60), (board) => setGasLeak(board, true));
      then(random(4, 9), (board) => setGasLeak(board, false));
    }
  }

  for (let midnight = now; midnight + 18 * HOUR_MS < untilMs; midnight += DAY_MS) {
    wait((midnight - now) / MINUTE_MS + random(6, 9) * 60);
    if (fittings.heaterType !== "none" && chance(0.6)) {
      command({ type: "heater_start", params: { minutes: 30 } });
      if (chance(0.15)) then(4, (board) => stopHeater(board, 521));
      wait(35);
    }
    then(random(5, 60), (board) => setMode(board, "disarmed", 204));
    const daysAgo = Math.floor((untilMs - midnight) / DAY_MS);
    if (firmware.fix && daysAgo === FERRY_DAYS_AGO) takeFerry(firmware.fix);
    else if (firmware.fix && chance(0.75)) drive(nextLeg(road, firmware.fix, random));
    then(random(5, 40), (board) => moveZone(board, "side_door", true));
    then(random(1, 9), (board) => moveZone(board, "side_door", false));
    then(1, (board) => setMode(board, "armed", 203));
    haveMishap();
  }
  wait((untilMs - now) / MINUTE_MS - 1);
  return { reports, fix: firmware.fix, reading: firmware.board.reading };
}
