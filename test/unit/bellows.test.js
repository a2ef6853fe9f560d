import fc from "fast-check";
import { bellowsDraw, drawBeyondCamera, nearestShutterMark } from "#photography/exposure/bellows";
import { readMagnification } from "#photography/exposure/inputs";
import { fractionText, thirdsText } from "#photography/exposure/words";
import { railFor } from "#screens/bellows/cameraOutline";
import { isPastTheClock, spelledTime } from "#utils/timeText";

const anyLength = fc.integer({ min: 100, max: 200000 }).map((hundredths) => hundredths / 100);

test("life size costs two stops, and infinity nothing, with any lens", () => {
  fc.assert(
    fc.property(anyLength, (focalMm) => {
      expect(bellowsDraw({ focalMm }, 2 * focalMm).factor).toBeCloseTo(4, 9);
      expect(bellowsDraw({ focalMm }, focalMm).factor).toBeCloseTo(1, 9);
      expect(bellowsDraw({ focalMm }, focalMm - 0.01).factor).toBeUndefined();
    }),
  );
});

test("the drawn lens stays on its rail, and the scale's figures never touch", () => {
  fc.assert(
    fc.property(anyLength, anyLength, fc.integer({ min: 256, max: 576 }), (focalMm, extensionMm, width) => {
      const { lensX, marks } = railFor(width, extensionMm / focalMm);
      const figures = marks.filter(({ stops }) => Number.isInteger(stops));
      expect(lensX).toBeLessThan(width - 34);
      expect(figures.length).toBeGreaterThan(1);
      figures.slice(1).forEach(({ x }, before) => expect(x - figures[before].x).toBeGreaterThan(24));
    }),
  );
});

test.each([
  [0, "0"],
  [0.16, "0"],
  [0.53, "2/3"],
  [0.9, "1"],
  [1.16, "1"],
  [2 * Math.log2(1.5), "1 1/3"],
])("%s stops is %s in thirds", (stops, text) => expect(thirdsText(stops)).toBe(text));

test.each([
  [2.25, "2.25 s"],
  [59.97, "1 min"],
  [109, "1 min 49 s"],
  [119.6, "2 min"],
  [3601, "1 h 1 s"],
  [6540, "1 h 49 min"],
])("%s s is spelt %s", (seconds, text) => expect(spelledTime(seconds)).toBe(text));

test("the clock ends at 99:59:59", () => expect([359999.4, 359999.5].map(isPastTheClock)).toEqual([false, true]));

test("short times have a fraction and a nearest speed", () => {
  expect([0.001, 0.018, 0.75, 0.99, 2].map(fractionText)).toEqual(["1/1000 s", "1/56 s", "1/1.3 s", null, null]);
  expect(nearestShutterMark(1 / 48)).toEqual({ mark: 60, stops: expect.closeTo(0.32) });
});

test.each([
  ["1:2", 0.5],
  ["1 : 2,5", 0.4],
  ["3:1", 3],
  ["0,5", 0.5],
  ["1/4", 0.25],
  ["0.5×", 0.5],
  ["M = 2", 2],
  ["50%", 0.5],
])("a magnification of %s is %s", (text, value) => expect(readMagnification(text)).toEqual({ value }));

test.each([
  ["1:", /two sides/],
  ["1:0", /between 1 and 999/],
  ["1:2:3", /not a number/],
  ["60:1", /between 0 and 50:1/],
  ["240", /between 0 and 50:1/],
])("a magnification of %s is refused", (text, message) => expect(readMagnification(text).error).toMatch(message));

test.each([
  ["a plain lens at the limit", { focalMm: 150 }, 1, null],
  ["a plain lens past it", { focalMm: 150 }, 1.1, { neededMm: 315, atLeast: false }],
  ["a lens with a long flange", { focalMm: 150, flangeMm: 165 }, 1, { neededMm: 315, atLeast: false }],
  ["a telephoto", { focalMm: 360, flangeMm: 261, kind: "telephoto" }, 0.1, null],
  ["a telephoto that may reach", { focalMm: 360, kind: "telephoto" }, 0.1, null],
  ["a telephoto that cannot", { focalMm: 360, kind: "telephoto" }, 0.5, { neededMm: 360, atLeast: true }],
])("300 mm of bellows and %s", (_, lens, magnification, beyond) => {
  const gate = { camera: { name: "Wista", maxDrawMm: 300 } };
  expect(drawBeyondCamera({ ...lens, gate }, magnification)).toEqual(beyond && expect.objectContaining(beyond));
  expect(drawBeyondCamera({ ...lens, gate: { camera: { name: "Unmeasured" } } }, magnification)).toBeNull();
});
