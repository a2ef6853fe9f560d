import { clamp } from "#utils/numbers";
import { measureLevels, PLAIN_INVERSION } from "./levels";

const READING_GAP_MS = 200;
// A change of this share, about a stop of exposure, is a new frame. A smaller one is mostly shake, and is averaged in.
const NEW_FRAME_CHANGE = 0.13;
const LEAST_READING_SHARE = 0.15;
// Of 255. It keeps noise near black from counting as a large change.
const NOISE_FLOOR = 20;
const EASING_MS = 220;
// After a pause in the frames, the levels still ease and do not jump.
const LONGEST_STEP_MS = 100;

const numbersOf = ({ clear, mid, dense }) => [...clear, ...mid, ...dense];
const levelsOf = (numbers) => ({ clear: numbers.slice(0, 3), mid: numbers.slice(3, 6), dense: numbers.slice(6) });

const towards = (from, to, share) => from.map((value, at) => value + (to[at] - value) * share);

const medianOf = (three) => three[0].map((_, at) => three.map((numbers) => numbers[at]).sort((a, b) => a - b)[1]);

function steadied(before, reading) {
  const changes = before.map(
    (value, at) => Math.abs(reading[at] - value) / (Math.max(reading[at], value) + NOISE_FLOOR),
  );
  return towards(before, reading, clamp((Math.max(...changes) / NEW_FRAME_CHANGE) ** 2, LEAST_READING_SHARE, 1));
}

/**
 * Keeps `levels()` easing after the film. Call follow(takeSample, now, base) for every frame; it samples only a few.
 * After restart(), the next film in view is taken at once.
 */
export function createLevelFollower() {
  let lastThree, goal, shown, followedAt;
  let readAt = -Infinity;

  function take(reading) {
    lastThree = goal ? [...lastThree.slice(1), reading] : [reading, reading, reading];
    shown = goal ? shown : reading;
    goal = goal ? steadied(goal, medianOf(lastThree)) : reading;
  }

  function follow(takeSample, now, base) {
    if (now - readAt >= READING_GAP_MS) {
      readAt = now;
      const levels = measureLevels(takeSample(), base);
      if (levels) take(numbersOf(levels));
    }
    const stepMs = Math.min(now - (followedAt ?? now), LONGEST_STEP_MS);
    if (goal) shown = towards(shown, goal, 1 - Math.exp(-stepMs / EASING_MS));
    followedAt = now;
  }

  function restart() {
    goal = undefined;
    readAt = -Infinity;
  }

  return { follow, restart, levels: () => (shown ? levelsOf(shown) : PLAIN_INVERSION) };
}
