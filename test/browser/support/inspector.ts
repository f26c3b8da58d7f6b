import { expect, test } from "@playwright/test";
import axeCore from "axe-core";

export const LONG_NAME = "Großglockner-Hochalpenstraßen-Wohnmobil1";

/** The texts that stick out of the window, or are cut off at the side. */
const clippedTexts = (page) =>
  page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => !text.closest("input, [aria-hidden=true], [role=radiogroup]"))
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.getBoundingClientRect().right > innerWidth,
        )
        .map((text) => text.textContent),
    );

/** Loads axe once for each page: compiling it takes longer than running it. */
async function seriousFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axeCore.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"], selectors: false });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  });
}

/** Checks screens for cut text and accessibility faults, and leaves a picture of each. */
export function inspectorOf(app, words) {
  async function inspect(name, ready) {
    await expect((ready.first ? ready : app.text(ready)).first()).toBeVisible();
    expect.soft(await seriousFaults(app.page), name).toEqual([]);
    expect.soft(await clippedTexts(app.page), name).toEqual([]);
    await app.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }
  async function enter(name, target, ready) {
    await app.tap(target);
    await inspect(name, ready);
  }
  async function visit(name, target, ready, wayOut = words.common.back) {
    await enter(name, target, ready);
    await app.tap(wayOut);
  }
  return { inspect, enter, visit, back: () => app.tap(words.common.back) };
}
