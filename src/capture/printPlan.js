import { turnedBox } from "#photography/framing/frames";
import { clamp } from "#utils/numbers";

const ACROSS = { x: "y", y: "x" };

function span(pixels, offset, share) {
  const length = clamp(Math.round(pixels * share), 1, pixels);
  return [clamp(Math.floor(pixels * offset + (pixels - length) / 2), 0, pixels - length), length];
}

/**
 * Carries what was on screen over to a picture's own pixels. A `share` is centred unless it has an `x` and a `y`.
 * The system turns a picture upright, so its shape says whether the screen's width became its height; the phone's
 * `turns` only say to which side.
 */
export function printPlan(picture, { share, aspect, turns, mirror, colour }) {
  const sideways = picture.width > picture.height !== aspect > 1;
  const { x = 0.5, y = 0.5 } = share;
  const pictureTurns = turns === 2 + Number(sideways) ? turns : Number(sideways);
  const kept = turnedBox({ ...share, x: x - 0.5, y: y - 0.5 }, -pictureTurns);
  const [left, width] = span(picture.width, kept.x, kept.width);
  const [top, height] = span(picture.height, kept.y, kept.height);
  return { crop: { x: left, y: top, width, height }, mirror: sideways ? ACROSS[mirror] : mirror, colour };
}
