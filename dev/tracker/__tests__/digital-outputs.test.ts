import { expect, test } from "vitest";
import { DigitalOutputs } from "../digital-outputs";

function bench() {
  let now = 0;
  const levels = [0, 0, 0];
  const outputs = new DigitalOutputs(
    () => now,
    (index, isOn) => levels.splice(index, 1, Number(isOn)),
  );
  function levelsAt(seconds) {
    now = seconds * 1000;
    outputs.tick();
    return levels.join("");
  }
  return { outputs, levelsAt };
}

test("each output is held for its own time, and the others are left alone", () => {
  const { outputs, levelsAt } = bench();
  expect(outputs.obey("setdigout ?1? ? 1800 ?")).toBe(
    "DOUT1:IGNORED DOUT2:1 Timeout:1800s DOUT3:IGNORED",
  );
  outputs.obey("setdigout 1?? 30 ? ?");
  expect([29, 30, 1799, 1800].map(levelsAt)).toEqual(["110", "010", "010", "000"]);
});

test("off ends a hold for good, unless it comes with a time of its own", () => {
  const { outputs, levelsAt } = bench();
  outputs.obey("setdigout 11? 30 30 ?");
  expect(outputs.obey("setdigout 00? ? 10 ?")).toMatch(/^DOUT1:0 Timeout:INFINITY/);
  expect([9, 10, 30].map(levelsAt)).toEqual(["000", "010", "010"]);
});

test("an output that is already on keeps its first hold time", () => {
  const { outputs, levelsAt } = bench();
  outputs.obey("setdigout 1?? 30 ? ?");
  expect(outputs.obey("setdigout 1?? 180 ? ?")).toMatch(/^DOUT1:Already set to 1/);
  expect(levelsAt(30)).toBe("000");
});

test.each(["setdigout 1111", "setdigout 2??", "setdigout 1?? soon", "cpureset"])(
  "%s is refused",
  (command) => {
    const { outputs, levelsAt } = bench();
    expect(outputs.obey(command)).toBe("unknown command or invalid format");
    expect(levelsAt(0)).toBe("000");
  },
);
