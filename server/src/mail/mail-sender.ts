export type MailContent = { subject: string; text: string };
type Mail = MailContent & { to: string };

export const MAIL_WITHIN_MS = 20_000;

/** Gives up when `signal` says so. "refused" is for good, and whatever may pass is thrown. */
export type MailSender = (mail: Mail, signal: AbortSignal) => Promise<"sent" | "refused">;
