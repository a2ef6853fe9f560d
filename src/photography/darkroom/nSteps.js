import { multiplierText, stepText } from "./words";

export const N_STEPS = [-2, -1, 0, 1, 2];

const startingProfile = (name, films, factors) => ({
  name,
  films,
  steps: N_STEPS.map((n, index) => ({ n, factor: factors[index], startingPoint: n !== 0 })),
});

// Model-recalled, so the app offers them only as starting points.
export const STARTING_PROFILES = [
  startingProfile("Conventional film", "HP5, FP4, Tri-X", [0.6, 0.7, 1, 1.4, 2]),
  startingProfile("Tabular-grain film", "T-Max, Delta", [0.8, 0.9, 1, 1.15, 1.3]),
];

/** A profile's steps, with a blank for each whole step that it lacks. N is the base time unless the profile has its own. */
export function everyStep(steps) {
  const blanks = N_STEPS.filter((n) => !steps.some((step) => step.n === n)).map((n) => (n ? { n } : { n, factor: 1 }));
  return [...steps, ...blanks].sort((a, b) => a.n - b.n);
}

/** Stored steps go by id, because nothing keeps two of them from sharing an n. */
export const stepKey = ({ id, n }) => id ?? stepText(n);

/** The step to apply: the last one chosen, or its like in this profile; at first, one that changes the time. */
export function stepInUse(steps, last) {
  const wantedN = last?.n ?? 1;
  const usable = steps.filter(({ factor }) => factor);
  return (
    usable.find((step) => stepKey(step) === last?.id) ??
    usable.find(({ n }) => n === wantedN) ??
    usable.find(({ n }) => n * wantedN > 0) ??
    usable.find(({ factor }) => factor !== 1) ??
    usable[0]
  );
}

/** N−1 ×0.7 · N+1 ×1.4. A plain N goes without saying, unless it is all there is. */
export const stepsText = (steps) =>
  steps
    .filter(({ n, factor }) => n || factor !== 1 || steps.length === 1)
    .map(({ n, factor }) => `${stepText(n)}\u00a0${multiplierText(factor)}`)
    .join(" · ");
