import fc from "fast-check";
import { scaleFor, stackLabels } from "#photography/optics/scaleLayout";

test("equal ratios take equal room", () => {
  const { positionOf } = scaleFor([25, 100], 326);
  expect(positionOf(50) - positionOf(25)).toBeCloseTo(positionOf(100) - positionOf(50));
});

test("labels never collide or leave the chart, however crowded", () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1, maxLength: 80, size: "max" }),
      fc.integer({ min: 256, max: 576 }),
      (focals, width) => {
        const { positionOf } = scaleFor(focals, width);
        const { labels, dots } = stackLabels(
          focals.map((mm) => ({ text: String(mm), x: positionOf(mm) })),
          width,
        );
        const overlap = (a, b) =>
          a !== b && a.lane === b.lane && a.left < b.left + b.width && b.left < a.left + a.width;
        expect(
          labels.filter((a) => a.left < 0 || a.left + a.width > width || labels.some((b) => overlap(a, b))),
        ).toEqual([]);
        const shown = (mm) =>
          labels.some(({ text }) => text === String(mm)) || dots.some((x) => Math.abs(x - positionOf(mm)) <= 3);
        expect(focals.every(shown)).toBe(true);
      },
    ),
  ));
