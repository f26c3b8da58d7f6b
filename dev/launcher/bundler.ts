import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { exitWithError, OperatorError } from "../../server/src/platform/process/operator-error";
import { EXPO_CLI, EXPO_ENVIRONMENT } from "../tools/expo";
import type { DevOptions } from "./options";

async function fetchPage(url: string): Promise<string> {
  const page = await fetch(url).catch(() => null);
  return page?.ok ? page.text() : sleep(250).then(() => fetchPage(url));
}

/** Starts Metro, which ends with this process. Resolves once the app is bundled. */
export async function startBundler({ ports, lan }: DevOptions): Promise<void> {
  const metro = spawn(
    process.execPath,
    [EXPO_CLI, "start", "--port", String(ports.app), lan ? "--lan" : "--localhost"],
    {
      cwd: new URL("..", import.meta.url),
      stdio: ["ignore", "ignore", "inherit"],
      // Its own process group, so that one signal ends its workers too.
      detached: true,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_PORT: String(ports.server),
        EXPO_PUBLIC_CONSOLE_PORT: String(ports.console),
      },
    },
  );
  const stop = () => process.kill(-Number(metro.pid), "SIGKILL");
  process.on("exit", stop);
  metro.on("exit", () => {
    process.off("exit", stop);
    exitWithError(new OperatorError("The app's bundler stopped: see its message above."));
  });

  const appUrl = `http://localhost:${ports.app}`;
  const script = /<script src="([^"]+)"/.exec(await fetchPage(appUrl))?.[1] ?? "";
  const bundle = await fetch(new URL(script.replaceAll("&amp;", "&"), appUrl));
  const text = await bundle.text();
  if (!bundle.ok) throw new OperatorError(`The app can't be bundled: ${text}`);
}
