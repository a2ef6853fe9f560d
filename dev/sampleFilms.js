const SAMPLE_FILMS = {
  filmProfiles: [
    { id: "hp5", name: "HP5 Plus", exponent: 1.31, thresholdS: 1 },
    {
      id: "foma",
      name: "Fomapan 100 Classic",
      exponent: 1.6,
      thresholdS: 0.5,
      note: "Rated at 50 in Pyrocat",
      table: [
        [1, 2],
        [10, 80],
        [100, 1600],
      ],
    },
    {
      id: "acros",
      name: "Acros II",
      exponent: 1.05,
      thresholdS: 119,
      table: [
        [120, 169.7],
        [1000, 1414.2],
      ],
    },
  ],
  settings: { lastFilmProfileId: "hp5" },
};

/** The sample films, and as many more as make up `count`. */
const manyFilms = (count) => ({
  ...SAMPLE_FILMS,
  filmProfiles: Array.from(
    { length: count },
    (_, index) =>
      SAMPLE_FILMS.filmProfiles[index] ?? {
        id: `film${index}`,
        name: `Test batch ${index}`,
        exponent: (110 + (index % 40)) / 100,
        thresholdS: 1,
      },
  ),
});

/** As many filters of the user's own. */
const manyFilters = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `filter${index}`,
    name: `Gel ${index + 1}`,
    factor: 2 + (index % 7),
  }));

module.exports = { manyFilms, manyFilters, SAMPLE_FILMS };
