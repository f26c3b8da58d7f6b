import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import { tsImport } from "tsx/esm/api";

/** Starts the real server outside Jest's sandbox, where modules and timers are Node's own. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startWorld } = await tsImport("./world.ts", import.meta.url);
    this.global.world = await startWorld();
  }

  async teardown() {
    await this.global.world?.stop();
    await super.teardown();
  }
}
