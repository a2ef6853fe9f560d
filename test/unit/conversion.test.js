import fc from "fast-check";
import { gateOf } from "#photography/gear/gates";
import { equivalentAperture, imageDistance, measuringHint, sceneSize } from "#photography/optics/closeFocus";
import { angleOfView, equivalentFocal, matchingFocal, normalFocal } from "#photography/optics/conversion";
import { coverageOf, fitBadges, fitOf, fitText, reachOf } from "#photography/optics/coverage";
import { dialText, hyperfocalDistance, rangeTexts, sharpRange } from "#photography/optics/depthOfField";
import { readShape } from "#photography/optics/measures";
import PUBLISHED from "../fixtures/publishedEquivalents.json";

const format = (formatId) => gateOf({ formatId });
const length = fc.double({ min: 1, max: 2000, noNaN: true });
const frame = fc.record({ widthMm: length, heightMm: length });
const basis = fc.constantFrom("diagonal", "long", "short", "1:1", "5:4");

test.each(PUBLISHED.filter(({ degrees }) => degrees))("$lens is within 1.2° of its published angle", (row) =>
  expect(Math.abs(angleOfView(row.focalMm, row) - row.degrees)).toBeLessThanOrEqual(1.2),
);

test.each(PUBLISHED.filter(({ equivalentMm }) => equivalentMm))(
  "$lens is within 5% of its published equivalent",
  (row) =>
    expect(Math.abs(equivalentFocal(row.focalMm, row, row.basis) / row.equivalentMm - 1)).toBeLessThanOrEqual(0.05),
);

test("from one format to another and back returns the input", () =>
  fc.assert(
    fc.property(length, frame, frame, basis, (focal, a, b, by) => {
      expect(matchingFocal(matchingFocal(focal, a, b, by), b, a, by)).toBeCloseTo(focal, 8);
    }),
  ));

test("swapping a format's sides changes nothing", () =>
  fc.assert(
    fc.property(length, frame, basis, (focal, sides, by) => {
      const answers = (on) => [
        equivalentFocal(focal, on, by),
        angleOfView(focal, on, by),
        matchingFocal(focal, on, format("4x5"), by),
        sceneSize(focal, on, 5000),
        coverageOf(1500, on),
      ];
      expect(answers({ widthMm: sides.heightMm, heightMm: sides.widthMm })).toEqual(answers(sides));
    }),
  ));

test("a longer lens always gives a narrower angle", () =>
  fc.assert(
    fc.property(
      length,
      length,
      frame,
      basis,
      (focal, more, on, by) => angleOfView(focal + more, on, by) < angleOfView(focal, on, by),
    ),
  ));

test("worked examples on 4×5", () => {
  const sheet = format("4x5");
  expect(normalFocal(sheet)).toBe(153);
  expect(matchingFocal(150, sheet, format("6x17"), "long")).toBe(210);
  expect(equivalentAperture(22, sheet)).toBeCloseTo(6.2, 1);
  expect(sceneSize(150, sheet, 300)).toEqual({ widthMm: 120, heightMm: 95 });
  expect(sceneSize(150, sheet, 150)).toBeNull();
});

test("at full rise or shift, the film's corner touches the circle", () =>
  fc.assert(
    fc.property(fc.integer({ min: 154, max: 900 }), (circleMm) => {
      const { riseMm, shiftMm } = coverageOf(circleMm, format("4x5"));
      expect(Math.hypot(60, 47.5 + riseMm)).toBeCloseTo(circleMm / 2);
      expect(Math.hypot(60 + shiftMm, 47.5)).toBeCloseTo(circleMm / 2);
    }),
  ));

test.each([
  [{ focalMm: 400, kind: "telephoto", flangeMm: 260 }, "reaches"],
  [{ focalMm: 450 }, "short"],
  [{ focalMm: 300 }, "infinity"],
  [{ focalMm: 300, flangeMm: 283 }, "distant"],
  [{ focalMm: 47 }, "long"],
  [{ focalMm: 58, flangeMm: 70 }, "reaches"],
  [{ focalMm: 360, kind: "telephoto" }, "unknown"],
  [{ focalMm: 270, kind: "telephoto" }, "reaches"],
])("on 65–300 mm of bellows, %j: %s", (lens, verdict) =>
  expect(reachOf(lens, { minDrawMm: 65, maxDrawMm: 300 }).verdict).toBe(verdict),
);

test("a telephoto racked 40 mm past infinity is 40 mm past its focal length", () =>
  expect(imageDistance({ focalMm: 400, kind: "telephoto", flangeMm: 260 }, 300)).toBe(440));

const DEARDORFF = { kind: "view", formatId: "8x10", maxDrawMm: 760 };

test.each([
  [35, DEARDORFF, { verdict: "unknown", lacks: "minimum" }],
  [300, DEARDORFF, { verdict: "reaches" }],
  [150, { kind: "view" }, { verdict: "unknown", lacks: "maximum" }],
  [47, { kind: "view", minDrawMm: 65 }, { verdict: "long" }],
  [300, { minDrawMm: 52, maxDrawMm: 318 }, { verdict: "distant", nearestMm: 5300 }],
])("%d mm on %j is %j", (focalMm, camera, reach) => expect(reachOf({ focalMm }, camera)).toMatchObject(reach));

test("a flange does not make a lens a telephoto", () => {
  expect(measuringHint({ focalMm: 90, flangeMm: 97 })).toMatch(/This lens needs about 97 mm/);
  expect(measuringHint({ focalMm: 400, flangeMm: 260, kind: "telephoto" })).toMatch(/This telephoto/);
});

test("a circle half a millimetre short only just covers, with no room to move", () => {
  const lens = { focalMm: 120, circleMm: 312 };
  expect(coverageOf(312, format("8x10"))).toMatchObject({ covers: true, barely: true, riseMm: 0, shiftMm: 0 });
  expect(fitOf(lens, format("8x10"))).toBe("fits");
  expect(fitText(lens, format("8x10"))).toBe("Circle about 312 mm · Only just covers");
  expect(coverageOf(305, format("8x10")).covers).toBe(false);
});

test("at life size the circle is twice as wide", () =>
  expect(coverageOf(120, format("4x5"), 1)).toEqual(coverageOf(240, format("4x5"))));

test.each([
  [{ focalMm: 90, circleMm: 235 }, ["About 54 mm of rise"]],
  [{ focalMm: 184 }, ["Circle unknown"]],
  [{ focalMm: 100, circleMm: 117 }, ["Does not cover"]],
  [{ focalMm: 450, circleMm: 486 }, ["Bellows too short"]],
  [{ focalMm: 360, circleMm: 500 }, ["Focuses to 4.1 m"]],
  [{ focalMm: 35, circleMm: 125 }, ["Does not cover", "May need a recessed board"]],
])("on 4×5 with 52–395 mm of bellows, %j is marked %j", (lens, texts) => {
  const gate = { ...format("4x5"), camera: { minDrawMm: 52, maxDrawMm: 395 } };
  expect(fitBadges(lens, gate).map(({ text }) => text)).toEqual(texts);
});

test("a roll-film camera's saved lens fits, and has no mark", () => {
  expect(fitOf({ focalMm: 80 }, format("6x6"))).toBe("fits");
  expect(fitBadges({ focalMm: 80 }, format("6x6"))).toEqual([]);
});

test("by the whole frame, nothing is cut off and one side fits exactly", () =>
  fc.assert(
    fc.property(length, frame, frame, (focal, from, to) => {
      const matched = matchingFocal(focal, from, to, "whole");
      const spare = ["long", "short"].map((side) => angleOfView(matched, to, side) - angleOfView(focal, from, side));
      expect(Math.min(...spare)).toBeCloseTo(0, 6);
    }),
  ));

test("a point at either limit of the depth of field blurs by the diagonal ÷ 1500", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 47, max: 600 }),
      fc.integer({ min: 4, max: 64 }),
      fc.integer({ min: 700, max: 50000 }),
      (focal, stop, distance) => {
        const imageOf = (subject) => 1 / (1 / focal - 1 / subject);
        const blurOf = (subject) =>
          ((focal / stop) * Math.abs(imageOf(subject) - imageOf(distance))) / imageOf(subject);
        const limits = sharpRange(focal, hyperfocalDistance(focal, stop, format("4x5")), distance);
        limits.filter(Number.isFinite).forEach((limit) => expect(blurOf(limit)).toBeCloseTo(153.052 / 1500, 5));
      },
    ),
  ));

test("near and far are told apart up close", () =>
  expect(rangeTexts([1001, 1004], "m")).toEqual(["1.001 m", "1.004 m"]));

test.each([
  [6.1, "f/5.6 + 1/3"],
  [22.6, "f/22"],
  [38.7, "f/32 + 2/3"],
  [194, "f/180 + 1/3"],
])("f/%d is set as %s", (fNumber, text) => expect(dialText(fNumber)).toBe(text));

test.each([
  [["5:4", "4:5", "8x10", " 8 × 10 in", '8"X10"', "1,25", "16 by 20"], "5:4"],
  [["Square", "1:1", "12x12"], "1:1"],
  [["11x14"], "14:11"],
  [["5:", "0:4", "wide", "1:2:3", "9:1"], undefined],
])("the shapes %j are %s", (texts, shape) =>
  texts.forEach((text) => expect(readShape(text)).toEqual(shape ? { value: shape } : { error: expect.any(String) })),
);
