import { workerData } from "piscina";
import { DatabaseUnavailable, isBadData } from "../../platform/database/errors";
import { describeError } from "../../platform/process/log";
import type { TaskAnswer, TaskCall } from "./start-worker";
import { createTasks } from "./tasks";

const tasks = await createTasks(workerData);

export default async function runTask({ name, input }: TaskCall): Promise<TaskAnswer> {
  try {
    return { result: await (tasks[name] as (...input: unknown[]) => unknown)(...input) };
  } catch (error) {
    // An error loses its class on the way between threads.
    if (error instanceof DatabaseUnavailable) return { unavailable: error.reason };
    return { failure: JSON.stringify(describeError(error)), isBadData: isBadData(error) };
  }
}
