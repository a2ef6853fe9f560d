import fc from "fast-check";
import { CAMERAS } from "#photography/gear/cameras";
import { gateOptions } from "#photography/gear/gateOptions";
import { gateOf } from "#photography/gear/gates";
import { lensesFor } from "#photography/gear/lensCatalogue";
import { rankLenses } from "#photography/optics/nearLenses";
import { readName } from "#utils/names";
import { createSearch } from "#utils/search";

const OPTIONS = gateOptions([], true);
const search = createSearch(OPTIONS, ({ keywords }) => keywords);
const titlesFor = (query) => search(query).map(({ title }) => title);

test.each([
  ["rz 67", "Mamiya RZ67"],
  ["RZ67", "Mamiya RZ67"],
  ["pentax67", "Pentax 67"],
  ["Pentax 6x7", "Pentax 67"],
  ["mamiya 7", "Mamiya 7"],
  ["500cm", "Hasselblad V"],
  ["gs1", "Bronica GS-1"],
  ["4x5", "4×5 in"],
  ["5x4", "4×5 in"],
  ["4 X 5", "4×5 in"],
  ['4"×5"', "4×5 in"],
  ["4x5in", "4×5 in"],
  ["10 by 8", "8×10 in"],
  ["GFX", "44×33 sensor"],
  ["X2D", "44×33 sensor"],
  ["APS-C", "APS-C"],
  ["X-T5", "APS-C"],
  ["MFT", "Four Thirds"],
  ["Instax", "Instax Mini"],
  ["645", "6×4.5"],
  ["6x4,5", "6×4.5"],
])("%j finds %s first", (query, title) => expect(titlesFor(query)[0]).toBe(title));

test("a search finds all of a kind and nothing else", () => {
  expect(titlesFor("hassel").slice(0, 3)).toEqual(["Hasselblad H", "Hasselblad V", "Hasselblad XPan"]);
  expect(titlesFor("645")).toEqual(expect.arrayContaining(["Pentax 645", "Bronica ETR", "Fuji GA645"]));
  expect(titlesFor("tripod")).toEqual([]);
});

test("every format and camera is found by its own name", () =>
  OPTIONS.forEach(({ title }) => expect(titlesFor(title)).toContain(title)));

test("no query breaks the search", () =>
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.fullUnicodeString()), (query) => search(`4${query}`).length < OPTIONS.length),
  ));

test.each(CAMERAS)("$name has distinct lenses that can be saved and edited", ({ id, formatId }) => {
  const lenses = lensesFor(gateOf({ formatId, cameraId: id }));
  expect(lenses.length).toBeGreaterThan(0);
  expect(new Set(lenses.map((lens) => lens.id)).size).toBe(lenses.length);
  expect(lenses.filter(({ label }) => readName(label).error || !/f\/\d/.test(label))).toEqual([]);
});

test("Match never puts forward a fisheye, or a lens known not to cover", () =>
  fc.assert(
    fc.property(fc.constantFrom(...OPTIONS), fc.integer({ min: 15, max: 900 }), ({ gate }, targetMm) => {
      const unfit = ({ lens }) => lens.kind === "fisheye" || lens.circleMm < Math.hypot(gate.widthMm, gate.heightMm);
      expect(rankLenses(lensesFor(gate), targetMm, gate).filter(unfit)).toEqual([]);
    }),
  ));
