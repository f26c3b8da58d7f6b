const onThisHost = (port: string | undefined) => `http://${location.hostname}:${port}`;

// Tests and the benchmark run one build against many servers, and store these before it loads.
export const SERVER_URL =
  sessionStorage.getItem("serverUrl") ?? onThisHost(process.env.EXPO_PUBLIC_SERVER_PORT);
export const CONSOLE_URL =
  sessionStorage.getItem("consoleUrl") ?? onThisHost(process.env.EXPO_PUBLIC_CONSOLE_PORT);
