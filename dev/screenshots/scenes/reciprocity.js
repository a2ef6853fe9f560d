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
};

const withFilms = (name, address, act) => ({ name, address, stored: SAMPLE_FILMS, act });
const showCurve = (page) => page.getByRole("img", { name: /^The curve/ }).scrollIntoViewIfNeeded();

module.exports = [
  { name: "reciprocity-empty", address: "/reciprocity?time=36&from=bellows" },
  withFilms("reciprocity", "/reciprocity?time=36&from=bellows"),
  withFilms("reciprocity-table", "/reciprocity?profile=foma&time=15", showCurve),
  withFilms("reciprocity-extrapolated", "/reciprocity?profile=foma&time=3:20", showCurve),
  withFilms("reciprocity-step", "/reciprocity?profile=acros&time=150", showCurve),
  {
    name: "reciprocity-after-bellows",
    address: "/reciprocity?profile=hp5",
    stored: { ...SAMPLE_FILMS, settings: { lastShot: { at: Date.now(), correctedS: 36 } } },
  },
  withFilms("reciprocity-no-correction", "/reciprocity?time=0,5"),
  withFilms("reciprocity-short", "/reciprocity?time=2"),
  withFilms("reciprocity-too-long", "/reciprocity?time=10h"),
  withFilms("reciprocity-errors", "/reciprocity?profile=gone&time=1:75"),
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
  withFilms("film-profiles-table", "/film-profiles", (page) => tap(page, /^Fomapan/)),
  withFilms("film-profiles-delete", "/film-profiles", (page) =>
    tap(page, /^HP5/).then(() => tap(page, "Delete profile")),
  ),
];
