import fc from "fast-check";
import { gateOf } from "#photography/gear/gates";
import { equivalentAperture, imageDistance, sceneSize } from "#photography/optics/closeFocus";
import { angleOfView, equivalentFocal, matchingFocal, normalFocal } from "#photography/optics/conversion";
import { coverageOf, reachOf } from "#photography/optics/coverage";
import PUBLISHED from "../fixtures/publishedEquivalents.json";

const format = (formatId) => gateOf({ formatId });
const length = fc.double({ min: 1, max: 2000, noNaN: true });
const frame = fc.record({ widthMm: length, heightMm: length });
const basis = fc.constantFrom("diagonal", "long", "short");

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
  [{ focalMm: 47 }, "long"],
  [{ focalMm: 360, kind: "telephoto" }, "unknown"],
  [{ focalMm: 270, kind: "telephoto" }, "reaches"],
])("on 65–300 mm of bellows, %j: %s", (lens, verdict) =>
  expect(reachOf(lens, { minDrawMm: 65, maxDrawMm: 300 }).verdict).toBe(verdict),
);

test("a telephoto racked 40 mm past infinity is 40 mm past its focal length", () =>
  expect(imageDistance({ focalMm: 400, kind: "telephoto", flangeMm: 260 }, 300)).toBe(440));
