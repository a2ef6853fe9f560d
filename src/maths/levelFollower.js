import { measureLevels, PLAIN_INVERSION } from "./negativeLevels";

const READING_GAP_MS = 200;
// A reading this far (of 255) from the ones before is a new frame. A nearer one is mostly shake, and is averaged in.
const NEW_FRAME_GAP = 14;
const READING_SHARE = 0.15;
const EASING_MS = 250;
// After a pause in the frames, the levels still ease and do not jump.
const LONGEST_STEP_MS = 100;

const ENDS = ["clear", "dense"];

const gapBetween = (one, other) =>
  Math.max(...ENDS.flatMap((end) => one[end].map((value, channel) => Math.abs(value - other[end][channel]))));

function towards(from, to, share) {
  const mix = (start, goal) => start + (goal - start) * share;
  const [clear, dense] = ENDS.map((end) => from[end].map((value, channel) => mix(value, to[end][channel])));
  return { clear, dense, bend: mix(from.bend, to.bend) };
}

/** Keeps `levels()` easing after the film. Call follow(takeSample, now) for every frame; it samples only a few. */
export function createLevelFollower() {
  let goal, shown, followedAt;
  let readAt = -Infinity;

  function follow(takeSample, now) {
    if (now - readAt >= READING_GAP_MS) {
      readAt = now;
      const reading = measureLevels(takeSample());
      if (reading)
        goal = goal && gapBetween(goal, reading) < NEW_FRAME_GAP ? towards(goal, reading, READING_SHARE) : reading;
    }
    shown = shown ? towards(shown, goal, 1 - Math.exp(-Math.min(now - followedAt, LONGEST_STEP_MS) / EASING_MS)) : goal;
    followedAt = now;
  }

  return { follow, levels: () => shown ?? PLAIN_INVERSION };
}
