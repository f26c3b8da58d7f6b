import { senderTo, startMailbox } from "../../dev/tools/mailbox";

/** An SMTP server with the sender for it. Its `hooks` may be changed while it runs. */
export async function startMail(log) {
  const hooks = {};
  const mailbox = await startMailbox({
    onConnect: (_session, done) => (hooks.onConnect ? hooks.onConnect(done) : done()),
    onMailFrom: (_from, _session, done) => (hooks.onMailFrom ? hooks.onMailFrom(done) : done()),
    onRcptTo: (_to, _session, done) => (hooks.onRcptTo ? hooks.onRcptTo(done) : done()),
  });
  const unreadOf = (email) => mailbox.mails.filter(({ to }) => to.includes(email));

  return {
    ...mailbox,
    hooks,
    sender: await senderTo(mailbox.url, log),
    unreadOf,
    /** With the code that registering has sent. */
    async confirm(account) {
      await account.call("confirmEmail", {
        body: { code: await mailbox.nextCode(account.user.email) },
      });
      return account;
    },
  };
}
