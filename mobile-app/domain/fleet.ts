import {
  additionalZonesOf,
  type Command,
  type CommandType,
  type Coordinates,
  isDoneAtOnce,
  isOpenCommand,
  type Place,
  type Rental,
  type Settings,
  type Vehicle,
  type VehicleState,
} from "@vanwarden/contract";

/** `command` is the latest that this phone knows of, open or not, until its outcome is dismissed. */
export type KnownVehicle = Omit<Vehicle, "openCommand"> & {
  command: (Command & { dismissed?: true }) | null;
  /** The last position whose place this phone has asked for. */
  lookedUp?: Coordinates & { place: Place | null };
};

export type VehiclesById = Record<string, KnownVehicle>;

/** `heardAt` is when the server last vouched for all of it. */
export type Fleet = { vehicles: VehiclesById; heardAt: number };

/** Edits a copy of the record. It replaces the vehicles that it changes, and leaves the rest as they are. */
export type FleetChange = (vehicles: VehiclesById) => void;

// Answers and socket messages overtake each other, so every merge keeps the newer of the two.

function newerState(known: VehicleState | null | undefined, received: VehicleState | null) {
  if (!known || !received) return known ?? received;
  // Revisions start lower again when the server is restored from a backup.
  // A change of access shows more or less of the same revision.
  return received.revision >= known.revision || received.reportedAt > known.reportedAt
    ? received
    : known;
}

function progressOf(command: Command): number {
  if (!isOpenCommand(command)) return 3;
  if (command.status === "delivered") return 2;
  return command.dispatchedAt ? 1 : 0;
}

function newerCommand(known: KnownVehicle["command"] | undefined, received: Command | null) {
  // A timer's start gives way to any command, so nobody waits for it. An event tells if it fails.
  if (received?.fromTimer) return known ?? null;
  if (!known || !received) return known ?? received;
  if (known.id === received.id) return progressOf(received) > progressOf(known) ? received : known;
  // The ended one may be dated by a clock that ran ahead. If the open one is stale, a poll ends it.
  const followsEnded = isOpenCommand(received) && !isOpenCommand(known);
  return followsEnded || received.sentAt >= known.sentAt ? received : known;
}

function merge(
  known: KnownVehicle | undefined,
  { openCommand, ...received }: Vehicle,
): KnownVehicle {
  const isSameHistory =
    known?.erasedAt === received.erasedAt && known?.historyFrom === received.historyFrom;
  return {
    ...received,
    state: newerState(known?.state, received.state),
    command: newerCommand(known?.command, openCommand),
    lookedUp: isSameHistory ? known?.lookedUp : undefined,
  };
}

export function mergeListing(known: VehiclesById, listing: Vehicle[]): VehiclesById {
  return Object.fromEntries(
    listing.map((vehicle) => [vehicle.id, merge(known[vehicle.id], vehicle)]),
  );
}

function amend(id: string, fields: (known: KnownVehicle) => Partial<KnownVehicle>): FleetChange {
  return (vehicles) => {
    const known = vehicles[id];
    if (known) vehicles[id] = { ...known, ...fields(known) };
  };
}

export function vehicleReceived(vehicle: Vehicle): FleetChange {
  return (vehicles) => {
    vehicles[vehicle.id] = merge(vehicles[vehicle.id], vehicle);
  };
}

export function vehicleRemoved(id: string): FleetChange {
  return (vehicles) => delete vehicles[id];
}

export function theftReported(id: string, stolen: Vehicle["stolen"]): FleetChange {
  return amend(id, () => ({ stolen }));
}

export function stateReceived(received: VehicleState): FleetChange {
  return amend(received.vehicleId, (known) => {
    const state = newerState(known.state, received);
    return { state, additionalZones: additionalZonesOf(state?.zones ?? []) };
  });
}

export function placeReceived(id: string, lookedUp: KnownVehicle["lookedUp"]): FleetChange {
  return amend(id, () => ({ lookedUp }));
}

export function settingsReceived({ vehicleId, status }: Settings): FleetChange {
  return amend(vehicleId, () => ({ settingsRefused: status === "failed" || undefined }));
}

/** A tracker is disarmed even while another command is open, and that one may stay open. */
export function passesOpenCommand(vehicle: KnownVehicle, type: CommandType): boolean {
  return type === "disarm" && isDoneAtOnce(vehicle, type);
}

export function commandReceived(received: Command): FleetChange {
  return amend(received.vehicleId, (known) => {
    const { command } = known;
    const isAnotherOpen = command && command.id !== received.id && isOpenCommand(command);
    return isAnotherOpen && passesOpenCommand(known, received.type)
      ? {}
      : { command: newerCommand(command, received) };
  });
}

export function outcomeDismissed({ id, command: seen }: KnownVehicle): FleetChange {
  return amend(id, ({ command }) =>
    command && command.id === seen?.id ? { command: { ...command, dismissed: true } } : {},
  );
}

export function rentalEnded({ id, vehicleId }: Rental): FleetChange {
  return amend(vehicleId, ({ rental }) => (rental?.id === id ? { rental: null } : {}));
}

export function rentalReceived(received: Rental): FleetChange {
  const { id, reference, startAt, dueAt } = received;
  return received.returnedAt
    ? rentalEnded(received)
    : amend(received.vehicleId, () => ({ rental: { id, reference, startAt, dueAt } }));
}
