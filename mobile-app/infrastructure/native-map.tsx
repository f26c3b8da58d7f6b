import type { Coordinates } from "@vanwarden/contract";
import { type RefObject, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, type Region } from "react-native-maps";
import { frameOf } from "@/domain/map-frame";
import type { MapScene } from "@/domain/ports/map-scene";

const toLatLng = ({ lat, lon }: Coordinates) => ({ latitude: lat, longitude: lon });

function regionOf(scene: MapScene): Region {
  const frame = frameOf(scene);
  return { ...toLatLng(frame), latitudeDelta: frame.latSpan, longitudeDelta: frame.lonSpan };
}

function FramedMap({ lastRegion, ...scene }: MapScene & { lastRegion: RefObject<Region | null> }) {
  const { label, scheme, pins, track, follow, still, onPinPress } = scene;
  const map = useRef<MapView>(null);
  // fitToCoordinates is ignored, or throws, until the map is ready.
  const [initialRegion] = useState(() => lastRegion.current ?? regionOf(scene));
  const line = useMemo(() => track?.points.map(toLatLng), [track?.points]);

  const { lat, lon } = follow ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined)
      map.current?.animateCamera({ center: toLatLng({ lat, lon }) });
  }, [lat, lon]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={initialRegion}
      onRegionChangeComplete={(region) => {
        lastRegion.current = region;
      }}
      scrollEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {line && <Polyline coordinates={line} strokeColor={track?.color} strokeWidth={4} />}
      {pins.flatMap(({ id, accuracyM, color, ...spot }) =>
        accuracyM === undefined ? (
          []
        ) : (
          <Circle
            key={id}
            center={toLatLng(spot)}
            radius={accuracyM}
            strokeColor={color}
            fillColor={`${color}33`}
          />
        ),
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.label}
          pinColor={pin.color}
          zIndex={pin.urgent ? 1 : 0}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}

/**
 * Android reads the scheme and a pin's zIndex only once, and mislays children that come, go or
 * change order, as a new zIndex makes them. So each of these makes a new map, where the last one was.
 */
export function NativeMap(scene: MapScene) {
  const lastRegion = useRef<Region>(null);
  const pins = [...scene.pins].sort((a, b) => (a.id < b.id ? -1 : 1));
  const key = [scene.scheme, ...pins.map(({ id, urgent }) => (urgent ? `${id}!` : id))].join();
  return <FramedMap key={key} {...scene} pins={pins} lastRegion={lastRegion} />;
}
