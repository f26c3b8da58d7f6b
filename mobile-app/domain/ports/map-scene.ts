import type { Coordinates } from "@vanwarden/contract";

type MapPin = Coordinates & {
  id: string;
  label: string;
  color: string;
  accuracyM?: number;
  /** Drawn above the others. */
  urgent?: boolean;
};

/** An area, as its middle and its spans in degrees. */
export type MapFrame = Coordinates & { latSpan: number; lonSpan: number };

/** Where the user has moved a map to. It outlives the map, which is often made anew. */
export type ChosenFrame = { current: MapFrame | null };

/** What a map shows. It opens on the chosen frame, or else around the pins and the track. */
export type MapScene = {
  label: string;
  scheme: "light" | "dark";
  pins: MapPin[];
  chosenFrame: ChosenFrame;
  track?: { points: Coordinates[]; color: string };
  /** Keeps this spot in the middle as it moves. */
  follow?: Coordinates;
  /** For a map inside a scrolling page, which must not catch the finger. */
  still?: boolean;
  onPinPress?(id: string): void;
};
