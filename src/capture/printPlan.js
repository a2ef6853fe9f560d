import { turned } from "#photography/framing/fields";
import { clamp } from "#utils/numbers";

const ACROSS = { x: "y", y: "x" };

/**
 * Carries what was on screen over to a picture's own pixels. The system turns a picture upright, so its shape, and no
 * sensor reading of ours, says whether the screen's width became its height.
 */
export function printPlan(picture, { share, aspect, mirror, colour }) {
  const sideways = picture.width > picture.height !== aspect > 1;
  const kept = sideways ? turned(share) : share;
  const [width, height] = ["width", "height"].map((side) =>
    clamp(Math.round(picture[side] * kept[side]), 1, picture[side]),
  );
  return {
    crop: { x: Math.floor((picture.width - width) / 2), y: Math.floor((picture.height - height) / 2), width, height },
    mirror: sideways ? ACROSS[mirror] : mirror,
    colour,
  };
}
