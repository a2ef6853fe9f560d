const stepsOf = (name, factors) =>
  Object.entries(factors).map(([n, factor]) => ({ id: `${name}/${n}`, name, n: Number(n), factor }));

const SAMPLE_DARKROOM = {
  recipes: [
    { id: "stand", name: "Rodinal stand", partA: 1, partB: null, water: 100, lastVolumeMl: 600 },
    { id: "roll", name: "Tri-X in HC-110 B", partA: 1, partB: null, water: 31, lastVolumeMl: 500 },
    { id: "trays", name: "PMK for 8×10 trays", partA: 1, partB: 2, water: 100, lastVolumeMl: 1500 },
  ],
  devProfiles: [
    ...stepsOf("HP5 in Pyrocat", { "-2": 0.62, "-1": 0.75, 0: 1, 1: 1.4, 2: 1.9 }),
    ...stepsOf("FP4 in Rodinal", { "-1": 0.8, 1: 1.3 }),
  ],
};

/** This many recipes, and as many profiles of five steps. The last recipe and profile are in use. */
function fullDarkroom(count) {
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const recipes = numbers.map((number) => ({
    id: `recipe${number}`,
    name: `Recipe ${number}`,
    partA: 1,
    partB: number % 3 || null,
    water: 20 + number,
    lastVolumeMl: 250 + number,
  }));
  const { id, partA, partB, water, lastVolumeMl } = recipes.at(-1);
  return {
    recipes,
    devProfiles: numbers.flatMap((number) =>
      stepsOf(`Profile ${number}`, { "-2": 0.6, "-1": 0.8, 0: 1, 1: 1.3, 2: 1.8 }),
    ),
    settings: {
      lastMix: { partA, partB, water, totalMl: lastVolumeMl, sourceId: id },
      lastDevProfileName: `Profile ${count}`,
    },
  };
}

module.exports = { fullDarkroom, SAMPLE_DARKROOM, stepsOf };
