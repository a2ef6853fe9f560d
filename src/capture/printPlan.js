import { turned } from "../maths/framing";
import { clamp } from "../utils/clamp";

/**
 * Carries what was on screen over to a shot's own pixels. The system turns a shot upright, so its shape, and no
 * sensor reading of ours, says whether the screen's width became its height.
 */
export function printPlan(shot, { share, aspect, mirror, matrix }) {
  const sideways = shot.width > shot.height !== aspect > 1;
  const kept = sideways ? turned(share) : share;
  const [width, height] = ["width", "height"].map((side) => clamp(Math.round(shot[side] * kept[side]), 1, shot[side]));
  return {
    crop: { x: Math.floor((shot.width - width) / 2), y: Math.floor((shot.height - height) / 2), width, height },
    mirror: mirror ? (sideways ? "y" : "x") : undefined,
    matrix,
  };
}
