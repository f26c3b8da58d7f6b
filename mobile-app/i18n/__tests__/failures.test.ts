import { expect, test } from "vitest";
import { RequestError } from "@/domain/request-error";
import { describeFailure } from "../phrases";
import { createTranslator } from "../translator";

test.each([
  [1, "1 minute", "1 Minute"],
  [899, "15 minutes", "15 Minuten"],
  [3599, "1 hour", "1 Stunde"],
  [3700, "2 hours", "2 Stunden"],
  [86_390, "24 hours", "24 Stunden"],
])("a wait of %i s reads '%s'", (retryAfterS, english, german) => {
  const error = new RequestError("rate_limited", { retryAfterS });
  expect(describeFailure(createTranslator("en"), error)).toContain(`in ${english}.`);
  expect(describeFailure(createTranslator("de"), error)).toContain(`in ${german} wieder`);
});
