import type { Context } from "../platform/context";
import { createBatcher } from "../platform/database/batcher";
import { BadData } from "../platform/database/errors";
import { recordSettingsAnswers } from "../settings/settings-store";
import { REPORT_LANES, type ReportOutcome, type SentReport } from "../state/unit-report";
import { greet } from "./handshake";
import { readOutgoing } from "./outgoing";
import { checkLogins } from "./registry";

export type LinkServices = ReturnType<typeof createLinkServices>;

/** What links ask of the database. It is all batched, because after a restart thousands ask at once. */
export function createLinkServices(context: Context) {
  function batched<Item, Result>(commit: (context: Context, items: Item[]) => Promise<Result[]>) {
    const submit = createBatcher({
      commit: (items: Item[]) => commit(context, items),
      maxWeight: 200,
      lanes: 1,
    });
    return async (item: Item) => (await submit([item]))[0];
  }

  return {
    context,
    checkLogin: batched(checkLogins),
    greet: batched(greet),
    readOutgoing: batched(readOutgoing),
    recordSettingsAnswer: batched(recordSettingsAnswers),
    storeReports: createBatcher<SentReport, ReportOutcome>({
      commit: (reports) => context.worker.run("commitReports", reports, context.clock.now()),
      resultOfFailure: (error) =>
        error instanceof BadData ? { refused: "The report can't be stored." } : undefined,
      weigh: ({ weight }) => weight,
      maxWeight: 200,
      lanes: REPORT_LANES,
    }),
  };
}
