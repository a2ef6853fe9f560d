import { act, screen } from "@testing-library/react-native";
import { GREYS, negative, withGreyCard } from "../../dev/film/negative";
import { fakeCameraKit, feed, holdUp, PHONES } from "../fakes/fakeCameraKit";
import { applyColour, averageAround, castOf } from "../support/applyColour";
import { control, restartApp, result, tap } from "../support/driveApp";
import { gesture, layOut, openCamera, pinch, pressShutter, STAGE, styleOf } from "../support/driveCamera";
import { readTags } from "../support/readTags";

// At 1× this picture is 390 × 520, in the middle of the 390 × 600 stage.
const POINTS_PER_PIXEL = 390 / 900;
const CAMERA = { width: 900, height: 1200 };
const stripOf = (more) => negative(CAMERA, { stock: "orange", surround: "table", picture: withGreyCard, ...more });
const STRIP = stripOf();
const ON_GREY = STRIP.placeOf(GREYS[2].u, GREYS[2].v);
const GREY = averageAround(STRIP.seenAt, ON_GREY);
const BETWEEN_FRAMES = STRIP.placeOf(0.9, -0.028);
const MASK = "Orange mask compensation";

/** Draws a second of frames, and returns the colour of the last. */
async function film(read = STRIP.sample) {
  let colour;
  for (let frame = 0; frame < 30; frame++) {
    await act(async () => {
      jest.advanceTimersByTime(33);
      colour = feed().look.colourFor(read);
    });
  }
  return colour;
}

const shownGrey = async (read) => applyColour(await film(read), GREY);
const tapPicture = ([x, y]) => gesture("Tap", "onEnd", { x: x * POINTS_PER_PIXEL, y: y * POINTS_PER_PIXEL + 40 });
const offers = () => screen.queryAllByText(/^Use as/).map(({ props }) => props.children);
const report = (news) => act(async () => feed().onReport(news));

async function pick(place, use, read) {
  await tapPicture(place);
  await film(read);
  await tap(`Use as ${use}`);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("from Home, a colour negative is a neutral positive at once, and the whole picture is saved as shown", async () => {
  const { kit } = await openCamera("/", { stored: { settings: { geotag: true } } });
  await tap(/^Negative Camera/);
  await layOut();
  expect([result("film-label"), result("zoom-label")]).toEqual(["Colour", "1×"]);
  expect(control(MASK)).toBeChecked();
  const colour = await film();
  for (const value of applyColour(colour, GREY)) expect(Math.abs(value - 130)).toBeLessThan(15);
  await pressShutter(10);
  expect(kit.saved).toHaveLength(10);
  expect(kit.saved[9]).toMatchObject({ colour, mirror: undefined, crop: { x: 0, y: 0, width: 3000, height: 4000 } });
  expect(await readTags(kit.saved[9].jpeg)).toMatchObject({ Software: "Swingback", GPSLatitudeRef: "S" });
});

test("without compensation it is a plain inversion, and B&W is levelled and exactly neutral regardless", async () => {
  await openCamera("/negative");
  await tap(MASK);
  expect(applyColour(await film(), [200, 100, 40]).map(Math.round)).toEqual([55, 155, 215]);
  expect(control("Lock levels")).toBeDisabled();
  await tap(/^Film:/);
  const grey = await shownGrey();
  expect(castOf(grey)).toBe(0);
  expect(Math.abs(grey[0] - 130)).toBeLessThan(15);
  expect(screen.queryByRole("switch", { name: MASK })).toBeNull();
});

test.each(
  [
    ["bw", "colour", "B&W"],
    ["%20B%26W", "colour", "B&W"],
    ["colour", "bw", "Colour"],
    ["Color", "bw", "Colour"],
    ["slide", "bw", "B&W", true],
    ["bw&film=colour", "colour", "Colour", true],
  ].map(([asked, last, label, refused = false]) => ({ asked, last, label, refused })),
)("film=$asked, after $last, opens on $label", async ({ asked, last, label, refused }) => {
  await openCamera(`/negative?film=${asked}`, { stored: { settings: { negativeFilm: last } } });
  expect([result("film-label"), Boolean(screen.queryByText(/^The link’s film/))]).toEqual([label, refused]);
  await tap(/^Film:/);
  expect(result("film-label")).not.toBe(label);
});

test("the kind of film and the mirror are remembered", async () => {
  const devices = await openCamera("/negative");
  await tap(/^Film:/);
  await tap("Mirror");
  await restartApp("/negative", devices);
  expect(result("film-label")).toBe("B&W");
  expect(control("Mirror")).toBeChecked();
});

test("locked levels ignore a new frame until they are unlocked", async () => {
  await openCamera("/negative");
  const denser = stripOf({ stops: 1 }).sample;
  const before = await shownGrey();
  await tap("Lock levels");
  expect(await shownGrey(denser)).toEqual(before);
  await tap("Lock levels");
  expect((await shownGrey(denser))[1]).toBeLessThan(before[1] - 20);
});

test("picking clear film makes it black, whatever the levels were, until that is undone", async () => {
  await openCamera("/negative");
  await film();
  await tap("Lock levels");
  const { sample, seenAt } = stripOf({ stock: "brown" });
  const shownBase = async () => Math.max(...applyColour(await film(sample), averageAround(seenAt, BETWEEN_FRAMES)));
  const milky = await shownBase();
  expect(milky).toBeGreaterThan(15);
  await pick(BETWEEN_FRAMES, "film base", sample);
  expect(await shownBase()).toBeLessThan(2);
  await tap(/^Film base set/);
  expect(await shownBase()).toBe(milky);
});

test("a picked grey is neutral, live and saved, until that is undone", async () => {
  const { kit } = await openCamera("/negative");
  const picture = (u, v) => withGreyCard(u, v).map((value, channel) => value * (v > 0.6 ? 1 - channel / 8 : 1));
  const { sample, seenAt } = stripOf({ picture });
  const card = averageAround(seenAt, ON_GREY);
  const automatic = await film(sample);
  expect(castOf(applyColour(automatic, card))).toBeGreaterThan(20);
  await pick(ON_GREY, "grey", sample);
  const colour = await film(sample);
  expect(castOf(applyColour(colour, card))).toBeLessThan(4);
  await pressShutter();
  expect(kit.saved[0].colour).toEqual(colour);
  await tap(/^Grey set/);
  expect(await film(sample)).toEqual(automatic);
});

test("a tap alone changes nothing: it offers what the spot can be, or says why not, for a few seconds", async () => {
  await openCamera("/negative");
  const automatic = await film();
  expect(screen.getByText("Clear film looks black here")).toBeOnTheScreen();
  await tapPicture([100, 600]);
  await film();
  expect(screen.getByText(/^That is bare light/)).toBeOnTheScreen();
  for (const [place, wanted] of [
    [BETWEEN_FRAMES, ["Use as film base"]],
    [[450, -40], []],
    [ON_GREY, ["Use as grey"]],
  ]) {
    await tapPicture(place);
    expect([await film(), offers()]).toEqual([automatic, wanted]);
  }
  await act(async () => jest.advanceTimersByTime(8000));
  expect([await film(), offers(), screen.queryByTestId("tapped-spot")]).toEqual([automatic, [], null]);
  expect(control("Reset")).toBeDisabled();
});

test("the second half of a double tap cannot pick", async () => {
  await openCamera("/negative");
  await tapPicture(BETWEEN_FRAMES);
  await act(async () => void feed().look.colourFor(STRIP.sample));
  expect(control("Use as film base")).toBeDisabled();
});

test("a change of film clears the base, the grey and the lock, and the very next frame is right", async () => {
  await openCamera("/negative");
  await pick(BETWEEN_FRAMES, "film base");
  await pick(ON_GREY, "grey");
  await tap("Lock levels");
  await tapPicture(BETWEEN_FRAMES);
  await film();
  await tap(/^Film:/);
  const { sample, seenAt } = stripOf({ stock: "silver" });
  const [grey] = applyColour(feed().look.colourFor(sample), averageAround(seenAt, ON_GREY));
  expect(Math.abs(grey - 130)).toBeLessThan(15);
  expect(screen.queryByText(/^Use as| set$/)).toBeNull();
  expect(control("Lock levels")).not.toBeChecked();
  expect(control("Reset")).toBeDisabled();
  await tapPicture(ON_GREY);
  await film(sample);
  expect(screen.getByText("That is not clear film")).toBeOnTheScreen();
});

test.each([
  [0, { x: 0.5 + 100 / 780, y: 0.5 - 200 / 1040 }],
  [1, { x: 0.5 - 100 / 780, y: 0.5 + 200 / 1040 }],
])("mirrored and at 2×, after %i turns, a tap reads the film under the finger", async (turns, { x, y }) => {
  await openCamera("/negative");
  await report({ turns });
  for (const name of ["Mirror", /^Zoom:/, "Lock levels"]) await tap(name);
  await gesture("Tap", "onEnd", { x: STAGE.width / 2 - 100, y: STAGE.height / 2 - 200 });
  const read = jest.fn(STRIP.sample);
  await film(read);
  expect(read.mock.calls).toMatchObject([[{ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) }]]);
  expect(styleOf("tapped-spot")).toMatchObject({ left: expect.closeTo(95), top: expect.closeTo(60) });
});

test("brightness goes by thirds of a stop to two stops, and Reset undoes every adjustment", async () => {
  await openCamera("/negative");
  expect(control("Reset")).toBeDisabled();
  const before = await shownGrey();
  for (let third = 0; third < 3; third++) await tap("Brighter");
  expect(screen.getByLabelText("Brightness +1")).toBeOnTheScreen();
  expect(((await shownGrey())[1] / before[1]) ** 2.2).toBeCloseTo(2);
  await gesture("Pan", "onUpdate", { x: -50 });
  expect(screen.getByLabelText("Brightness −2")).toBeOnTheScreen();
  expect(control("Darker")).toBeDisabled();
  for (const name of [/^Zoom:/, "Lock levels", MASK, "Reset"]) await tap(name);
  expect([await shownGrey(), result("zoom-label")]).toEqual([before, "1×"]);
});

test("at each step of the loupe the photo is what is shown, and a pinch stops at 1× and 8×", async () => {
  const { kit } = await openCamera("/negative");
  for (const zoom of [1, 2, 4, 1]) {
    expect(result("zoom-label")).toBe(`${zoom}×`);
    expect(feed().look.source).toEqual({ width: 1 / zoom, height: 1 / zoom });
    await pressShutter();
    expect(kit.saved.at(-1).crop).toMatchObject({ width: 3000 / zoom, height: 4000 / zoom });
    await tap(/^Zoom:/);
  }
  await pinch(0.1);
  expect(feed().look.source.width).toBeCloseTo(1);
  await pinch(100);
  expect(result("zoom-label")).toBe("8×");
});

test("each press keeps the colour, mirror and zoom of its moment, on the main camera at 2× at most", async () => {
  const kit = fakeCameraKit(PHONES.triple.map((camera) => ({ ...camera, maxZoom: 10 })));
  await openCamera("/negative", { kit });
  const release = holdUp(kit.expose);
  const first = await film();
  await pressShutter();
  for (const name of ["Mirror", "Brighter", /^Film:/]) await tap(name);
  await pinch(5);
  const second = await film();
  await pressShutter();
  await tap("Reset");
  await tap("Back");
  await act(release);
  expect(kit.saved).toMatchObject([
    { picture: { opticId: "main" }, colour: first, mirror: undefined, crop: { width: 3000, height: 4000 } },
    {
      picture: { opticId: "main×2" },
      colour: second,
      mirror: "x",
      crop: { x: 900, y: 1200, width: 1200, height: 1600 },
    },
  ]);
});

test("held sideways, the mirror still swaps left and right", async () => {
  const { kit } = await openCamera("/negative");
  kit.pictureSize = { width: 4000, height: 3000 };
  await report({ turns: 1 });
  await tap("Mirror");
  await pressShutter();
  expect([feed().look.mirror, kit.saved[0].mirror]).toEqual(["y", "x"]);
});

test("a plain preview says so and has no shutter, until a retry works", async () => {
  await openCamera("/negative");
  await report({ plain: true });
  expect(screen.queryByRole("button", { name: "Shutter" })).toBeNull();
  await tap(/^Plain preview/);
  expect(control("Shutter")).toBeEnabled();
});

test("a refused camera and a refused gallery each say so", async () => {
  const kit = fakeCameraKit();
  kit.cameraPermission.ask.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  kit.gallery.ask.mockResolvedValue({ granted: false });
  await openCamera("/negative", { kit });
  expect(control("Open settings")).toBeOnTheScreen();
  await tap("Ask again");
  await layOut();
  await pressShutter();
  expect(screen.getByText("Photo not saved")).toBeOnTheScreen();
});
