import { turned } from "../maths/framing";
import { clamp } from "../utils/clamp";

const ACROSS = { x: "y", y: "x" };

/**
 * Carries what was on screen over to a shot's own pixels. The system turns a shot upright, so its shape, and no
 * sensor reading of ours, says whether the screen's width became its height.
 */
export function printPlan(shot, { share, aspect, mirror, colour }) {
  const sideways = shot.width > shot.height !== aspect > 1;
  const kept = sideways ? turned(share) : share;
  const [width, height] = ["width", "height"].map((side) => clamp(Math.round(shot[side] * kept[side]), 1, shot[side]));
  return {
    crop: { x: Math.floor((shot.width - width) / 2), y: Math.floor((shot.height - height) / 2), width, height },
    mirror: sideways ? ACROSS[mirror] : mirror,
    colour,
  };
}
