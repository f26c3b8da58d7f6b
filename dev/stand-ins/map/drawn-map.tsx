import type { Coordinates } from "@vanwarden/contract";
import { type PointerEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, Column, SPACING } from "@/design-system";
import { frameOf } from "@/domain/map-frame";
import type { MapScene } from "@/domain/ports/map-scene";
import { MapDrawing } from "./map-drawing";
import { type Size, scaleToFit, viewportAt } from "./viewport";

// With no streets to show, a lone pin needs a few towns around it.
const LONE_PIN_ZOOM = 1 / 32;

/** The browser's map: pins, accuracy and track to scale, with town names and no tiles. */
export function DrawnMap(scene: MapScene) {
  const [size, setSize] = useState<Size | null>(null);
  const [frame] = useState(() => frameOf(scene));
  const [zoom, setZoom] = useState(scene.pins.length === 1 ? LONE_PIN_ZOOM : 1);
  const [draggedTo, setDraggedTo] = useState<Coordinates | null>(null);
  const view =
    size && viewportAt(draggedTo ?? scene.follow ?? frame, scaleToFit(frame, size) * zoom, size);

  function drag({ buttons, movementX, movementY }: PointerEvent) {
    if (!view || scene.still || buttons !== 1) return;
    setDraggedTo(
      view.toCoordinates({ x: view.width / 2 - movementX, y: view.height / 2 - movementY }),
    );
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <div
        onPointerMove={drag}
        style={{ userSelect: "none", touchAction: scene.still ? "auto" : "none" }}
      >
        {view && <MapDrawing view={view} {...scene} />}
      </div>
      {!scene.still && (
        <Column gap="sm" style={{ position: "absolute", top: SPACING.md, right: SPACING.md }}>
          <ActionButton
            shape="square"
            tone="strong"
            icon="plus"
            label="Zoom in"
            onPress={() => setZoom(zoom * 2)}
          />
          <ActionButton
            shape="square"
            tone="strong"
            icon="minus"
            label="Zoom out"
            onPress={() => setZoom(zoom / 2)}
          />
          {draggedTo && (
            <ActionButton
              shape="square"
              tone="strong"
              icon="crosshairs-gps"
              label="Centre"
              onPress={() => setDraggedTo(null)}
            />
          )}
        </Column>
      )}
    </View>
  );
}
