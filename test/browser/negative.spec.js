import { expect } from "@playwright/test";
import { control, openApp, tap } from "../../dev/browser/drive";
import { cameraReady, loseGraphics, takePhotos, twoFingers } from "../../dev/browser/driveCamera";
import { negativeVideo } from "../../dev/browser/videos";
import { GREYS, negative, withGreyCard } from "../../dev/film/negative";
import { averageAround, castOf } from "../support/applyColour";
import { bytesOf, largestGap, pixelsOf, test } from "./filmedTest";

const CAMERA = { width: 960, height: 1280 };
const PANE = { width: 390, height: 520 };

/** Where a pixel of the camera lies in an image that is centred on it and `scale` times its size. */
const placeIn = ({ width, height }, [x, y], scale, mirror) => [
  width / 2 + (x - CAMERA.width / 2) * (mirror ? -scale : scale),
  height / 2 + (y - CAMERA.height / 2) * scale,
];

/** The live view, without what lies over it, and a new photo. */
async function screenAndPhoto(page) {
  const style = "[role=button], [aria-live] { visibility: hidden }";
  const screen = await pixelsOf(page, await page.getByTestId("live-view").screenshot({ style }));
  return { screen, photo: await pixelsOf(page, await bytesOf((await takePhotos(page))[0])) };
}

async function pick(page, place, use) {
  const pane = await page.getByTestId("live-view").boundingBox();
  const [x, y] = placeIn(pane, place, pane.height / CAMERA.height);
  await page.touchscreen.tap(pane.x + x, pane.y + y);
  await tap(page, `Use as ${use}`);
}

/** The colours at some pixels of the camera, on the screen and in a new photo. */
async function liveAndSaved(page, places, { zoom = 1, mirror } = {}) {
  const { screen, photo } = await screenAndPhoto(page);
  const coloursIn = (image, scale) =>
    places.map((place) => averageAround(image.at, placeIn(image, place, scale, mirror), 9 * scale));
  return { live: coloursIn(screen, (zoom * PANE.height) / CAMERA.height), saved: coloursIn(photo, 1), photo };
}

function filming(stock, surround, tests) {
  // Slid along until its grey card is in the middle, clear of the controls.
  const strip = { stock, surround, picture: withGreyCard, shiftMm: 8 };
  const { placeOf } = negative(CAMERA, strip);
  test.describe(`a negative on ${stock} film with ${surround}`, () => {
    test.use({ filming: { video: () => negativeVideo(strip, CAMERA) } });
    test.beforeEach(async ({ page }) => {
      await openApp(page, "/negative");
      await cameraReady(page);
    });
    tests(
      GREYS.map(({ u, v }) => placeOf(u, v)),
      placeOf,
    );
  });
}

const TRUE_GREYS = GREYS.map(({ value }) => [value, value, value]);

for (const [stock, surround] of [
  ["orange", "holder"],
  ["brown", "table"],
  ["maskless", "grey holder"],
]) {
  filming(stock, surround, (greys, placeOf) => {
    test("gives neutral greys, the same live and saved, and a black base once that is picked", async ({ page }) => {
      const { live, saved, photo } = await liveAndSaved(page, greys);
      expect(photo).toMatchObject(CAMERA);
      expect(largestGap(live, saved)).toBeLessThanOrEqual(3);
      expect(largestGap(saved, TRUE_GREYS)).toBeLessThan(20);
      expect(Math.max(...saved.map(castOf))).toBeLessThan(15);

      const clearFilm = placeOf(0.8, -0.028);
      await pick(page, clearFilm, "film base");
      await page.getByText("Film base set").waitFor();
      const base = await liveAndSaved(page, [clearFilm]);
      expect(Math.max(...base.live[0], ...base.saved[0])).toBeLessThan(2);
    });
  });
}

filming("stained", "holder", (greys) => {
  test("is exactly neutral in B&W", async ({ page }) => {
    await tap(page, /^Film:/);
    await expect(async () => {
      const { live, saved } = await liveAndSaved(page, greys);
      expect(Math.max(...[...live, ...saved].map(castOf))).toBe(0);
      expect(largestGap(live, saved)).toBeLessThanOrEqual(3);
      expect(largestGap(saved, TRUE_GREYS)).toBeLessThan(20);
    }).toPass({ timeout: 20000 });
  });
});

/** The mean difference between two images, edge to edge, after the second is magnified by `scale`. */
function misfit(first, second, scale) {
  const shares = Array.from({ length: 60 }, (_, step) => (step - 29.5) / 62);
  const greenAt = ({ at, width, height }, across, down) =>
    averageAround(at, [width * (0.5 + across), height * (0.5 + down)], width / 130)[1];
  const gaps = shares.flatMap((across) =>
    shares.map((down) => Math.abs(greenAt(first, across, down) - greenAt(second, across / scale, down / scale))),
  );
  return gaps.reduce((sum, gap) => sum + gap) / gaps.length;
}

filming("pink", "table", (greys, placeOf) => {
  test("is saved exactly as it is framed, at 1×, 2× and 4×, with none of it under the dock", async ({ page }) => {
    const pane = await page.getByTestId("live-view").boundingBox();
    expect(pane).toMatchObject({ x: 0, ...PANE });
    expect(pane.y).toBeGreaterThanOrEqual(0);
    expect(pane.y + pane.height).toBeLessThanOrEqual((await control(page, "Darker").boundingBox()).y);
    await tap(page, "Lock levels");
    for (const zoom of [1, 2, 4]) {
      await expect(async () => {
        const { screen, photo } = await screenAndPhoto(page);
        expect([photo.width, photo.height]).toEqual([CAMERA.width / zoom, CAMERA.height / zoom]);
        const [exact, ...onePercentOff] = [1, 0.99, 1.01].map((scale) => misfit(screen, photo, scale));
        expect(exact).toBeLessThan(Math.min(3, ...onePercentOff));
      }).toPass({ timeout: 20000 });
      await tap(page, /^Zoom:/);
    }
  });

  test("prints a picked grey neutral, live and saved", async ({ page }) => {
    const paleSky = placeOf(0.2, 0.57);
    expect(castOf((await liveAndSaved(page, [paleSky])).saved[0])).toBeGreaterThan(15);
    await pick(page, paleSky, "grey");
    await expect(async () => {
      const { live, saved } = await liveAndSaved(page, [paleSky, ...greys]);
      expect(largestGap(live, saved)).toBeLessThanOrEqual(3);
      expect(castOf(saved[0])).toBeLessThan(5);
    }).toPass({ timeout: 20000 });
  });

  test("is saved mirrored, brightened and magnified as it was shown", async ({ page }) => {
    const before = await liveAndSaved(page, greys);
    for (const name of ["Lock levels", "Mirror", "Darker", "Darker", "Darker", /^Zoom:/]) await tap(page, name);
    const aStopDarker = before.saved.map((grey) => grey.map((value) => value * 0.5 ** (1 / 2.2)));
    await expect(async () => {
      const { live, saved, photo } = await liveAndSaved(page, greys, { zoom: 2, mirror: true });
      expect(photo).toMatchObject({ width: 480, height: 640 });
      expect(largestGap(live, saved)).toBeLessThanOrEqual(3);
      expect(largestGap(saved, aStopDarker)).toBeLessThanOrEqual(3);
    }).toPass({ timeout: 20000 });
  });

  test("takes a pinch as a loupe and a drag as brightness, and neither as a tap", async ({ page }) => {
    const fingers = await twoFingers(page, 60);
    for (let spread = 70; spread <= 300; spread += 10) await fingers.spread(spread);
    await fingers.lift();
    await expect(page.getByTestId("zoom-label")).toHaveText(/^[2-5]/);
    await page.getByLabel("Brightness 0").dragTo(control(page, "Brighter"), { steps: 5 });
    await expect(page.getByLabel("Brightness +2")).toBeVisible();
    expect(await page.getByText(/^That is|^Use as/).count()).toBe(0);
  });

  test("cannot be saved from a plain preview, and comes back on a retry", async ({ page }) => {
    await loseGraphics(page);
    await expect(control(page, "Shutter")).toHaveCount(0);
    await tap(page, /^Plain preview/);
    await cameraReady(page);
    expect(largestGap((await liveAndSaved(page, greys)).saved, TRUE_GREYS)).toBeLessThan(20);
  });
});
