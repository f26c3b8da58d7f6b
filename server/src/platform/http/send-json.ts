import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Response } from "express";

// A smaller answer takes a few packets either way. Those that hold a secret are all smaller.
const COMPRESS_FROM_BYTES = 8 * 1024;
const FASTEST = { level: 1, chunkSize: 256 * 1024 };

export type EncodedJson = Buffer;

/** It is compressed before it is sent, so a reader that stalls holds only the result. */
export async function sendJson(response: Response, answer: unknown): Promise<void> {
  const json = Buffer.isBuffer(answer) ? answer : JSON.stringify(answer);
  response.type("json");
  if (json.length < COMPRESS_FROM_BYTES || !response.req.acceptsEncodings("gzip"))
    return void response.send(json);
  const compressed = await promisify(gzip)(json, FASTEST);
  response.vary("Accept-Encoding").set("Content-Encoding", "gzip").send(compressed);
}
