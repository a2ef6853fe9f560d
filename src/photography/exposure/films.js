import { sameData } from "#utils/changes";
import { clamp, roundTo } from "#utils/numbers";
import { EXPONENT_LIMITS } from "./records";

// Figures at second hand. docs/tools/reciprocity.md has the sources, and says which rows came from graphs or stops.
//
// A film has an `exponent` or a `table`, or is `silent`: nobody gives a figure past its threshold. Its `basis` is the
// maker's data sheet unless it says "rule" (the maker's rule of thumb), "test" or "community". It may have the maker's
// `apertures`, `filtration` and `development` by time, a `limitS` past which the maker advises against it, the `endS`
// of an exponent's fit, a `remark`, and the `rivalId` of another figure for the same film.

const rowsOf = (bySeconds) => Object.entries(bySeconds).map(([seconds, value]) => [Number(seconds), value]);

const power = (exponent, thresholdS = 1) => ({ exponent, thresholdS });
const table = (thresholdS, corrected) => ({ thresholdS, table: rowsOf(corrected) });
const silentPast = (thresholdS) => ({ exponent: 1, thresholdS, silent: true });
const opening = (stops) => ({ apertures: rowsOf(stops) });
const filtered = (filters) => ({ filtration: rowsOf(filters) });
const developed = (percents) => ({ development: rowsOf(percents) });
const remark = (words) => ({ remark: words });

/** Stops that are lost at the time on the shutter. So 8 s at half a stop is the time for a reading of 5.66 s. */
const byAperture = (thresholdS, stops) => ({
  thresholdS,
  ...opening(stops),
  table: rowsOf(stops).map(([shutterS, lost]) => [roundTo(shutterS / 2 ** lost, 2), shutterS]),
});

const COLOUR = { kind: "colour color negative" };
const SLIDE = { kind: "colour color slide transparency" };
const COMMUNITY = { basis: "community" };
const CINESTILL_RULE = { ...power(1.3), basis: "rule" };
const KODAK_ESTIMATE = { ...COLOUR, ...COMMUNITY, ...remark("Kodak gives no figure past 1 s.") };

// The correction is due at the first row itself, and a threshold is the last time that needs nothing.
const UNDER_A_SECOND = 0.999;
const ACROS = { ...table(119, { 120: 169.7, 1000: 1414.2 }), ...opening({ 120: 1 / 2, 1000: 1 / 2 }) };

const TRI_X = {
  ...table(0.1, { 1: 2, 2: 5, 3: 10, 5: 20, 7: 32, 10: 50, 20: 120, 30: 200, 50: 420, 70: 720, 100: 1200 }),
  ...opening({ 1: 1, 10: 2, 100: 3 }),
  ...developed({ 1: -10, 10: -20, 100: -30 }),
};
const AGFAPAN = {
  ...table(0.1, { 1: 2, 10: 40, 100: 800 }),
  ...opening({ 1: 1, 10: 2, 100: 3 }),
  ...developed({ 1: -10, 10: -25, 100: -35 }),
  ...remark("The original film, not today’s AgfaPhoto APX."),
};
const SILVERMAX = { ...table(0.5, { 1: 1.41, 10: 20, 100: 400 }), ...opening({ 1: 1 / 2, 10: 1, 100: 2 }) };
const RETRO = table(0.5, { 4: 8, 8: 24, 15: 60, 30: 180 });
const fujichrome100 = (filter) => ({
  ...SLIDE,
  ...byAperture(60, { 120: 1 / 3, 240: 1 / 2, 480: 2 / 3 }),
  ...filtered({ 120: filter, 240: filter, 480: filter }),
});

// Saved films and addresses keep a film's id, which is made from its name. So a name never changes.
const film = (name, ...parts) =>
  Object.assign({ id: name.toLowerCase().replace(/[()]/g, "").replace(/ /g, "-"), name }, ...parts);

/** Howard Bond's test of a film, as Patrick Gainer fitted it: t + a × t^1.62. */
function bondsTest(name, a, ...parts) {
  const rows = [1, 2, 4, 10, 30, 60, 100].map((t) => [t, Number((t + a * t ** 1.62).toPrecision(3))]);
  return film(`${name} (Bond)`, { thresholdS: 0.1, table: rows, basis: "test", rivalId: film(name).id }, ...parts);
}

/** A film whose every answer has Bond's beside it. */
function withBond(makers, ...test) {
  const bonds = bondsTest(makers.name, ...test);
  return [{ ...makers, rivalId: bonds.id }, bonds];
}

const BY_MAKER = {
  Ilford: [
    film("HP5 Plus", power(1.31)),
    bondsTest("HP5 Plus", 0.101),
    film("FP4 Plus", power(1.26)),
    film("Pan F Plus", power(1.33)),
    film("Delta 100", power(1.26)),
    bondsTest("Delta 100", 0.046),
    film("Delta 400", power(1.41)),
    film("Delta 3200", power(1.33)),
    film("XP2 Super", power(1.31)),
    film("SFX 200", power(1.43)),
    film("Ortho Plus", power(1.25)),
  ],
  Kodak: [
    withBond(film("Tri-X 400", TRI_X), 0.169),
    film("Tri-X 320", TRI_X),
    withBond(
      film("T-MAX 100", table(0.1, { 1: 1.26, 10: 15, 100: 200 }), opening({ 1: 1 / 3, 10: 1 / 2, 100: 1 })),
      0.069,
    ),
    withBond(
      film("T-MAX 400", table(1, { 10: 12.6, 100: 300 }), opening({ 10: 1 / 3, 100: 3 / 2 })),
      0.061,
      remark("Bond tested the earlier TMY emulsion."),
    ),
    film("T-MAX P3200", silentPast(1)),
    film("Double-X 5222", silentPast(1)),
    film("Portra 160", power(1.34), KODAK_ESTIMATE),
    film("Portra 400", power(1.34), KODAK_ESTIMATE),
    film("Portra 800", power(1.3), KODAK_ESTIMATE),
    film("Ektar 100", table(1, { 2: 2.88, 4: 6.4, 8: 14.4, 15: 30.1, 30: 69, 60: 159 }), KODAK_ESTIMATE),
    film("Gold 200", power(1.3), KODAK_ESTIMATE),
    film("UltraMax 400", power(1.3), KODAK_ESTIMATE),
    film("ColorPlus 200", power(1.3), COLOUR, COMMUNITY),
    film("Ektachrome E100", silentPast(10), SLIDE, filtered({ 120: "10R" }), { shortId: "e100" }),
    ["50D", "200T", "250D", "500T"].map((stock) => film(`Vision3 ${stock}`, silentPast(1), COLOUR)),
  ],
  Foma: [
    film("Fomapan 100 Classic", table(0.5, { 1: 2, 10: 80, 100: 1600 })),
    film("Fomapan 200 Creative", table(0.5, { 1: 3, 10: 90, 100: 1800 })),
    film("Fomapan 400 Action", table(0.5, { 1: 1.5, 10: 60, 100: 800 })),
    film("Retropan 320 Soft", table(0.5, { 1: 1.5, 10: 60, 100: 800 })),
  ],
  Fujifilm: [
    film("Acros II", ACROS),
    film("Acros (original)", ACROS),
    film(
      "Velvia 50",
      SLIDE,
      byAperture(1, { 4: 1 / 3, 8: 1 / 2, 16: 2 / 3, 32: 1 }),
      filtered({ 4: "5M", 8: "7.5M", 16: "10M", 32: "12.5M" }),
      { limitS: 32 },
    ),
    film("Velvia 100", fujichrome100("2.5M")),
    film("Velvia 100F", fujichrome100("2.5B")),
    film("Provia 100F", SLIDE, byAperture(128, { 240: 1 / 3 }), filtered({ 240: "2.5G" }), { limitS: 240 }),
    film(
      "Provia 400X",
      SLIDE,
      byAperture(60, { 120: 1 / 2, 240: 1, 480: 1 }),
      filtered({ 120: "2.5R", 240: "5R", 480: "5R" }),
    ),
    film("Astia 100F", fujichrome100("5B")),
    film("Pro 400H", COLOUR, byAperture(1, { 4: 1 / 2, 16: 1 }), { limitS: 16 }),
    film("Superia X-TRA 400", COLOUR, byAperture(2, { 4: 1 / 3, 16: 2 / 3, 64: 1 })),
    film("C200", COLOUR, byAperture(2, { 4: 1 / 3, 16: 2 / 3 })),
  ],
  CineStill: [["50D", "400D", "800T"].map((name) => film(name, CINESTILL_RULE, COLOUR)), film("BwXX", CINESTILL_RULE)],
  Harman: [
    film("Kentmere 100", power(1.26)),
    film("Kentmere 200", power(1.26)),
    film("Kentmere 400", power(1.3)),
    ["Phoenix 200", "Phoenix II", "Switch Azure"].map((name) => film(name, power(1.31), COLOUR)),
  ],
  Rollei: [
    film("RPX 25", table(1, { 2: 3, 10: 20, 20: 50, 50: 180 })),
    film("RPX 100", table(1, { 2: 3, 5: 8, 10: 25, 20: 75, 30: 150 })),
    film("RPX 400", table(0.5, { 1: 2, 5: 10, 10: 30, 15: 55, 20: 80 })),
    film("ORTHO 25 plus", table(1, { 5: 7.5, 10: 20, 20: 50, 30: 75, 40: 100, 50: 150 })),
    film("Retro 80S", RETRO),
    film("Superpan 200", RETRO),
    film("Retro 400S", power(1.62), COMMUNITY, remark("Stéphane Lafitte’s fit. Rollei gives none."), { endS: 15 }),
    film("Infrared 400", power(1.526, 0.5), COMMUNITY),
  ],
  Adox: [
    film(
      "CHS 100 II",
      table(1, { 2: 3, 4: 8, 8: 20, 15: 45, 30: 120, 60: 390 }),
      remark("The rows past 15 s are not in the latest data sheet."),
    ),
    film("CMS 20 II", table(UNDER_A_SECOND, { 1: 1.41, 10: 20 }), opening({ 1: 1 / 2, 10: 1 }), { limitS: 10 }),
    film("Silvermax 100", SILVERMAX),
    film("Scala 160", SILVERMAX),
    film("HR-50", power(1.3), COMMUNITY, remark("A fit to Adox’s table."), { endS: 60 }),
  ],
  Bergger: [
    film("Pancro 400", table(UNDER_A_SECOND, { 1: 1.41, 10: 20, 60: 240 }), opening({ 1: 1 / 2, 10: 1, 60: 2 })),
  ],
  Agfa: [film("APX 100", AGFAPAN), film("APX 400", AGFAPAN)],
  Shanghai: [film("GP3 100", table(0.5, { 1: 2, 2: 5, 4: 12, 8: 30, 15: 68, 30: 167, 60: 412 }), COMMUNITY)],
};

export const FILMS = Object.entries(BY_MAKER).flatMap(([maker, films]) =>
  films.flat().map((published) => ({ kind: "black and white B&W", ...published, maker, catalogueId: published.id })),
);

const BY_ID = new Map(FILMS.map((published) => [published.id, published]));

export const publishedFilm = (id) => (id ? (BY_ID.get(id) ?? FILMS.find(({ shortId }) => shortId === id)) : undefined);

/** The exponent that comes nearest to a table's last row. */
function nearestExponent(rows) {
  const [meteredS, correctedS] = rows.at(-1);
  return clamp(roundTo(Math.log(correctedS) / Math.log(meteredS), 2), EXPONENT_LIMITS.min, EXPONENT_LIMITS.max);
}

/** The figures that a saved film holds. Every record has an exponent, even where a table overrules it. */
export const filmFigures = (figures) => ({
  exponent: figures.exponent ?? nearestExponent(figures.table),
  thresholdS: figures.thresholdS,
  table: figures.table ?? undefined,
});

/** A saved profile as a film. A copy has all that is published, until the user gives it a figure of their own. */
export function savedFilm(profile) {
  const { id, name, note, catalogueId, edited } = profile;
  const published = publishedFilm(catalogueId);
  const isOwn = ([figure, value]) => edited?.includes(figure) && !sameData(profile[figure], value);
  if (published && !Object.entries(filmFigures(published)).some(isOwn)) return { ...published, id, name, note };
  const silent = published?.silent && profile.exponent === 1 && !profile.table;
  return { id, name, note, catalogueId, ...filmFigures(profile), silent };
}
