import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { generate } from "selfsigned";
import { scratchFolder } from "./scratch";

/** A certificate that is its own authority. `file` holds it for whoever is to trust it. */
export async function privateCertificate(ip = "127.0.0.1") {
  const { cert, private: key } = await generate([{ name: "commonName", value: "Private" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip }] }],
  });
  const file = join(await scratchFolder(), "authority.pem");
  await writeFile(file, cert);
  return { cert, key, file };
}
