import type { NodemailerError } from "nodemailer";
import type { Logger } from "pino";
import type { MailFrom, SmtpServer } from "../platform/process/mail-settings";
import type { MailSender } from "./mail-sender";

const LOGIN_NEEDED = 530;

/** A refused login or sender is not about this mail, which can go once the operator has mended it. */
function isRefusedForGood({ code, command, permanent, responseCode }: NodemailerError): boolean {
  if (command === "API") return code === "EENVELOPE";
  const isAboutMail = command === "RCPT TO" || command === "DATA";
  return isAboutMail && permanent === true && responseCode !== LOGIN_NEEDED;
}

/** Without the server's own words, which quote the recipient. */
function reasonOf({ message, cause, command, response }: NodemailerError): string {
  if (cause instanceof Error) return cause.message;
  const status = response?.match(/^\d{3}([ -]\d\.\d+\.\d+)?/)?.[0];
  return status ? `The SMTP server answered ${command} with ${status}.` : message;
}

type SmtpOptions = { server: SmtpServer; from: MailFrom; log: Logger };

export async function createSmtpSender({ server, from, log }: SmtpOptions): Promise<MailSender> {
  // Only a server that sends mail pays the memory for it.
  const { createTransport } = await import("nodemailer");
  const transport = createTransport(
    { ...server, greetingTimeout: 10_000 },
    { from, headers: { "Auto-Submitted": "auto-generated" } },
  );

  return ({ to, subject, text }, signal) =>
    // As a string, an address with a comma would be read as a list.
    transport.sendMail({ to: { name: "", address: to }, subject, text, signal }).then(
      () => "sent",
      (error: NodemailerError) => {
        if (!isRefusedForGood(error)) throw new Error(reasonOf(error));
        const reason = error.response ? reasonOf(error) : "SMTP can't carry its address.";
        log.warn(`A mail was refused for good. ${reason}`);
        return "refused";
      },
    );
}
