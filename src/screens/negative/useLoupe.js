import { useState } from "react";
import { useOptic } from "#hooks/useOptic";
import { useResumedField } from "#hooks/useResumed";
import { cameraField, fitted, mirrored, scaled } from "#photography/framing/fields";
import { clamp } from "#utils/numbers";

const WHOLE = { width: 1, height: 1 };
const ZOOM_STEPS = [1, 2, 4];
const MOST_ZOOM = 8;
// Any more could hand over to a telephoto, which cannot focus on a light table.
const MOST_CAMERA_ZOOM = 2;
const SNAP = 0.06;
// Levels are read from more than the loupe shows, so that a detail keeps the colours of its frame.
const METERED = { margin: 1.5, least: 0.4 };
const FINGERTIP = 12;

/**
 * How much of the main camera's picture is shown, saved and metered. It is shown in a `pane` of the camera's own shape
 * in the middle of the stage, whole at a `zoom` of 1, so that a photo is exactly what the pane holds.
 */
export function useLoupe(camera, stage) {
  const [rested, setRested] = useState(1);
  const [pinchScale, setPinchScale] = useState(1);
  const [mirrorOn] = useResumedField("negative", "mirror");
  const main = camera.cameras.find(({ id }) => id === "main");
  const cameras = [{ ...main, maxZoom: Math.min(main.maxZoom ?? 1, MOST_CAMERA_ZOOM) }];

  const pane = stage && fitted({ width: camera.aspect, height: 1 }, stage);
  const zoomAt = (scale) => clamp(rested * scale, 1, MOST_ZOOM);
  const zoom = zoomAt(pinchScale);
  const { optic, running } = useOptic(scaled(cameraField(main.equivalentMm, camera.aspect), 1 / zoom), {
    ...camera,
    cameras,
  });
  const ratioOf = ({ equivalentMm }) => equivalentMm / main.equivalentMm;
  const source = scaled(WHOLE, ratioOf(running) / zoom);
  const metered = Math.min(1, ratioOf(running) * Math.max(METERED.least, METERED.margin / zoom));
  // Left and right as the phone is held, which sideways is along the screen's height.
  const mirror = mirrorOn ? (camera.turns % 2 ? "y" : "x") : undefined;
  const shown = mirrored(source, mirror);

  return {
    zoom,
    pane,
    optic,
    running,
    source,
    mirror,
    share: scaled(WHOLE, ratioOf(optic) / zoom),
    meteredRegion: { x: 0.5, y: 0.5, ...scaled(WHOLE, metered) },
    /** The part of the camera's picture under a finger on the stage, or null outside the pane. */
    regionAt({ x, y }) {
      const [across, down] = [(x - stage.width / 2) / pane.width, (y - stage.height / 2) / pane.height];
      if (Math.max(Math.abs(across), Math.abs(down)) > 0.5) return null;
      return {
        x: 0.5 + across * shown.width,
        y: 0.5 + down * shown.height,
        width: (source.width * FINGERTIP) / pane.width,
        height: (source.height * FINGERTIP) / pane.height,
      };
    },
    /** Where the middle of such a part now lies in the pane. */
    placeOf: ({ x, y }) => ({
      left: pane.width * (0.5 + (x - 0.5) / shown.width),
      top: pane.height * (0.5 + (y - 0.5) / shown.height),
    }),
    next: () => setRested(ZOOM_STEPS.find((step) => step > zoom) ?? 1),
    reset: () => setRested(1),
    pinch: setPinchScale,
    endPinch(scale) {
      setRested(Math.abs(zoomAt(scale) - 1) < SNAP ? 1 : zoomAt(scale));
      setPinchScale(1);
    },
  };
}
