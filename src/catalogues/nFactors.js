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
