import { hash, randomBytes } from "node:crypto";

export function randomSecret(): string {
  return randomBytes(32).toString("hex");
}

export function fingerprint(text: string): Buffer {
  return hash("sha256", text, "buffer");
}
