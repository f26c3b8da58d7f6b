import { ROUTES, successStatus } from "@vanwarden/contract";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { startFakeServer } from "./fake-server";

test("the fake answers every route exactly as the contract says", async () => {
  const fake = await startFakeServer();
  onTestFinished(fake.stop);
  for (const [name, spec] of Object.entries(ROUTES)) {
    const { status, body } = await apiClient(fake.url).attempt(name, { id: "any" });
    expect([name, status]).toEqual([name, successStatus(spec)]);
    if (spec.answer) expect(spec.answer.parse(body)).toEqual(body);
  }
});
