import { createServer } from "node:http";
import { SECOND_MS } from "@vanwarden/contract";
import express from "express";
import { Counter, Gauge, Registry } from "prom-client";
import { pushOutbox } from "../alerts/push-outbox";
import { mailOutbox } from "../mail/mail-outbox";
import type { Context } from "../platform/context";
import { oldestTripWorkAgeMs } from "../trips/new-spans";

type Units = { count(): number; oldestReportAgeMs(): number };

/** Prometheus metrics, and a server for them that is not listening yet. */
export function createMetrics(context: Context, units: Units) {
  const registry = new Registry();
  const metric = (name: string, help: string) => ({
    name: `vanwarden_${name}`,
    help,
    registers: [registry],
  });
  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      ...metric(name, help),
      // The others matter most while the database is away.
      async collect() {
        this.set(await Promise.resolve(read()).catch(() => Number.NaN));
      },
    });
  const age = (thing: string, readMs: () => number | Promise<number>) =>
    gauge(
      `oldest_waiting_${thing}_seconds`,
      `How long the oldest ${thing} has been waiting.`,
      async () => (await readMs()) / SECOND_MS,
    );

  gauge("connected_units", "Units connected to this process.", units.count);
  age("report", units.oldestReportAgeMs);
  age("push", () => pushOutbox.oldestAgeMs(context));
  age("mail", () => mailOutbox.oldestAgeMs(context));
  age("trip", () => oldestTripWorkAgeMs(context));

  const api = express().use(async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return {
    server: createServer(api),
    storedReports: new Counter(metric("reports_total", "Reports stored by this process.")),
  };
}
