import { expect } from "@playwright/test";
import { control, openApp, tap } from "../../dev/browser/drive";
import { cameraReady, loseGraphics, takePhotos, twoFingers } from "../../dev/browser/driveCamera";
import { negativeVideo } from "../../dev/browser/videos";
import { GREYS, negative, withGreyCard } from "../../dev/film/negative";
import { averageAround, castOf } from "../support/applyColour";
import { bytesOf, largestGap, pixelsOf, test } from "./filmedTest";

const CAMERA = { width: 960, height: 1280 };
const SCREEN = { width: 390, height: 844 };

/** Where a pixel of the camera lies in an image that is centred on it and `scale` times its size. */
const placeIn = ({ width, height }, [x, y], scale, mirror) => [
  width / 2 + (x - CAMERA.width / 2) * (mirror ? -scale : scale),
  height / 2 + (y - CAMERA.height / 2) * scale,
];

/** The colours at some pixels of the camera, on the screen and in a new photo. */
async function liveAndSaved(page, places, { zoom = 1, mirror } = {}) {
  const screen = await pixelsOf(page, await page.screenshot());
  const photo = await pixelsOf(page, await bytesOf((await takePhotos(page))[0]));
  const coloursIn = (image, scale) =>
    places.map((place) => averageAround(image.at, placeIn(image, place, scale, mirror), 9 * scale));
  return { live: coloursIn(screen, (zoom * SCREEN.height) / CAMERA.height), saved: coloursIn(photo, 1), photo };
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
    test("gives neutral greys, the same live and saved, and a black base once that is tapped", async ({ page }) => {
      expect(await page.getByTestId("live-view").boundingBox()).toMatchObject(SCREEN);
      const { live, saved, photo } = await liveAndSaved(page, greys);
      expect(photo).toMatchObject(CAMERA);
      expect(largestGap(live, saved)).toBeLessThanOrEqual(3);
      expect(largestGap(saved, TRUE_GREYS)).toBeLessThan(20);
      expect(Math.max(...saved.map(castOf))).toBeLessThan(20);

      const clearFilm = placeOf(0.8, -0.028);
      await page.touchscreen.tap(...placeIn(SCREEN, clearFilm, SCREEN.height / CAMERA.height));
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

filming("pink", "table", (greys) => {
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
    expect(await page.getByText(/^That is|^Film base set/).count()).toBe(0);
  });

  test("cannot be saved from a plain preview, and comes back on a retry", async ({ page }) => {
    await loseGraphics(page);
    await expect(control(page, "Shutter")).toHaveCount(0);
    await tap(page, /^Plain preview/);
    await cameraReady(page);
    expect(largestGap((await liveAndSaved(page, greys)).saved, TRUE_GREYS)).toBeLessThan(20);
  });
});
