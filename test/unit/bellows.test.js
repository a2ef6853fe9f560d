import fc from "fast-check";
import { bellowsDraw, nearestShutterMark } from "#photography/exposure/bellows";
import { readMeteredTime } from "#photography/exposure/inputs";
import { fractionText, thirdsText } from "#photography/exposure/words";
import { railFor } from "#screens/bellows/cameraOutline";
import { plainNumberText } from "#utils/numbers";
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

test("a carried time is read back without doubt, to one part in 100,000", () => {
  const milliseconds = fc.oneof(fc.integer({ min: 1, max: 36000 }), fc.double({ min: 1, max: 36e6, noNaN: true }));
  fc.assert(
    fc.property(milliseconds, (ms) =>
      expect(readMeteredTime(plainNumberText(ms / 1000)).value / (ms / 1000)).toBeCloseTo(1, 5),
    ),
    { numRuns: 2000, examples: [[1500], [1125], [10000], [1500.0001]] },
  );
});
