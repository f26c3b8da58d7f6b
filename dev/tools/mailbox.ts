import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import PostalMime from "postal-mime";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { createSmtpSender } from "../../server/src/mail/smtp-sender";
import { createLog } from "../../server/src/platform/process/log";
import { mailFromSchema, smtpUrlSchema } from "../../server/src/platform/process/mail-settings";

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
type ReceivedMail = { to: string[]; subject?: string; text?: string; date?: string };

/** A real SMTP server on loopback, which keeps what it is sent. `hooks` can make it misbehave. */
export async function startMailbox(hooks: SMTPServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { subject, text, date } = await PostalMime.parse(await buffer(stream));
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, date });
      done();
    },
    ...hooks,
  });
  // A client that hangs up is no fault of the mailbox.
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  /** Waits for a mail to this address, and takes it out. */
  async function next(email: string): Promise<ReceivedMail> {
    const mail = mails.find(({ to }) => to.includes(email));
    if (!mail) return sleep(10).then(() => next(email));
    mails.splice(mails.indexOf(mail), 1);
    return mail;
  }

  return {
    mails,
    next,
    nextCode: async (email: string) => String((await next(email)).text?.match(/\b\d{8}\b/)),
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

/** The server's own sender, as SMTP_URL would set it up. */
export function senderTo(smtpUrl: string, log = createLog("error")) {
  const from = mailFromSchema.parse("vanwarden@example.com");
  return createSmtpSender({ server: smtpUrlSchema.parse(smtpUrl), from, log });
}
