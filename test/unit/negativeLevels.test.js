import fc from "fast-check";
import { createLevelFollower } from "#photography/negative/levelFollower";
import { measureLevels, PLAIN_INVERSION, printColour, readBase } from "#photography/negative/levels";
import { CELLS } from "#photography/negative/sampleGrid";
import { lighthouse } from "../../dev/film/lighthouse";
import { GREYS, negative, STOCKS, SURROUNDS, withGreyCard } from "../../dev/film/negative";
import { applyColour, averageAround, castOf } from "../support/applyColour";

const CAMERA = { width: 960, height: 1280 };
const stripOf = (stock, surround, more) => negative(CAMERA, { stock, surround, picture: withGreyCard, ...more });
const printerOf = (levels, choices) => (pixel) => applyColour(printColour(levels, { stops: 0, ...choices }), pixel);
const sampleOf = (colourOf) => Uint8Array.from({ length: 4 * CELLS }, (_, at) => colourOf(at >> 2)[at % 4]);
const seenAt = (strip, u, v) => averageAround(strip.seenAt, strip.placeOf(u, v));

/** The method to beat: each channel's 1st and 99th percentiles in the middle of the picture. */
function percentilePrinter(strip) {
  const sample = strip.sample({ x: 0.5, y: 0.5, width: 0.6, height: 0.6 });
  const sorted = [0, 1, 2].map((channel) => sample.filter((_, at) => at % 4 === channel).sort());
  return (pixel) =>
    sorted.map((values, channel) => {
      const [low, high] = [0.01, 0.99].map((share) => values[Math.floor(share * CELLS)]);
      return 255 * Math.min(1, Math.max(0, (high - pixel[channel]) / (high - low)));
    });
}

function meanError(strip, print) {
  const shares = Array.from({ length: 20 }, (_, step) => 0.07 + step * 0.045);
  const errors = shares.flatMap((u) =>
    shares.flatMap((v) => {
      const place = strip.placeOf(u, v);
      const wanted = strip.printAt(...place);
      return print(strip.seenAt(...place)).map((value, channel) => Math.abs(value - wanted[channel]));
    }),
  );
  return errors.reduce((sum, error) => sum + error) / errors.length;
}

describe.each(Object.keys(SURROUNDS))("with a surround of %s", (surround) => {
  test.each(Object.keys(STOCKS))("%s film comes back close to its positive, with neutral greys", (stock) => {
    const strip = stripOf(stock, surround);
    const { mono } = STOCKS[stock];
    const print = printerOf(measureLevels(strip.sample()), { mono });
    expect(meanError(strip, print)).toBeLessThan(Math.min(14, meanError(strip, percentilePrinter(strip)) / 2));
    for (const { u, v } of GREYS) expect(castOf(print(seenAt(strip, u, v)))).toBeLessThanOrEqual(mono ? 0 : 14);
  });

  test.each([
    ["thin", { stops: -2 }],
    ["dense", { stops: 1.5 }],
    ["dusk", { picture: (u, v) => lighthouse(u, v).map((value) => 255 * (value / 255) ** 2.4) }],
  ])("a %s frame is nearer its positive than percentiles alone bring it", (_, frame) => {
    const strip = stripOf("orange", surround, frame);
    expect(meanError(strip, printerOf(measureLevels(strip.sample())))).toBeLessThan(
      meanError(strip, percentilePrinter(strip)),
    );
  });
});

test.each(["orange", "silver"])("%s film keeps its levels when askew and out of focus", (stock) => {
  for (const surround of ["holder", "table"]) {
    const strip = stripOf(stock, surround, { tilt: 0.15 });
    const shifted = [0, 1, 2, 3, 4, 5].map((turn) =>
      strip.sample({ x: 0.5 + 0.005 * Math.cos(turn), y: 0.5 + 0.004 * Math.sin(turn), width: 1, height: 1 }),
    );
    const { clear } = measureLevels(shifted[0].map((_, at) => shifted.reduce((sum, each) => sum + each[at] / 6, 0)));
    seenAt(strip, 0.5, 1.028).forEach((value, channel) => expect(Math.abs(clear[channel] - value)).toBeLessThan(10));
  }
});

test("fog is neither mistaken for a holder nor stretched from black to white", () => {
  const picture = (u, v) => lighthouse(u, v).map((value) => 150 + value / 8);
  const strip = stripOf("silver", "none", { picture });
  const print = printerOf(measureLevels(strip.sample()), { mono: true });
  const [rock, tower] = [seenAt(strip, 0.3, 0.93), seenAt(strip, 0.57, 0.36)].map((pixel) => print(pixel)[0]);
  expect(tower - rock).toBeGreaterThan(10);
  expect(tower - rock).toBeLessThan(128);
});

test.each(Object.keys(STOCKS))("a base taken from %s film prints black at any brightness", (stock) => {
  const strip = stripOf(stock, "holder");
  const levels = measureLevels(strip.sample());
  const clearFilm = seenAt(strip, 0.5, 1.028).map(Math.round);
  const { value: base } = readBase(
    sampleOf(() => clearFilm),
    levels,
  );
  for (const stops of [-2, 0, 2]) expect(Math.max(...printerOf(levels, { base, stops })(clearFilm))).toBeCloseTo(0);
  expect(Math.min(...printerOf(levels, { base })(clearFilm.map((value) => value - 2)))).toBeGreaterThan(0);
});

test("whatever the camera sees, the colour is finite and denser film prints lighter", () => {
  const colour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
  fc.assert(
    fc.property(
      fc.array(colour, { minLength: 1 }),
      fc.integer({ min: 1, max: 900 }),
      fc.option(colour),
      (colours, run, base) => {
        const levels = measureLevels(sampleOf((cell) => colours[Math.floor(cell / run) % colours.length]));
        const { matrix, bends } = printColour(levels ?? PLAIN_INVERSION, { base, stops: 0 });
        expect([...matrix, ...bends].every(Number.isFinite)).toBe(true);
        expect(Math.max(matrix[0], matrix[6], matrix[12])).toBeLessThan(0);
      },
    ),
  );
});

describe("following the film", () => {
  const GREY = seenAt(stripOf("orange", "holder"), GREYS[2].u, GREYS[2].v);

  /** Returns watch(seconds, takeSample), which gives the tone of one grey in each frame, at 30 a second. */
  function startWatching() {
    const follower = createLevelFollower();
    let now = 0;
    return (seconds, takeSample) =>
      Array.from({ length: 30 * seconds }, () => {
        follower.follow(takeSample, (now += 1000 / 30));
        return printerOf(follower.levels())(GREY)[1];
      });
  }
  const largestStep = (tones) => Math.max(...tones.slice(1).map((tone, at) => Math.abs(tone - tones[at])));

  test("the first frame is already right, and a new one is reached smoothly in a second", () => {
    const [first, next] = [0, -2].map((stops) => stripOf("orange", "holder", { stops }).sample);
    const watch = startWatching();
    const tones = [...watch(1, first), ...watch(1, next)];
    const [wanted] = startWatching()(1, next);
    expect(Math.abs(tones[0] - GREYS[2].value)).toBeLessThan(15);
    expect(wanted - tones[0]).toBeGreaterThan(80);
    expect((tones.at(-1) - tones[0]) / (wanted - tones[0])).toBeGreaterThan(0.93);
    expect(largestStep(tones)).toBeLessThan((wanted - tones[0]) / 6);
  });

  test("a shaking hand does not make the picture flicker, and only a few frames are sampled", () => {
    let shakes = 0;
    const shaken = () =>
      stripOf("orange", "table", { shiftMm: 2 * Math.sin(++shakes), tilt: 0.04 * Math.cos(2 * shakes) }).sample();
    expect(largestStep(startWatching()(5, shaken))).toBeLessThan(0.5);
    expect(shakes).toBeLessThanOrEqual(25);
  });

  test("one stray reading is ignored", () => {
    const [steady, stray] = [0, -2].map((stops) => stripOf("orange", "holder", { stops }).sample);
    let readings = 0;
    expect(largestStep(startWatching()(2, () => (++readings === 4 ? stray() : steady())))).toBe(0);
  });

  test.each([
    ["bare light table", [250, 252, 255]],
    ["darkness", [0, 0, 0]],
    ["a holder", [22, 22, 25]],
  ])("the levels hold while the camera passes over %s", (_, colour) => {
    const watch = startWatching();
    const [before] = watch(1, stripOf("orange", "holder").sample);
    expect(watch(2, () => sampleOf(() => colour)).at(-1)).toBe(before);
  });
});
