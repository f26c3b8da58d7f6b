import type { Coordinates } from "@vanwarden/contract";

export type MapPin = Coordinates & {
  id: string;
  label: string;
  color: string;
  accuracyM?: number;
  /** Drawn above the others. */
  urgent?: boolean;
};

/** What a map shows. It frames the pins and the track when it first appears. */
export type MapScene = {
  label: string;
  scheme: "light" | "dark";
  pins: MapPin[];
  track?: { points: Coordinates[]; color: string };
  /** Keeps this spot in the middle as it moves. */
  follow?: Coordinates;
  /** For a map inside a scrolling page, which must not catch the finger. */
  still?: boolean;
  onPinPress?(id: string): void;
};
