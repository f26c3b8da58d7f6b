import { setTimeout as sleep } from "node:timers/promises";
import type { UnitMessage } from "../access/topics";
import type { SettingsAnswer } from "../settings/unit-sync";
import { Connection } from "./connection";
import { SettingsSender } from "./settings-sender";
import type { UnitChannel, UnitSession } from "./unit-port";

const LONGEST_HOLD_MS = 500;

/** The connection of a unit that guards its vehicle by itself, and takes commands and settings. */
export class ConnectedUnit extends Connection<UnitChannel> implements UnitSession {
  private reportCount = 0;
  private sentCommandId: string | undefined;
  private readonly settings = new SettingsSender(this.services.context.clock, this.channel, () =>
    this.checkOutgoing(),
  );

  async store(given: Parameters<UnitSession["store"]>[0]) {
    const { services, serial, epoch } = this;
    const reports = given.map(({ observation, cursor }) => {
      return { serial, epoch, count: ++this.reportCount, observation, cursor };
    });
    this.waitingSinceMs = given[0]?.observation.arrivedMs;
    // A queued command is judged by the state that released it, not by the next one.
    if (this.sending) await Promise.race([this.sending, sleep(LONGEST_HOLD_MS)]);
    const outcomes = await this.persist(() => services.storeReports(reports));
    this.waitingSinceMs = undefined;
    services.failures.succeeded();
    if (outcomes.includes("superseded")) this.channel.onReplaced();

    const hasLiveState = reports.some(
      ({ observation }, n) =>
        observation.state && !observation.isBacklog && outcomes[n] === "stored",
    );
    if (hasLiveState) this.onLiveState();
    return outcomes;
  }

  async answerSettings(answer: SettingsAnswer): Promise<void> {
    await this.persist(() =>
      this.services.recordSettingsAnswer({ ...answer, serial: this.serial }),
    );
    this.settings.onAnswer(answer.version);
  }

  override end(): void {
    this.settings.stop();
    super.end();
  }

  override onMessage(message: UnitMessage): void {
    if (this.epoch > 0 && message[0] === "claimed") this.channel.poll();
    super.onMessage(message);
  }

  protected async sendOutgoing() {
    const { services, serial, channel } = this;
    // Settings first: a heater start must meet the cutoff that was saved before it.
    const { settings = null, hasCommand = false } = (await services.readOutgoing(serial)) ?? {};
    if (this.hasEnded) return;
    this.settings.offer(settings);

    const command = await this.takeCommand(hasCommand);
    if (command && command.id !== this.sentCommandId) {
      this.sentCommandId = command.id;
      channel.sendCommand(command);
    }
  }
}
