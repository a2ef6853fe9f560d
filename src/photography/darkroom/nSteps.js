import { roundTo } from "#utils/numbers";
import { multiplierText, stepText } from "./words";

export const N_STEPS = [-2, -1, 0, 1, 2];

const startingProfile = (name, films, factors) => ({
  name,
  films,
  steps: N_STEPS.map((n, index) => ({ n, factor: factors[index], startingPoint: n !== 0 })),
});

// The first is model-recalled, and the second follows Kodak's table for T-MAX 100 (docs/tools/time.md).
export const STARTING_PROFILES = [
  startingProfile("Conventional film", "HP5, FP4, Tri-X", [0.6, 0.7, 1, 1.4, 2]),
  startingProfile("Tabular-grain film", "T-Max, Delta", [0.7, 0.8, 1, 1.2, 1.5]),
];

/** A profile's steps, with a blank for each whole step that it lacks. N is the base time unless the profile has its own. */
export function everyStep(steps) {
  const blanks = N_STEPS.filter((n) => !steps.some((step) => step.n === n)).map((n) => (n ? { n } : { n, factor: 1 }));
  return [...steps, ...blanks].sort((a, b) => a.n - b.n);
}

/** Stored steps go by id, because nothing keeps two of them from sharing an n. */
export const stepKey = ({ id, n }) => id ?? stepText(n);

/** What is remembered of a chosen step. */
export const stepChoice = (step) => ({ id: stepKey(step), n: step.n });

/** The chosen step among `steps`, with no factor if they lack it. Until one is chosen: one that changes the time. */
export function stepInUse(steps, choice) {
  if (choice)
    return steps.find(({ id }) => id === choice.id) ?? steps.find(({ n }) => n === choice.n) ?? { n: choice.n };
  const usable = steps.filter(({ factor }) => factor);
  return usable.find(({ n }) => n >= 1) ?? usable.findLast(({ factor }) => factor !== 1) ?? usable[0];
}

/** For an N+ that shortens the time, or an N− that lengthens it, the factor that was more likely meant. */
export function likelierFactor({ n, factor }) {
  if (n > 0 && factor < 1) return roundTo(1 + factor, 6);
  return n < 0 && factor > 1 ? roundTo(1 / factor, 2) : null;
}

/** N−1 ×0.7 · N+1 ×1.4. A plain N goes without saying, unless it is all there is. */
export const stepsText = (steps) =>
  steps
    .filter(({ n, factor }) => n || factor !== 1 || steps.length === 1)
    .map(({ n, factor }) => `${stepText(n)}\u00a0${multiplierText(factor)}`)
    .join(" · ");
