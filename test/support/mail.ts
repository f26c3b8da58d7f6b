import { setTimeout as sleep } from "node:timers/promises";
import { senderTo, startMailbox } from "../../dev/tools/mailbox";

export const codeIn = ({ text }) => text.match(/\b\d{8}\b/)[0];

/** An SMTP server with the sender for it. Its `hooks` may be changed while it runs. */
export async function startMail(log) {
  const hooks = {};
  const mailbox = await startMailbox({
    onConnect: (_session, done) => (hooks.onConnect ? hooks.onConnect(done) : done()),
    onMailFrom: (_from, _session, done) => (hooks.onMailFrom ? hooks.onMailFrom(done) : done()),
    onRcptTo: (_to, _session, done) => (hooks.onRcptTo ? hooks.onRcptTo(done) : done()),
  });
  const unreadOf = (email) => mailbox.mails.filter(({ to }) => to.includes(email));

  async function next(email) {
    while (unreadOf(email).length === 0) await sleep(10);
    const [mail] = unreadOf(email);
    mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
    return mail;
  }
  const nextCode = (email) => next(email).then(codeIn);

  return {
    ...mailbox,
    hooks,
    sender: await senderTo(mailbox.url, log),
    unreadOf,
    next,
    nextCode,
    /** With the code that registering has sent. */
    async confirm(account) {
      await account.call("confirmEmail", { body: { code: await nextCode(account.user.email) } });
      return account;
    },
  };
}
