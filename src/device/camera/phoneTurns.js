import { watchTilt } from "./tilt";

// The screen is locked upright. "Turns" are the clockwise quarter turns that make a label read level.

/** iOS reports the very orientation that it will give the next photo. */
export const IOS_TURNS = { portrait: 0, landscapeLeft: 1, portraitUpsideDown: 2, landscapeRight: 3 };

// Readings this close to a diagonal, in turns, change nothing, so that labels do not flutter there.
const DEAD_ZONE = 0.1;

/** Follows the rule by which Android turns its photos: a phone lying flat keeps its last turn. */
export function watchAndroidTurns(onTurn) {
  let last = 0;
  return watchTilt(({ x, y, z }) => {
    const exact = Math.atan2(x, y) / (Math.PI / 2);
    const flat = 4 * (x * x + y * y) < z * z;
    const turns = (Math.round(exact) + 4) % 4;
    if (turns !== last && !flat && Math.abs(exact - Math.round(exact)) < 0.5 - DEAD_ZONE) onTurn((last = turns));
  });
}
