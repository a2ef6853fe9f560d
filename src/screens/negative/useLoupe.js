import { useState } from "react";
import { useOptic } from "#hooks/useOptic";
import { useResumedField } from "#hooks/useResumed";
import { cameraField, mirrored, scaled, wholePicture } from "#photography/framing/fields";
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

/** How much of the main camera's picture is shown, saved and metered. At a `zoom` of 1 it just fills the stage. */
export function useLoupe(camera, stage) {
  const [rested, setRested] = useState(1);
  const [pinchScale, setPinchScale] = useState(1);
  const [mirrorOn] = useResumedField("negative", "mirror");
  const main = camera.cameras.find(({ id }) => id === "main");
  const cameras = [{ ...main, maxZoom: Math.min(main.maxZoom ?? 1, MOST_CAMERA_ZOOM) }];

  const whole = stage ? wholePicture(camera.aspect, stage) : WHOLE;
  const least = 1 / Math.max(whole.width, whole.height);
  const zoomAt = (scale) => clamp(rested * scale, least, MOST_ZOOM);
  const zoom = zoomAt(pinchScale);
  const kept = Math.min(1, 1 / zoom);
  const { optic, running } = useOptic(scaled(cameraField(main.equivalentMm, camera.aspect), kept), {
    ...camera,
    cameras,
  });
  const ratioOf = ({ equivalentMm }) => equivalentMm / main.equivalentMm;
  const source = scaled(whole, (ratioOf(running) * least) / zoom);
  const metered = Math.min(1, ratioOf(running) * Math.max(METERED.least, METERED.margin / zoom));
  // Left and right as the phone is held, which sideways is along the screen's height.
  const mirror = mirrorOn ? (camera.turns % 2 ? "y" : "x") : undefined;

  return {
    zoom,
    showsWhole: zoom === least,
    optic,
    running,
    source,
    mirror,
    share: scaled(WHOLE, kept * ratioOf(optic)),
    meteredRegion: { x: 0.5, y: 0.5, ...scaled(WHOLE, metered) },
    /** The part of the camera's picture under a finger. */
    regionAt({ x, y }) {
      const { width, height } = mirrored(source, mirror);
      return {
        x: 0.5 + (x / stage.width - 0.5) * width,
        y: 0.5 + (y / stage.height - 0.5) * height,
        width: (source.width * FINGERTIP) / stage.width,
        height: (source.height * FINGERTIP) / stage.height,
      };
    },
    next: () => setRested(ZOOM_STEPS.find((step) => step > zoom) ?? least),
    reset: () => setRested(1),
    pinch: setPinchScale,
    endPinch(scale) {
      setRested(Math.abs(zoomAt(scale) - 1) < SNAP ? 1 : zoomAt(scale));
      setPinchScale(1);
    },
  };
}
