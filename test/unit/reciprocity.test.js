import fc from "fast-check";
import * as v from "valibot";
import { addFilmProfile } from "#photography/exposure/filmChoice";
import { FILMS, publishedFilm, savedFilm } from "#photography/exposure/films";
import { readExponent, readThreshold } from "#photography/exposure/inputs";
import { jumpOf, reciprocityOf } from "#photography/exposure/reciprocity";
import { meteredStepFor, PLOT, plotOf } from "#screens/reciprocity/curvePlot";
import { EXPOSURE_DATA } from "#photography/exposure/records";
import { apertureText, filmSummary } from "#photography/exposure/words";
import { editRecord } from "#utils/changes";
import { isPastTheClock } from "#utils/timeText";
import { memoryStorage } from "../fakes/memoryStorage";
import published from "../fixtures/publishedReciprocity.json";
import { launch } from "../support/driveStore";

const named = (name) => FILMS.find((film) => film.name === name);
const corrected = (film, seconds) => reciprocityOf(film, seconds).correctedS;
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
  const times = [...TIMES, ...extraTimes, ...(film.table ?? []).map(([seconds]) => seconds)]
    .filter((seconds) => !film.silent || seconds <= film.thresholdS)
    .sort((a, b) => a - b);
  const answers = times.map((seconds) => corrected(film, seconds));
  return times.filter((seconds, index) => !(answers[index] >= Math.max(seconds, answers[index - 1] ?? 0)));
}

test("there are over 50 films, and the released ones keep their ids", () => {
  const ids = FILMS.map(({ id }) => id);
  const released = `hp5-plus fp4-plus pan-f-plus delta-100 delta-400 delta-3200 xp2-super sfx-200 ortho-plus tri-x-400
    t-max-100 t-max-400 fomapan-100-classic fomapan-200-creative fomapan-400-action acros-ii kentmere-100 kentmere-200
    kentmere-400 phoenix-200 phoenix-ii rpx-25 rpx-100 rpx-400 ortho-25-plus chs-100-ii pancro-400`;
  expect(ids).toEqual(expect.arrayContaining([...released.split(/\s+/), "portra-160", "tri-x-320", "provia-100f"]));
  expect(new Set(ids).size).toBe(ids.length);
  expect(FILMS.filter(({ basis }) => basis !== "test").length).toBeGreaterThan(50);
});

describe.each(published)("against $source", ({ exponents = {}, times = {}, stops = {}, silentPast = {} }) => {
  const rowsOf = (byFilm) =>
    Object.entries(byFilm).flatMap(([id, rows]) => Object.entries(rows).map(([at, value]) => [id, Number(at), value]));
  const at = (id, seconds) => reciprocityOf(publishedFilm(id), seconds);

  for (const [id, p] of Object.entries(exponents))
    test(`${id} has p = ${p}`, () => expect(Math.log10(at(id, 10).exactS)).toBeCloseTo(p, 9));
  for (const [id, seconds, time] of rowsOf(times))
    test(`${id} takes ${seconds} s to ${time} s`, () => expect(at(id, seconds).correctedS).toBe(time));
  for (const [id, seconds, opened] of rowsOf(stops))
    test(`${id} opens ${opened} at ${seconds} s`, () => expect(at(id, seconds).aperture.stops).toBeCloseTo(opened, 2));
  for (const [id, seconds] of Object.entries(silentPast))
    test(`${id} is unknown past ${seconds} s`, () =>
      expect([seconds, seconds + 1].map((time) => at(id, time).correctedS)).toEqual([seconds, undefined]));
});

describe.each(FILMS)("$name", (film) => {
  test("is never shorter than metered, and never decreases", () => {
    const times = fc.array(
      fc.integer({ min: 1, max: 200000 }).map((ms) => ms / 1000),
      { minLength: 50 },
    );
    fc.assert(
      fc.property(times, (extra) => expect(faultyTimes(film, extra)).toEqual([])),
      { numRuns: 3 },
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
  expect(reciprocityOf(foma, 100).extrapolated).toBe(false);
  expect(reciprocityOf(foma, 1000)).toMatchObject({ correctedS: 32000, extrapolated: true });
});

test("Acros II steps up half a stop at 120 s", () => {
  expect([60, 119, 120, 240].map((seconds) => corrected(named("Acros II"), seconds))).toEqual([60, 119, 170, 339]);
});

test.each([
  ["pancro-400", 0.9, 0.9],
  ["pancro-400", 1, 1.4],
  ["tri-x-400", 0.8, 1.5],
  ["t-max-100", 1, 1.3],
  ["velvia-50", 8, 12],
  ["velvia-50", 16, 32],
  ["provia-400x", 120, 240],
  ["portra-160", 10, 22],
  // Gainer's figures for Bond's tests.
  ["tri-x-400-bond", 100, 394],
  ["hp5-plus-bond", 30, 55],
])("%s takes %s s to %s s", (id, metered, expected) => expect(corrected(publishedFilm(id), metered)).toBe(expected));

test("a longer time on Fujifilm makes up just what is lost at that time", () => {
  const velvia = publishedFilm("velvia-50");
  for (const metered of [2, 3, 5, 8, 11, 15]) {
    const { exactS } = reciprocityOf(velvia, metered);
    expect(Math.log2(exactS / metered)).toBeCloseTo(reciprocityOf(velvia, exactS).aperture.stops, 2);
  }
});

test.each([
  ["velvia-50", 1.2, undefined],
  ["velvia-50", 4, "open 1/3 stop, 5M"],
  ["velvia-50", 8, "open 1/2 stop, 7.5M"],
  ["velvia-50", 15, "open 2/3 stop, 10M"],
  ["velvia-50", 30, "open 1 stop, 12.5M"],
  ["velvia-50", 33, undefined],
  ["provia-100f", 240, "open 1/3 stop, 2.5G"],
  ["t-max-400", 100, "open 1 1/2 stops"],
  ["hp5-plus", 100, undefined],
])("%s at %s s by aperture: %s", (id, seconds, text) => {
  const { aperture } = reciprocityOf(publishedFilm(id), seconds);
  expect(aperture && apertureText(aperture)).toBe(text);
});

test("the development change is the maker's nearest row", () => {
  const percentAt = (seconds) => reciprocityOf(publishedFilm("tri-x-320"), seconds).development?.value;
  expect([0.01, 0.2, 1, 8, 100].map(percentAt)).toEqual([undefined, undefined, -10, -20, -30]);
});

test("only a late threshold makes an exponent jump", () => {
  expect(jumpOf({ exponent: 1.31, thresholdS: 120 })).toEqual({ meteredS: 121, correctedS: 8 * 60 + 55 });
  expect([{ exponent: 1.31, thresholdS: 1 }, { thresholdS: 120 }].map(jumpOf)).toEqual([null, null]);
});

describe("a format 1 copy whose figures have since been corrected", () => {
  const table = (...times) => times.flatMap((time, at) => (at % 2 ? [] : [[time, times[at + 1]]]));
  const filmProfiles = [
    { id: "a", name: "Pancro 400", exponent: 1.34, thresholdS: 0.5, table: table(1, 1.41, 10, 20, 60, 240) },
    { id: "b", name: "CHS 100 II", exponent: 1.41, thresholdS: 1, table: table(2, 3, 4, 8, 8, 20, 15, 45) },
  ];

  test("is recognised, and follows the catalogue", async () => {
    const { state, correctCopies } = await launch(memoryStorage({ storageVersion: 1, filmProfiles }));
    await correctCopies();
    const [pancro, chs] = state().filmProfiles;
    expect([corrected(pancro, 0.8), corrected(chs, 60)]).toEqual([0.8, 390]);
    expect(filmSummary(savedFilm(pancro))).toMatch(/^Bergger’s figure/);
  });

  test("is the user's once a figure is edited, but not once renamed", async () => {
    const { state, apply } = await launch(memoryStorage({ storageVersion: 1, filmProfiles }));
    await apply(editRecord("filmProfiles", "a", { name: "Pancro at 200" }));
    expect(savedFilm(state().filmProfiles[0])).toMatchObject({ name: "Pancro at 200", maker: "Bergger" });
    await apply(editRecord("filmProfiles", "a", { thresholdS: 0.25 }));
    const own = savedFilm(state().filmProfiles[0]);
    expect([filmSummary(own), reciprocityOf(own, 10).aperture]).toEqual(["Your figure · table", undefined]);
  });
});

test("whatever the form accepts can be stored", () => {
  const typed = fc.integer({ min: -10, max: 250 }).map((hundredths) => String(hundredths / 100));
  fc.assert(
    fc.property(typed, typed, (p, threshold) => {
      const film = { exponent: readExponent(p).value, thresholdS: readThreshold(threshold).value };
      fc.pre(film.exponent !== undefined && film.thresholdS !== undefined);
      expect(loads(recordOf(film))).toBe(true);
    }),
  );
  fc.assert(
    fc.property(anyTime, fc.double({ min: 1.001, max: 10, noNaN: true }), (seconds, factor) => {
      expect(loads(recordOf({ thresholdS: 0, table: [[seconds, seconds * factor]] }))).toBe(true);
    }),
    {
      examples: [
        [1, 2],
        [0.5, 2],
      ],
    },
  );
});

test.each(["[]", "[[2,1]]", "[[2,3],[2,4]]", "[[2,9],[4,8]]", "[[0.5,1]]", '[[2,"3"]]', "[null]", "7"])(
  "a stored table of %s is set aside, not used",
  (table) => expect(loads({ id: "a", name: "A", exponent: 1.3, thresholdS: 1, table: JSON.parse(table) })).toBe(false),
);

test("any exposure that is shown lies inside its chart", () => {
  fc.assert(
    fc.property(anyFilm, anyTime, (film, seconds) => {
      const { exactS } = reciprocityOf(film, seconds);
      fc.pre(!isPastTheClock(exactS));
      const plot = plotOf(film, meteredStepFor(film, seconds), 256);
      expect(JSON.stringify([plot.added, plot.published, plot.extrapolated])).not.toMatch(/NaN|Infinity/);
      expect(plot.x(seconds)).toBeLessThan(256 - PLOT.right);
      expect(plot.y(exactS)).toBeGreaterThan(PLOT.top);
    }),
  );
});
