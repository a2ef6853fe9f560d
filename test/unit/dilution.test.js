import fc from "fast-check";
import * as v from "valibot";
import { splitMix } from "#photography/darkroom/dilution";
import { checkLoad, LOAD_SIZES, readLoad } from "#photography/darkroom/filmLoad";
import { DILUTIONS } from "#photography/darkroom/readyDilutions";
import { DARKROOM_DATA } from "#photography/darkroom/records";
import { readParts, spreadParts, withTypedPart } from "#photography/darkroom/typedParts";
import { readVolume } from "#photography/darkroom/volumes";
import { dilutionText, syringeText } from "#photography/darkroom/words";
import { FORMATS } from "#photography/gear/formats";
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
  ["5 dl", 500],
  ["3.785 l", 3785],
  ["0,5 l", 500],
  ["½ litre", 500],
  ["1 l 250 ml", 1250],
  ["1 000", 1000],
  ["10 L", 10000],
])("a volume of “%s” is %d ml", (text, value) => expect(readVolume(text).value).toBe(value));

test.each([
  ["16 oz", /US or imperial/],
  ["16 fl. oz.", /US or imperial/],
  ["16FLOZ", /US or imperial/],
  ["1 gal", /US or imperial/],
  ["2 pints", /US or imperial/],
  ["3 gal", /between 1 and 10,000 ml/],
  ["1 US qt 2 imp oz", /not both/],
  ["500 US", /“us” is not a unit/],
  ["0.9", /between 1 and 10,000 ml/],
  ["10001", /between 1 and 10,000 ml/],
  ["1,000", /could mean 1 or 1000/],
  ["3,785", /could mean 3.785 or 3785/],
  ["3.785", /could mean 3.785 or 3785/],
  ["5 kg", /“kg” is not a unit/],
])("a volume of “%s” is refused", (text, message) => expect(readVolume(text).error).toMatch(message));

describe.each(["partA", "partB", "water"])("in %s", (part) => {
  const BEFORE = { partA: "3", partB: "4", water: "70" };
  const valuesOf = (texts) => Object.values(readParts(texts)).map(({ value }) => value);

  test.each([
    ["1+50", [1, undefined, 50]],
    ["1:50", [1, undefined, 50]],
    [" 1 : 2 : 100 ", [1, 2, 100]],
    ["1,5+1+200", [1.5, 1, 200]],
    ["½+1/2+100", [0.5, 0.5, 100]],
    ["１＋２５", [1, undefined, 25]],
  ])("“%s” gives all the parts, pasted or keyed in", (text, values) => {
    const keyed = [...text].reduce((texts, key) => withTypedPart(texts, part, readParts(texts)[part].text + key), {
      ...BEFORE,
      [part]: "",
    });
    expect(valuesOf(keyed)).toEqual(values);
    expect(withTypedPart(BEFORE, part, text)).toEqual(spreadParts(keyed));
  });

  test.each([
    ["1/50", "1+50"],
    ["1 / 2 / 100", "1+2+100"],
    ["1-31", "1+31"],
    ["1 to 9", "1+9"],
    ["1/1", "1+1"],
    ["1+1,000", "1+1"],
  ])("“%s” is no number, and %s is offered", (text, offered) => {
    const { valid, offers } = readParts({ ...BEFORE, [part]: text })[part];
    expect([valid, offers[0].text]).toEqual([false, offered]);
  });

  test.each(["1+", "1+2+", "1++50", "1+0", "1+x", "1+2+3+4"])("“%s” makes no mix", (text) =>
    expect(readParts({ ...BEFORE, [part]: text })[part]).toMatchObject({ valid: false, text }),
  );
});

test("half a part of concentrate is a fraction, and half a part of water a question", () => {
  const { partA, partB, water } = readParts({ partA: "1/2", partB: "1 1/2", water: "1/2" });
  expect([partA.value, partB.value, water.offers.map(({ text }) => text)]).toEqual([0.5, 1.5, ["1+2", "0.5"]]);
});

test("a recipe that the fields accept is one that loads again", () => {
  const typed = fc.oneof(fc.stringMatching(/^-?\d{1,4}([.,/]\d{1,8})?$/), fc.constantFrom("0", "1", "10000"));
  const accepted = (read) => typed.map((text) => read(text).value).filter((value) => value !== undefined);
  const part = (name) => accepted((text) => readParts({ partA: "", partB: "", water: "", [name]: text })[name]);
  const fields = { partA: part("partA"), water: part("water"), lastVolumeMl: accepted(readVolume) };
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

test.each([
  [473.18, ["16 US fl oz", "16usfloz", "16 fl. oz. (US)", "16 U.S. fluid ounces", "1 US pint", "½ us qt"]],
  [3785.41, ["1 US gal", "1 gallon US", "3 US qt 32 oz", "4 US liquid quarts"]],
  [454.61, ["16 imp oz", "16 Imp. fl oz", "16 UK oz"]],
  [568.26, ["1 imperial pint", "20 oz imperial", "0,5 uk quarts"]],
  [4546.09, ["1 imp gal"]],
])("%d ml is read from %j", (ml, texts) => texts.forEach((text) => expect(readVolume(text).value).toBeCloseTo(ml, 2)));

describe("a load", () => {
  test("of sheets has its format's id, and a little more area than its image", () => {
    for (const { id, widthMm, heightMm } of FORMATS.filter(({ group }) => group === "large")) {
      const { area } = readLoad("1", id);
      const imageShare = (widthMm * heightMm) / 25.4 ** 2 / area;
      expect([id, imageShare > 0.8 && imageShare < 1]).toEqual([id, true]);
    }
  });

  test.each([
    ["Rodinal", "2", "120", 10],
    ["Rodinal", "1", "220", 10],
    ["HC-110", "6 sheets", "4x5", 9],
    ["Xtol", "1", "8x10", 100],
    ["D-76", "2 rolls", "135", 237],
    ["ID-11", "1", "135", undefined],
    ["PMK", "1", "135", undefined],
  ])("in %s, %s of %s, wants %s ml", (developer, count, size, wants) =>
    expect(checkLoad({ totalMl: 300, partA: 1, water: 1 }, developer, readLoad(count, size).area)?.wants).toBe(wants),
  );

  test.each(["1.5", "-1", "2 rolls", "1000"])("of %s sheets is refused", (text) =>
    expect(readLoad(text, "4x5").error).toBeTruthy(),
  );

  test("is offered the least whole volume that is enough", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 10, max: 200 }),
        fc.integer({ min: 1, max: 20 }),
        fc.constantFrom(...LOAD_SIZES),
        (water, count, { area }) => {
          const offerAt = (totalMl) => checkLoad({ totalMl, partA: 1, water }, "HC-110", count * area).leastTotalMl;
          const offered = offerAt(1);
          expect([offerAt(offered), offerAt(offered - 1)]).toEqual([null, offered]);
        },
      ),
    );
  });
});
