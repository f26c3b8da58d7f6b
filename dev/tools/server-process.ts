import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const BUILT_SERVER = fileURLToPath(new URL("../../server/dist/main.js", import.meta.url));

/** The built server as its own process, on loopback. Resolves once it is listening. */
export async function spawnServer(settings: Record<string, string>, main = BUILT_SERVER) {
  const child = spawn(process.execPath, [main], {
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      METRICS_PORT: "",
      TELTONIKA_HOST: "",
      TELTONIKA_PORT: "",
      PUSH_RELAY_URL: "",
      SMTP_URL: "",
      MAIL_FROM: "",
      TRUST_PROXY: "",
      LOG_LEVEL: "info",
      ...settings,
    },
  });
  const exited = once(child, "close");
  let output = "";
  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => {
        output += text;
        const listening = /"port":(\d+)/.exec(String(text))?.[1];
        if (listening) resolve(listening);
      });
    }
    exited.then(() => reject(new Error(output)));
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    teltonikaPort: Number(/"teltonikaPort":(\d+)/.exec(output)?.[1]),
    pid: Number(child.pid),
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
