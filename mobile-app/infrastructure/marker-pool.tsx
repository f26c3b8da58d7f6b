import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import { fillSlots } from "@/domain/marker-slots";
import type { MapMarker } from "@/domain/ports/map-scene";

type Drawn = MapMarker<ReactNode>;

const CENTRED = { x: 0.5, y: 0.5 };
const NEVER_EMPTY = { minWidth: 1, minHeight: 1 };
// An invisible marker would still take taps.
const OUT_OF_THE_WAY = { lat: -84, lon: 0 };

function Slot({ marker, zIndex }: { marker: Drawn | null; zIndex: number }) {
  const native = useRef<ComponentRef<typeof Marker>>(null);
  const { lat, lon } = marker ?? OUT_OF_THE_WAY;
  const label = marker?.label;
  // Android shows a picture of the view, and by itself takes a new one only when the size changes.
  useEffect(() => {
    if (label) native.current?.redraw();
  }, [label]);

  return (
    <Marker
      ref={native}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRED}
      zIndex={zIndex}
      tracksViewChanges={false}
      onPress={() => marker?.onPress()}
    >
      <View
        collapsable={false}
        accessible={marker !== null}
        role="button"
        aria-label={label}
        style={NEVER_EMPTY}
      >
        {marker?.view}
      </View>
    </Marker>
  );
}

/** Android mislays a map's children when they come and go, so a fixed set of markers takes turns. */
export function MarkerPool({ shown, max }: { shown: Drawn[]; max: number }) {
  const [pool, setPool] = useState(() => ({
    shown,
    slots: fillSlots(Array(max).fill(null), shown),
  }));
  if (pool.shown !== shown) setPool({ shown, slots: fillSlots(pool.slots, shown) });

  // biome-ignore lint/suspicious/noArrayIndexKey: a slot is its index
  return pool.slots.map((marker, index) => <Slot key={index} marker={marker} zIndex={index} />);
}
