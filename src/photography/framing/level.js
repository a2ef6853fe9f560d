const DEGREES = 180 / Math.PI;

/**
 * How a phone is held, from which way is up (see device/camera/tilt.js): the nearest quarter `turns`, the degrees that
 * the horizon then `roll`s clockwise on its screen, and the `pitch` of its camera above the horizon.
 */
export function attitudeOf({ x, y, z }) {
  const angle = Math.atan2(x, y) * DEGREES;
  const quarters = Math.round(angle / 90);
  return { turns: (quarters + 4) % 4, roll: angle - 90 * quarters, pitch: Math.atan2(-z, Math.hypot(x, y)) * DEGREES };
}

/** Whole degrees. Under one counts as level, which is as still as a hand can be. */
export const wholeDegrees = (angle) => (Math.abs(angle) < 1 ? 0 : Math.round(angle));

/** "3° up, 2° left", or nothing when level. */
export const leanText = ({ roll, pitch }) =>
  [
    pitch && `${Math.abs(pitch)}° ${pitch > 0 ? "up" : "down"}`,
    roll && `${Math.abs(roll)}° ${roll > 0 ? "left" : "right"}`,
  ]
    .filter(Boolean)
    .join(", ");
