import fc from "fast-check";
import { createLevelFollower } from "#photography/negative/levelFollower";
import { measureLevels, PLAIN_INVERSION } from "#photography/negative/levels";
import { printColour, readSpot } from "#photography/negative/printing";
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
  const { colour: base, uses } = readSpot(
    sampleOf(() => clearFilm),
    levels,
  );
  expect(uses).toEqual(["base"]);
  for (const stops of [-2, 0, 2]) expect(Math.max(...printerOf(levels, { base, stops })(clearFilm))).toBeCloseTo(0);
  expect(Math.min(...printerOf(levels, { base })(clearFilm.map((value) => value - 2)))).toBeGreaterThan(0);
});

const greyCasts = (strip, print) => GREYS.map(({ u, v }) => castOf(print(seenAt(strip, u, v))));
const raisedTo = (powers) => (u, v) => withGreyCard(u, v).map((value, at) => 255 * (value / 255) ** powers[at]);

// Black and white stay neutral under a power, so the two ends show none of this.
test.each([
  ["violet", [0.9, 1, 0.8]],
  ["green", [1, 0.8, 1]],
  ["cyan", [1.25, 1, 1]],
])("film whose mid-tones alone lean %s loses over a third of that cast", (_, powers) => {
  const picture = raisedTo(powers);
  const strip = stripOf("orange", "holder", { picture });
  const [, , middle] = greyCasts(strip, printerOf(measureLevels(strip.sample())));
  expect(middle).toBeLessThan((2 / 3) * castOf(picture(GREYS[2].u, GREYS[2].v)));
});

test.each([
  ["yellow", [250, 200, 20]],
  ["red", [220, 30, 30]],
  ["green", [50, 150, 40]],
  ["blue", [50, 120, 250]],
])("with no base in view and half the scene %s, that colour stays and greys are grey", (_, paint) => {
  const picture = (u, v) => (v > 0.15 && v < 0.6 ? paint.map((value) => value * (1 - u / 2)) : withGreyCard(u, v));
  const strip = stripOf("orange", "none", { picture });
  const print = printerOf(measureLevels(strip.sample()));
  expect(Math.max(...greyCasts(strip, print))).toBeLessThanOrEqual(14);
  expect(castOf(print(seenAt(strip, 0.5, 0.4)))).toBeGreaterThan(0.8 * castOf(picture(0.5, 0.4)));
});

test.each(GREYS)("in warm light, a picked grey of $value prints neutral and as light as before", ({ u, v }) => {
  const picture = (...at) => withGreyCard(...at).map((value, channel) => value * (at[1] > 0.6 ? 1 - channel / 6 : 1));
  const strip = stripOf("orange", "holder", { picture });
  const levels = measureLevels(strip.sample());
  const grey = seenAt(strip, u, v);
  const [red, green, blue] = printerOf(levels)(grey);
  expect(red - blue).toBeGreaterThan(5);
  for (const stops of [-2, 0, 1]) expect(castOf(printerOf(levels, { grey, stops })(grey))).toBeCloseTo(0);
  expect(printerOf(levels, { grey })(grey)[1]).toBeCloseTo(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  expect(Math.max(...printerOf(levels, { grey })(levels.clear))).toBeCloseTo(0);
});

test("whatever is seen and picked, the colour is plain data and denser film prints lighter", () => {
  const colour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
  fc.assert(
    fc.property(
      fc.array(colour, { minLength: 1 }),
      fc.integer({ min: 1, max: 900 }),
      fc.record({ base: fc.option(colour), grey: fc.option(colour), stops: fc.integer({ min: -2, max: 2 }) }),
      (colours, run, choices) => {
        const sample = sampleOf((cell) => colours[Math.floor(cell / run) % colours.length]);
        const { matrix, bends } = printColour(measureLevels(sample, choices.base) ?? PLAIN_INVERSION, choices);
        expect([...matrix, ...bends].every(Number.isFinite)).toBe(true);
        expect(Math.max(matrix[0], matrix[6], matrix[12])).toBeLessThan(0);
        expect(Math.max(...bends)).toBeLessThan(1);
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
