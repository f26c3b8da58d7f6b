import { readFile } from "node:fs/promises";
import { PASSWORD } from "../../support/accounts";

/** The app as a user handles it. Covered screens stay in the page, so only what is visible counts. */
export function asPhone(page) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const button = byRole("button");
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

  const phone = {
    page,
    button,
    field,
    radio: byRole("radio"),
    heading: byRole("heading"),
    dialog: page.getByRole("dialog"),
    toast: page.getByRole("alert"),
    taps: 0,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap(target) {
      phone.taps += 1;
      return (target.click ? target : button(target).last()).click();
    },
    tab: (name) => phone.tap(byRole("tab")(name)),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async download(target) {
      const [file] = await Promise.all([page.waitForEvent("download"), phone.tap(target)]);
      return readFile(await file.path(), "utf8");
    },
    async signIn(email, password = PASSWORD) {
      await phone.fill({ Email: email, Password: password });
      await phone.tap("Sign in");
    },
    setInBackground: (isHidden) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        },
        isHidden ? "hidden" : "visible",
      ),
    storage: () => page.evaluate(() => ({ ...localStorage })),
  };
  return phone;
}
