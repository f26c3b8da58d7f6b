import { type PointerEvent, type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, Column, SPACING } from "@/design-system";
import { frameOf, type Size, scaleToFit } from "@/domain/map-frame";
import type { MapFrame, MapScene } from "@/domain/ports/map-scene";
import { viewportAt } from "../../tools/viewport";
import { MapDrawing } from "./map-drawing";

// With no streets to show, a lone pin needs a few towns around it.
const LONE_PIN_SPAN = 0.2;

const zoomed = (frame: MapFrame, zoom: number) => ({
  ...frame,
  latSpan: frame.latSpan / zoom,
  lonSpan: frame.lonSpan / zoom,
});

/** The browser's map: pins, accuracy and track to scale, over coasts, borders and towns. */
export function DrawnMap(scene: MapScene<ReactNode>) {
  const [size, setSize] = useState<Size | null>(null);
  const [whole] = useState(() => {
    if (scene.markers && scene.chosenFrame.current) return scene.chosenFrame.current;
    const fitted = frameOf(scene);
    return scene.pins.length === 1
      ? {
          ...fitted,
          lonSpan: Math.max(fitted.lonSpan, LONE_PIN_SPAN),
          latSpan: Math.max(fitted.latSpan, LONE_PIN_SPAN),
        }
      : fitted;
  });
  const [chosen, setChosen] = useState(scene.chosenFrame.current ?? whole);
  const [isFollowing, setFollowing] = useState(true);
  const frame = { ...chosen, ...(isFollowing && scene.follow) };
  const { lat, lon } = scene.follow ?? whole;
  const view = size && viewportAt(frame, scaleToFit(frame, size), size);

  function choose(next: MapFrame, follows = isFollowing) {
    scene.chosenFrame.current = next;
    setChosen(next);
    setFollowing(follows);
    scene.onMove?.(next);
  }
  useImperativeHandle(scene.camera, () => ({ moveTo: choose }));

  const draggedPx = useRef(0);
  function drag({ buttons, movementX, movementY }: PointerEvent) {
    if (!view || scene.still || buttons !== 1) return;
    draggedPx.current += Math.hypot(movementX, movementY);
    const middle = { x: view.width / 2 - movementX, y: view.height / 2 - movementY };
    choose({ ...frame, ...view.toCoordinates(middle) }, false);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <div
        onPointerDown={() => {
          draggedPx.current = 0;
        }}
        onPointerMove={drag}
        // A marker moves along with a drag that began on it, and would take its end for a tap.
        onClickCapture={(click) =>
          click.detail > 0 && draggedPx.current > SPACING.md && click.stopPropagation()
        }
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
            onPress={() => choose(zoomed(frame, 2))}
          />
          <ActionButton
            shape="square"
            tone="strong"
            icon="minus"
            label="Zoom out"
            onPress={() => choose(zoomed(frame, 1 / 2))}
          />
          {(frame.lat !== lat || frame.lon !== lon) && (
            <ActionButton
              shape="square"
              tone="strong"
              icon="crosshairs-gps"
              label="Centre"
              onPress={() => choose({ ...frame, lat, lon }, true)}
            />
          )}
        </Column>
      )}
    </View>
  );
}
