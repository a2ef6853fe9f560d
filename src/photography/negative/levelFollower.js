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

const numbersOf = ({ clear, dense, bend }) => [...clear, ...dense, bend];
const levelsOf = (numbers) => ({ clear: numbers.slice(0, 3), dense: numbers.slice(3, 6), bend: numbers[6] });

const towards = (from, to, share) => from.map((value, at) => value + (to[at] - value) * share);

const medianOf = (three) => three[0].map((_, at) => three.map((numbers) => numbers[at]).sort((a, b) => a - b)[1]);

function steadied(before, reading) {
  const changes = before.map(
    (value, at) => Math.abs(reading[at] - value) / (Math.max(reading[at], value) + NOISE_FLOOR),
  );
  return towards(before, reading, clamp((Math.max(...changes) / NEW_FRAME_CHANGE) ** 2, LEAST_READING_SHARE, 1));
}

/** Keeps `levels()` easing after the film. Call follow(takeSample, now) for every frame; it samples only a few. */
export function createLevelFollower() {
  let lastThree, goal, shown, followedAt;
  let readAt = -Infinity;

  function take(reading) {
    lastThree = lastThree ? [...lastThree.slice(1), reading] : [reading, reading, reading];
    goal = goal ? steadied(goal, medianOf(lastThree)) : reading;
  }

  function follow(takeSample, now) {
    if (now - readAt >= READING_GAP_MS) {
      readAt = now;
      const levels = measureLevels(takeSample());
      if (levels) take(numbersOf(levels));
    }
    shown = shown ? towards(shown, goal, 1 - Math.exp(-Math.min(now - followedAt, LONGEST_STEP_MS) / EASING_MS)) : goal;
    followedAt = now;
  }

  return { follow, levels: () => (shown ? levelsOf(shown) : PLAIN_INVERSION) };
}
