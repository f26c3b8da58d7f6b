import { HOUR_MS, WATCH_CODES } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { forgetErased } from "../erased-positions";
import { armedVan, north } from "./watched-van";

function eraseUntil(van, toMs) {
  van.state = forgetErased(van.state, [{ fromMs: 0, toMs }]);
}

test("a vehicle that lost contact remembers no erased position of any kind", () => {
  const van = armedVan("active_security");
  van.report({ fix: north(90_000) });
  van.report({ fix: north(10, 500) });
  expect(van.wait(HOUR_MS)).toContain(WATCH_CODES.contactLost);
  eraseUntil(van, van.now);
  expect(JSON.stringify(van.state)).not.toContain('"lat"');
});

test("a vehicle is still guarded when the position where it was armed is erased", () => {
  const van = armedVan();
  van.report({ fix: north(5) });
  eraseUntil(van, van.now);
  for (const metres of [600, 601, 602]) van.report({ fix: north(metres) });
  expect(van.codes).toContain(WATCH_CODES.moved);
});
