import type { Download } from "../platform/http/create-api";
import { TextStream } from "../platform/http/streams";

function guard({ chunks, heldBytes }: TextStream, check: () => Promise<void>): TextStream {
  async function* checked() {
    for await (const chunk of chunks) {
      await check();
      yield chunk;
    }
  }
  return new TextStream(checked(), heldBytes);
}

/** An answer that is made as it is read can outlast the access, so it breaks off once `check` throws. */
export function whileAllowed(answer: unknown, check: () => Promise<void>): unknown {
  if (answer instanceof TextStream) return guard(answer, check);
  const download = answer as Partial<Download> | undefined;
  if (download?.text instanceof TextStream)
    return { ...download, text: guard(download.text, check) };
  return answer;
}
