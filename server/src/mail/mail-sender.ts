export type MailContent = { subject: string; text: string };
export type Mail = MailContent & { to: string };

export const MAIL_WITHIN_MS = 20_000;

/** Settles within MAIL_WITHIN_MS. "refused" is for good, and whatever may pass is thrown. */
export type MailSender = (mail: Mail, stopped: AbortSignal) => Promise<"sent" | "refused">;
