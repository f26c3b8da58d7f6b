import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  newRentalSchema,
  type Rental,
  type RentalChange,
  type RentalPeriod,
  rentalTimeProblems,
  toInstant,
} from "@vanwarden/contract";
import { parseAmount } from "@/domain/typed-amount";
import type { Copy } from "@/i18n/copy";
import { type MomentText, readMomentText, toMomentText } from "../dates/moment-text";

const MOMENT_FIELDS = ["startAt", "dueAt", "returnedAt"] as const;
export type MomentField = (typeof MOMENT_FIELDS)[number];

export type RentalEntries = Record<"reference" | "includedKm", string> &
  Record<MomentField, MomentText>;

type RentalProblems = Partial<
  Record<"reference" | "includedKm", string> & Record<MomentField, Partial<MomentText>>
>;

/** What a form is for. */
export type RentalTask =
  | { kind: "handOver" | "enterPast"; rental?: undefined }
  | { kind: "return" | "correct"; rental: Rental };

/** With the vehicle's other rentals. */
type TaskInContext = RentalTask & { neighbours: RentalPeriod[] };

const BLANK: MomentText = { day: "", time: "" };
const THOUSANDS_MARK = /(\d)[.,'’\s](?=\d{3}(?!\d))/g;

function timesOf({ kind, rental }: RentalTask, now: number) {
  if (!rental) {
    const inAWeek = Math.ceil(now / HOUR_MS) * HOUR_MS + 7 * DAY_MS;
    return { startAt: now, dueAt: inAWeek, returnedAt: null };
  }
  const unreturned = kind === "return" ? now : null;
  return {
    startAt: Date.parse(rental.startAt),
    dueAt: Date.parse(rental.dueAt),
    returnedAt: rental.returnedAt ? Date.parse(rental.returnedAt) : unreturned,
  };
}

/** What the fields show until they are edited. */
export function defaultEntries(copy: Copy, task: RentalTask, now: number): RentalEntries {
  const { startAt, dueAt, returnedAt } = timesOf(task, now);
  const { reference = "", includedKm = null } = task.rental ?? {};
  const { number, conversions } = copy.formats;
  return {
    reference,
    includedKm: includedKm === null ? "" : number(conversions.km.fromMetric(includedKm)),
    startAt: toMomentText(copy, startAt),
    dueAt: toMomentText(copy, dueAt),
    returnedAt: returnedAt === null ? BLANK : toMomentText(copy, returnedAt),
    ...(task.kind === "enterPast" && { startAt: BLANK, dueAt: BLANK }),
  };
}

/** A typed minute in which the neighbour ended or began means that very instant. */
function atChangeover({ neighbours }: TaskInContext, field: MomentField, typedMs: number): number {
  if (field === "dueAt") return typedMs;
  const edges = neighbours.map((other) =>
    Date.parse(field === "startAt" ? (other.returnedAt ?? "") : other.startAt),
  );
  return edges.find((ms) => Math.floor(ms / MINUTE_MS) * MINUTE_MS === typedMs) ?? typedMs;
}

/** The change holds only what was edited, so other times keep their seconds, and "now" is the server's. */
export function readEntries(
  copy: Copy,
  task: TaskInContext,
  edits: Partial<RentalEntries>,
  now: number,
) {
  const { t, formats } = copy;
  const isNew = !task.rental;
  const times = timesOf(task, now);
  const change: RentalChange = isNew ? { dueAt: toInstant(times.dueAt) } : {};
  const problems: RentalProblems = {};

  if (isNew || edits.reference !== undefined) {
    change.reference = newRentalSchema.shape.reference.safeParse(edits.reference).data;
    if (!change.reference) problems.reference = t("rentals.referenceProblem");
  }
  if (edits.includedKm !== undefined) {
    const km = parseAmount(edits.includedKm.replace(THOUSANDS_MARK, "$1"), formats.system);
    if (km === null) problems.includedKm = t("rentals.includedProblem");
    change.includedKm = km ?? null;
  }
  for (const field of MOMENT_FIELDS) {
    const text = edits[field] ?? (task.kind === "enterPast" && BLANK);
    const isOptional = task.kind === "handOver" && field === "returnedAt";
    if (!text || (isOptional && !(text.day + text.time).trim())) continue;
    const { moments, problems: typos } = readMomentText(copy, text);
    if (moments[0] === undefined) problems[field] = typos;
    else {
      const ms = atChangeover(task, field, moments[0]);
      [times[field], change[field]] = [ms, toInstant(ms)];
    }
  }

  const { startAt: startMs, dueAt: dueMs, returnedAt: returnedMs } = times;
  const broken = problems.startAt ? [] : rentalTimeProblems({ startMs, dueMs, returnedMs }, now);
  for (const { field, problem } of broken) problems[field] ??= { day: t(`rentals.${problem}`) };
  // A rental that is entered late may be over already.
  const hasReturn =
    task.kind === "enterPast" ||
    returnedMs !== null ||
    "returnedAt" in edits ||
    (isNew && startMs < now - HOUR_MS);
  return { change, problems, hasReturn };
}
