import fc from "fast-check";
import * as v from "valibot";
import { splitMix } from "#photography/darkroom/dilution";
import { readNFactor, readPart, readVolume, readWater } from "#photography/darkroom/inputs";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { DARKROOM_DATA } from "#photography/darkroom/records";
import { dilutionText, syringeText } from "#photography/darkroom/words";
import { vesselFor } from "#screens/developer/vessels";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const parts = fc.oneof(fc.nat(500), between(0, 10000));
const mixes = fc.record({
  totalMl: between(1, 10000),
  partA: parts,
  partB: fc.option(parts),
  water: between(0.001, 10000),
});

test("the parts add up to the total, and each fits a measure", () => {
  fc.assert(
    fc.property(mixes, (mix) => {
      const volumes = splitMix(mix);
      expect(volumes.reduce((sum, { ml }) => sum + ml, 0)).toBeCloseTo(mix.totalMl, 6);
      volumes.forEach((volume) => expect(volume.ml).toBeLessThanOrEqual(vesselFor(volume).capacityMl));
    }),
  );
});

test.each([
  ["0.998 ml, which shows as 1.0", { totalMl: 500, partA: 1, water: 500 }, ["partA"]],
  ["exactly 1 ml", { totalMl: 49, partA: 1, water: 48 }, []],
  ["a B of nothing", { totalMl: 500, partA: 1, partB: 0, water: 100 }, []],
  ["only B", { totalMl: 150, partA: 2, partB: 0.5, water: 100 }, ["partB"]],
  ["water too", { totalMl: 1, partA: 1, water: 1 }, ["partA", "water"]],
])("a syringe and %s", (_, mix, expected) => {
  expect(splitMix(mix).flatMap(({ part, syringe }) => (syringe ? part : []))).toEqual(expected);
});

test("a syringe dose never reads as nothing, or as a full 1 ml", () => {
  expect([0.002, 0.02, 0.5988, 0.998].map(syringeText)).toEqual(["<0.01", "0.02", "0.60", "0.998"]);
});

test.each([
  ["500", 500],
  [" 500 ML ", 500],
  ["500cc", 500],
  ["50 cl", 500],
  ["0,5 l", 500],
  ["½ litre", 500],
  ["1 l 250 ml", 1250],
  ["1 000", 1000],
  ["10 L", 10000],
])("a volume of “%s” is %d ml", (text, value) => expect(readVolume(text)).toEqual({ value }));

test.each([
  ["16 oz", /US ounce.*imperial/],
  ["16 fl. oz.", /US ounce/],
  ["16FLOZ", /US ounce/],
  ["8 ounces", /US ounce/],
  ["0.9", /between 1 and 10,000 ml/],
  ["10001", /between 1 and 10,000 ml/],
  ["1,000", /could mean 1 or 1000/],
  ["5 kg", /“kg” is not a unit/],
])("a volume of “%s” is refused", (text, message) => expect(readVolume(text).error).toMatch(message));

test("a factor is read with or without its ×, and never as a percentage", () => {
  expect(["1.4", "1,4", "×1.4", "x 1.4", "1.4X"].map((text) => readNFactor(text).value)).toEqual(Array(5).fill(1.4));
  expect(readNFactor("+40%").error).toMatch(/“%” is not a unit/);
});

test("a recipe that the fields accept is one that loads again", () => {
  const typed = fc.oneof(fc.stringMatching(/^-?\d{1,4}([.,/]\d{1,8})?$/), fc.constantFrom("0", "1", "10000"));
  const accepted = (read) => typed.map((text) => read(text, "Part").value).filter((value) => value !== undefined);
  const fields = { partA: accepted(readPart), water: accepted(readWater), lastVolumeMl: accepted(readVolume) };
  fc.assert(
    fc.property(fc.record(fields), (recipe) =>
      v.is(DARKROOM_DATA.collections.recipes.record, { id: "a", name: "A", ...recipe }),
    ),
  );
});

test("the ready dilutions are distinct, and written as photographers write them", () => {
  expect(new Set(DILUTIONS.map(({ id }) => id)).size).toBe(DILUTIONS.length);
  const textOf = (name, label) =>
    dilutionText(DILUTIONS.find((each) => each.developer === name && each.label === label));
  expect([textOf("PMK", "Standard"), textOf("HC-110", "Dilution B")]).toEqual(["1+2+100", "1+31"]);
});
