import type { Coordinates } from "@vanwarden/contract";
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, type Region } from "react-native-maps";
import { frameOf } from "@/domain/map-frame";
import type { MapFrame, MapScene } from "@/domain/ports/map-scene";
import { MarkerPool } from "./marker-pool";

const toLatLng = ({ lat, lon }: Coordinates) => ({ latitude: lat, longitude: lon });

const toRegion = (frame: MapFrame): Region => ({
  ...toLatLng(frame),
  latitudeDelta: frame.latSpan,
  longitudeDelta: frame.lonSpan,
});

function FramedMap(scene: MapScene<ReactNode>) {
  const { label, scheme, pins, markers, track, follow, still, chosenFrame, camera, onMove } = scene;
  const map = useRef<MapView>(null);
  // fitToCoordinates is ignored, or throws, until the map is ready.
  const [frame] = useState(() => ({ ...(chosenFrame.current ?? frameOf(scene)), ...follow }));
  const line = useMemo(() => track?.points.map(toLatLng), [track?.points]);

  // Apple's map doesn't say whether it was the user who moved it.
  const wasTouched = useRef(false);
  function keepFrame({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    // Across the 180th meridian, Android's span is negative.
    const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    if (!wasTouched.current || still || !(lonSpan * latitudeDelta > 0)) return;
    chosenFrame.current = { lat: latitude, lon: longitude, latSpan: latitudeDelta, lonSpan };
    onMove?.(chosenFrame.current);
  }

  useImperativeHandle(camera, () => ({
    moveTo(next) {
      wasTouched.current = true;
      map.current?.animateToRegion(toRegion(next));
    },
  }));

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
      initialRegion={toRegion(frame)}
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
        <Marker key={pin.id} coordinate={toLatLng(pin)} title={pin.label} pinColor={pin.color} />
      ))}
      {markers && <MarkerPool {...markers} />}
    </MapView>
  );
}

/** Android reads the scheme only once, and mislays children that come or go. So each makes a new map. */
export function NativeMap(scene: MapScene<ReactNode>) {
  const key = [scene.scheme, scene.markers?.max, ...scene.pins.map(({ id }) => id)].join();
  return <FramedMap key={key} {...scene} />;
}
