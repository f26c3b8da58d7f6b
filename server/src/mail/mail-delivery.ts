import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { type Job, startJob } from "../platform/jobs";
import { createFailureLog } from "../platform/process/failure-log";
import { codeMail } from "./code-text";
import { drawCode } from "./codes";
import { type ClaimedMail, claimMail, pauseMail, type Reader, removeMail } from "./mail-outbox";
import { MAIL_WITHIN_MS, type MailContent, type MailSender } from "./mail-sender";

// Nothing wakes it sooner, or the work right after "Forgot password" would show that an account exists.
const CHECK_EVERY_MS = 500;
const MAILS_AT_ONCE = 5;
const STOP_WITHIN_MS = 1000;

/** Null when the event is gone. */
type WordAlarm = (db: Queryable, eventId: string, reader: Reader) => Promise<MailContent | null>;

export function startMailDelivery(context: Context, send: MailSender, wordAlarm: WordAlarm): Job {
  const { db, log } = context;
  const sending = createFailureLog(log, "send mail");
  const recording = createFailureLog(log, "record which mail was sent");
  const underWay = new Map<number, { ending: AbortController; delivery: Promise<void> }>();

  async function compose(claimed: ClaimedMail): Promise<MailContent | null> {
    if (!claimed.isWanted) return null;
    if (claimed.eventId !== null) return wordAlarm(db, claimed.eventId, claimed);
    const code = await drawCode(db, claimed.codeId);
    return code ? codeMail(claimed.purpose, code, claimed.language) : null;
  }

  async function deliver(
    { id, to }: ClaimedMail,
    content: MailContent | null,
    signal: AbortSignal,
  ) {
    if (!content) return removeMail(context, id);
    const outcome = await send({ to, ...content }, signal).catch(sending.failed);
    if (!outcome) return pauseMail(context, id);
    if (outcome === "sent") sending.succeeded();
    await removeMail(context, id);
  }

  // One by one, since hashing a code takes a thread that pushes need for looking up names.
  async function sendNext() {
    if (underWay.size >= MAILS_AT_ONCE) return false;
    const claimed = await claimMail(context, [...underWay.keys()]);
    if (!claimed) return false;

    const content = await compose(claimed);
    const ending = new AbortController();
    const timer = setTimeout(
      () => ending.abort(new Error("The SMTP server took too long.")),
      MAIL_WITHIN_MS,
    );
    const delivery = deliver(claimed, content, ending.signal)
      .then(recording.succeeded, recording.failed)
      .finally(() => {
        clearTimeout(timer);
        underWay.delete(claimed.id);
        if (!sending.isFailing()) job.wake();
      });
    underWay.set(claimed.id, { ending, delivery });
    return !sending.isFailing();
  }

  const job = startJob(log, "fetch due mail", CHECK_EVERY_MS, sendNext);

  return {
    wake: job.wake,
    async stop() {
      await job.stop();
      const unfinished = [...underWay.values()];
      const timer = setTimeout(() => {
        for (const { ending } of unfinished) ending.abort(new Error("The server is stopping."));
      }, STOP_WITHIN_MS);
      await Promise.all(unfinished.map(({ delivery }) => delivery));
      clearTimeout(timer);
    },
  };
}
