import { apiClient } from "../tools/api-client";
import type { Mailbox } from "../tools/mailbox";
import { DEMO_LOGINS } from "./logins";

/** All but the empty account's, whose code stays in the console to be tried. */
export async function confirmDemoEmails(serverUrl: string, mailbox: Mailbox): Promise<void> {
  const { empty, ...others } = DEMO_LOGINS;
  for (const body of Object.values(others)) {
    const { token } = await apiClient(serverUrl).call("signIn", { body });
    const code = await mailbox.nextCode(body.email);
    await apiClient(serverUrl, token).call("confirmEmail", { body: { code } });
  }
}
