import type { Coordinates } from "@vanwarden/contract";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, type Region } from "react-native-maps";
import { frameOf } from "@/domain/map-frame";
import type { MapScene } from "@/domain/ports/map-scene";

const toLatLng = ({ lat, lon }: Coordinates) => ({ latitude: lat, longitude: lon });

function FramedMap(scene: MapScene) {
  const { label, scheme, pins, track, follow, still, chosenFrame, onPinPress } = scene;
  const map = useRef<MapView>(null);
  // fitToCoordinates is ignored, or throws, until the map is ready.
  const [frame] = useState(() => ({ ...(chosenFrame.current ?? frameOf(scene)), ...follow }));
  const line = useMemo(() => track?.points.map(toLatLng), [track?.points]);

  // Apple's map doesn't say whether it was the user who moved it.
  const wasTouched = useRef(false);
  function keepFrame({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    if (wasTouched.current && !still)
      chosenFrame.current = {
        lat: latitude,
        lon: longitude,
        latSpan: latitudeDelta,
        lonSpan: longitudeDelta,
      };
  }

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
      initialRegion={{
        ...toLatLng(frame),
        latitudeDelta: frame.latSpan,
        longitudeDelta: frame.lonSpan,
      }}
      onTouchStart={() => {
        wasTouched.current = true;
      }}
      onRegionChangeComplete={keepFrame}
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
 * change order, as a new zIndex makes them. So each of these makes a new map.
 */
export function NativeMap(scene: MapScene) {
  const pins = [...scene.pins].sort((a, b) => (a.id < b.id ? -1 : 1));
  const key = [scene.scheme, ...pins.map(({ id, urgent }) => (urgent ? `${id}!` : id))].join();
  return <FramedMap key={key} {...scene} pins={pins} />;
}
