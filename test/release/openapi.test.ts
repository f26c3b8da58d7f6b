import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { describeApi, OPENAPI_FILE } from "../../dev/openapi/describe-api";

test("docs/openapi.json is what `npm run openapi` makes of the contract", async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE, "utf8"))).toEqual(describeApi());
});
