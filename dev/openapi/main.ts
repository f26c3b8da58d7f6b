import { writeFile } from "node:fs/promises";
import { describeApi, OPENAPI_FILE } from "./describe-api";

await writeFile(OPENAPI_FILE, `${JSON.stringify(describeApi(), null, 1)}\n`);
