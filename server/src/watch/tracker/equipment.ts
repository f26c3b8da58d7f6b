import type { Measure, Zone } from "@vanwarden/contract";

export type Output = "siren" | "heater";

/** What a tracker is wired to. It only reports and switches, so the server guards its vehicle. */
export type Equipment = {
  /** It holds a link open and reports on schedule, so its silence means something. */
  staysConnected: boolean;
  measures: Measure[];
  zones: Pick<Zone, "id" | "kind" | "label">[];
  hasGasContact: boolean;
  outputs: Output[];
};

/** An output is never switched on without a hold time, after which the tracker switches it off. */
export type OutputSwitch = { output: Output } & ({ on: true; holdS: number } | { on: false });
