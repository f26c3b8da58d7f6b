import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { OutputSwitcher } from "../output-switcher";

const [ON, OFF] = [{ number: 2, holdS: 1800 }, { number: 2 }];

function openSwitcher() {
  const sent = [];
  const switcher = new OutputSwitcher((command) => sent.push(command));
  switcher.release();
  return { switcher, sent };
}

test.each([
  [ON, "DOUT1:IGNORED DOUT2:ON Timeout:1800s", "confirmed"],
  [ON, "DOUT1:0 Timeout:3s DOUT2:1 Timeout:1800s", "confirmed"],
  [ON, "DOUT2:Already set to 1", "on_already"],
  [ON, "DOUT1:Already set to 0 DOUT2:1 Timeout:1800s", "confirmed"],
  [OFF, "DOUT2:Already set to 0", "confirmed"],
  [OFF, "DOUT2:OFF Timeout:INFINITY", "confirmed"],
  [OFF, "DOUT2:Already set to 1", "refused"],
  [ON, "DOUT1:1 Timeout:30s DOUT2:IGNORED", "refused"],
  [ON, "DOUT2:1 Timeout:15s IGN ON, QUEUED", "refused"],
  [ON, "DOUT2 Is disabled from CFG", "refused"],
])("%j with the reply %s is %s", async (wanted, reply, outcome) => {
  const { switcher } = openSwitcher();
  const switched = switcher.request(wanted);
  switcher.onReply(reply);
  expect(await switched).toBe(outcome);
});

test("a command waits while records do, and no reply counts before it has gone", async () => {
  const { switcher, sent } = openSwitcher();
  switcher.hold();
  const switched = switcher.request(ON);
  switcher.onReply("DOUT2:1");
  expect(sent).toEqual([]);
  switcher.release();
  switcher.release();
  switcher.end();
  expect([await switched, sent]).toEqual(["unanswered", ["setdigout ?1? ? 1800 ?"]]);
});

test("a reply that comes too late is not taken for the next command's", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { switcher, sent } = openSwitcher();
  const first = switcher.request(ON);
  vi.advanceTimersByTime(20_000);
  const second = switcher.request(OFF);
  switcher.onReply("DOUT2:1 Timeout:1800s");
  switcher.onReply("DOUT2:0 Timeout:INFINITY");
  expect([await first, await second, sent[1]]).toEqual([
    "unanswered",
    "confirmed",
    "setdigout ?0?",
  ]);
});

test("an output that goes on without its hold time is switched off again", async () => {
  const { switcher, sent } = openSwitcher();
  const switched = switcher.request(ON);
  for (const reply of ["DOUT2:1 Timeout:INFINITY", "DOUT2:0 Timeout:INFINITY"])
    await setImmediate(switcher.onReply(reply));
  expect([await switched, sent]).toEqual(["refused", ["setdigout ?1? ? 1800 ?", "setdigout ?0?"]]);
});

test.each([
  [["DOUT1:1 Timeout:180s DOUT2:IGNORED"], ["unanswered", "confirmed"]],
  [["DOUT1:IGNORED DOUT2:1 Timeout:1800s"], ["confirmed", "unanswered"]],
  [
    ["DOUT2 Is disabled from CFG", "DOUT1:1 Timeout:180s"],
    ["refused", "confirmed"],
  ],
])("with a switch open for each of two outputs, %j gives %j", async (replies, outcomes) => {
  const { switcher } = openSwitcher();
  const both = [switcher.request(ON), switcher.request({ number: 1, holdS: 180 })];
  for (const reply of replies) switcher.onReply(reply);
  switcher.end();
  expect(await Promise.all(both)).toEqual(outcomes);
});
