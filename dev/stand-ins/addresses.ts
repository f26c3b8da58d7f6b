/** Tests and the benchmark run one build against many servers, and set these before it loads. */
const given: { serverUrl?: string; consoleUrl?: string } =
  Reflect.get(globalThis, "vanwarden") ?? {};

const onThisHost = (port: string | undefined) => `http://${location.hostname}:${port}`;

export const SERVER_URL = given.serverUrl ?? onThisHost(process.env.EXPO_PUBLIC_SERVER_PORT);
export const CONSOLE_URL = given.consoleUrl ?? onThisHost(process.env.EXPO_PUBLIC_CONSOLE_PORT);
