import fc from "fast-check";
import * as v from "valibot";
import { addFilmProfile } from "#photography/exposure/changes";
import { FILMS } from "#photography/exposure/films";
import { readExponent, readThreshold } from "#photography/exposure/inputs";
import { reciprocityExposure } from "#photography/exposure/reciprocity";
import { meteredStepFor, PLOT, plotOf } from "#screens/reciprocity/curvePlot";
import { EXPOSURE_DATA } from "#photography/exposure/records";
import { isPastTheClock } from "#utils/timeText";
import published from "../fixtures/publishedReciprocity.json";

const named = (name) => FILMS.find((film) => film.name === name);
const corrected = (film, seconds) => reciprocityExposure(film, seconds).correctedS;
const loads = (record) => v.is(EXPOSURE_DATA.collections.filmProfiles.record, record);
const recordOf = (film) => addFilmProfile("id", { name: "Film", ...film })({ filmProfiles: [] }).filmProfiles[0];

// Even in stops, from 0.001 to 36,000 s.
const TIMES = Array.from({ length: 1001 }, (_, step) => 0.001 * 36e6 ** (step / 1000));
const anyTime = fc.constantFrom(...TIMES);
const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const anyFilm = fc.oneof(
  fc.record({ exponent: share.map((part) => 1 + part), thresholdS: fc.oneof(share, anyTime) }),
  fc
    .tuple(fc.constantFrom(...FILMS.filter(({ table }) => table)), share)
    .map(([film, part]) => ({ ...film, thresholdS: part * film.table[0][0] })),
);

function faultyTimes(film, extraTimes = []) {
  const times = [...TIMES, ...extraTimes, ...(film.table ?? []).map(([seconds]) => seconds)].sort((a, b) => a - b);
  const answers = times.map((seconds) => corrected(film, seconds));
  return times.filter((seconds, index) => !(answers[index] >= Math.max(seconds, answers[index - 1] ?? 0)));
}

test("the catalogue holds the published films and no others", () => {
  expect(FILMS.map(({ name }) => name).sort()).toEqual(Object.keys(published).sort());
});

describe.each(FILMS)("$name", (film) => {
  test("gives its published figures", () => {
    const { exponent, metered = [10], corrected: expected = [10 ** exponent] } = published[film.name];
    metered.forEach((seconds, row) => expect(reciprocityExposure(film, seconds).exactS).toBeCloseTo(expected[row], 9));
  });

  test("is never shorter than metered, and never decreases", () => {
    const times = fc.array(
      fc.integer({ min: 1, max: 200000 }).map((ms) => ms / 1000),
      { minLength: 50 },
    );
    fc.assert(
      fc.property(times, (extra) => expect(faultyTimes(film, extra)).toEqual([])),
      { numRuns: 20 },
    );
  });

  test("can be stored", () => expect(loads(recordOf(film))).toBe(true));
});

test("no exponent or threshold makes a time shorten or decrease", () => {
  fc.assert(fc.property(anyFilm, (film) => expect(faultyTimes(film)).toEqual([])));
});

test.each([
  [1, 10, 20],
  [1, 0.5, 0.5],
  [1, 1.3, 1.3],
  [1, 36, 109],
  [0.5, 0.8, 0.8],
  [4, 4, 4],
  [4, 5, 8],
])("p = 1.31 with a threshold of %s s takes %s s to %s s", (thresholdS, metered, expected) => {
  expect(corrected({ exponent: 1.31, thresholdS }, metered)).toBe(expected);
});

test("a table is interpolated log-log, rising from its threshold", () => {
  const foma = named("Fomapan 100 Classic");
  expect([0.5, 1, 5, 10, 100].map((seconds) => corrected(foma, seconds))).toEqual([0.5, 2, 26, 80, 1600]);
  // Halfway in stops from 0.1 → 0.1 to 1 → 2, and not rounded, as it is under a second.
  expect(corrected(named("Tri-X 400"), Math.sqrt(0.1))).toBeCloseTo(Math.sqrt(0.2), 9);
});

test("past its end, a table keeps its last slope and is marked", () => {
  const foma = named("Fomapan 100 Classic");
  expect(reciprocityExposure(foma, 100).extrapolated).toBe(false);
  expect(reciprocityExposure(foma, 1000)).toMatchObject({ correctedS: 32000, extrapolated: true });
});

test("Acros II steps up half a stop at 120 s", () => {
  expect([60, 119, 120, 240].map((seconds) => corrected(named("Acros II"), seconds))).toEqual([60, 119, 170, 339]);
});

test("whatever the form accepts can be stored", () => {
  const typed = fc.integer({ min: -10, max: 250 }).map((hundredths) => String(hundredths / 100));
  fc.assert(
    fc.property(fc.constantFrom(...FILMS), typed, typed, ({ table }, p, threshold) => {
      const film = { table, exponent: readExponent(p).value, thresholdS: readThreshold(threshold, table).value };
      fc.pre(film.exponent !== undefined && film.thresholdS !== undefined);
      expect(loads(recordOf(film))).toBe(true);
    }),
  );
});

test.each(["[]", "[[2,1]]", "[[2,3],[2,4]]", "[[2,9],[4,8]]", "[[0.5,1]]", '[[2,"3"]]', "[null]", "7"])(
  "a stored table of %s is set aside, not used",
  (table) => expect(loads({ id: "a", name: "A", exponent: 1.3, thresholdS: 1, table: JSON.parse(table) })).toBe(false),
);

test("any exposure that is shown lies inside its chart", () => {
  fc.assert(
    fc.property(anyFilm, anyTime, (film, seconds) => {
      const { exactS } = reciprocityExposure(film, seconds);
      fc.pre(!isPastTheClock(exactS));
      const plot = plotOf(film, meteredStepFor(film, seconds), 256);
      expect(JSON.stringify([plot.added, plot.published, plot.extrapolated])).not.toMatch(/NaN|Infinity/);
      expect(plot.x(seconds)).toBeLessThan(256 - PLOT.right);
      expect(plot.y(exactS)).toBeGreaterThan(PLOT.top);
    }),
  );
});
