import type { Coordinates } from "@vanwarden/contract";

type MapPin = Coordinates & { id: string; label: string; color: string; accuracyM?: number };

/** A button on the map, which the app draws itself. */
export type MapMarker<View> = Coordinates & {
  id: string;
  /** It changes whenever the view does. */
  label: string;
  /** Drawn above the others. */
  urgent: boolean;
  view: View;
  onPress(): void;
};

/** An area, as its middle and its spans in degrees. */
export type MapFrame = Coordinates & { latSpan: number; lonSpan: number };

/** Where the user has moved a map to. It outlives the map, which is often made anew. */
export type ChosenFrame = { current: MapFrame | null };

export type MapCamera = { moveTo(frame: MapFrame): void };

/** What a map shows. It opens on the chosen frame, or else around the pins and the track. */
export type MapScene<View> = {
  label: string;
  scheme: "light" | "dark";
  pins: MapPin[];
  /** They may come and go, but are never more than `max`. */
  markers?: { shown: MapMarker<View>[]; max: number };
  chosenFrame: ChosenFrame;
  track?: { points: Coordinates[]; color: string };
  /** Keeps this spot in the middle as it moves. */
  follow?: Coordinates;
  /** For a map inside a scrolling page, which must not catch the finger. */
  still?: boolean;
  camera?: { current: MapCamera | null };
  onMove?(frame: MapFrame): void;
};
