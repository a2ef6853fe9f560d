const { tap, type } = require("../../browser/drive");
const { LONG_NAMES } = require("../../sampleData");
const { SAMPLE_FILMS } = require("../../sampleFilms");

const LONG_FILMS = {
  filmProfiles: LONG_NAMES.map((name, index) => ({
    id: `long${index}`,
    name,
    exponent: 1.5,
    thresholdS: 4,
    note: LONG_NAMES.at(index - 1),
  })),
  filters: [{ id: "long", name: LONG_NAMES[0], factor: 3 }],
};

const withFilms = (name, address, act) => ({ name, address, stored: SAMPLE_FILMS, act });

const showCurve = (page) => page.getByRole("img", { name: /^The curve/ }).scrollIntoViewIfNeeded();

module.exports = [
  { name: "reciprocity-empty", address: "/reciprocity?time=36&from=bellows" },
  withFilms("reciprocity", "/bellows?focal=150&extension=225&time=4", async (page) => {
    await tap(page, "Orange");
    await tap(page, "Correct for reciprocity");
  }),
  withFilms("reciprocity-extrapolated", "/reciprocity?profile=foma&time=3:20", showCurve),
  withFilms("reciprocity-new", "/reciprocity"),
  { name: "reciprocity-aperture", address: "/reciprocity?film=velvia-50&time=8&filter=4" },
  { name: "reciprocity-rival", address: "/reciprocity?film=tri-x-400&time=10" },
  { name: "reciprocity-unknown", address: "/reciprocity?film=ektachrome-e100&time=2min" },
  {
    name: "reciprocity-filters",
    address: "/reciprocity?time=4",
    stored: LONG_FILMS,
    act: (page) => tap(page, "Other"),
  },
  withFilms("reciprocity-short", "/reciprocity?time=2"),
  withFilms("reciprocity-too-long", "/reciprocity?time=10h"),
  withFilms("reciprocity-errors", "/reciprocity?profile=gone&time=1:75&filter=3.0"),
  withFilms("reciprocity-picker", "/reciprocity", (page) => tap(page, /^Film:/)),
  { name: "reciprocity-long-names", address: "/reciprocity?profile=long0&time=5", stored: LONG_FILMS },
  { name: "film-profiles-empty", address: "/film-profiles" },
  withFilms("film-profiles", "/film-profiles"),
  { name: "film-profiles-long-names", address: "/film-profiles", stored: LONG_FILMS },
  withFilms("film-profiles-published", "/film-profiles", (page) => tap(page, "Add a published film")),
  withFilms("film-profiles-new", "/film-profiles", (page) => tap(page, "Enter my own")),
  withFilms("film-profiles-errors", "/film-profiles", async (page) => {
    await tap(page, "Enter my own");
    await type(page, "Exponent", "0,76");
    await tap(page, "Save");
  }),
  withFilms("film-profiles-jump", "/film-profiles", async (page) => {
    await tap(page, "Enter my own");
    await type(page, "Exponent", "1.31");
    await type(page, "Threshold", "120");
  }),
  withFilms("film-profiles-table", "/film-profiles", (page) => tap(page, /^Fomapan/)),
  withFilms("film-profiles-delete", "/film-profiles", (page) =>
    tap(page, /^HP5/).then(() => tap(page, "Delete profile")),
  ),
];
