import { expect } from "@playwright/test";
import { control, openApp, tap } from "../../dev/browser/drive";
import { takePhotos } from "../../dev/browser/driveCamera";
import { chartVideo } from "../../dev/browser/videos";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { readTags } from "../support/readTags";
import { bytesOf, pixelsOf, test } from "./filmedTest";

const SQUARE = "/viewfinder?format=6x6&focal=80";
const GEOTAGGING = { settings: { geotag: true } };

const tagsOfNextPhoto = async (page) => readTags(await bytesOf((await takePhotos(page))[0]));
const labels = (page) => page.getByTestId(/^(format|focal)-label$/);

test.use({ filming: { video: chartVideo } });

test("check 9: a tap on each label moves it on", async ({ page }) => {
  await openApp(page, "/viewfinder", SAMPLE_KIT);
  await expect(labels(page)).toHaveText(["4×5 in", "90 mm"]);
  await page.getByTestId("focal-label").tap();
  await page.getByTestId("format-label").tap();
  await expect(labels(page)).toHaveText(["5×7 in", "150 mm"]);
});

test("check 10: ten quick presses give ten cropped photos", async ({ page }) => {
  await openApp(page, SQUARE);
  for (const download of await takePhotos(page, 10)) {
    expect(await pixelsOf(page, await bytesOf(download))).toMatchObject({ width: 673, height: 673 });
  }
  await expect(page.getByTestId("pending-count")).toHaveCount(0);
});

test("check 11: with location denied, photos are saved without it and the toast shows once", async ({ page }) => {
  await openApp(page, SQUARE, GEOTAGGING);
  const toast = page.getByText(/^Location unavailable/);
  const [tags] = await Promise.all([tagsOfNextPhoto(page), toast.waitFor()]);
  expect(tags).not.toHaveProperty("GPSLatitude");
  await expect(toast).toHaveCount(0);
  await tagsOfNextPhoto(page);
  expect(await toast.count()).toBe(0);
});

test("check 12: a fresh install shows the normal lens, and loads no camera code until asked", async ({ page }) => {
  const scripts = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text()));
  const libraries = ["PinchGestureHandler", "useSharedValue", "requestCameraPermissionsAsync", "GPSLatitudeRef"];
  const loaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return libraries.filter((name) => code.includes(name));
  };
  await openApp(page, "/");
  await control(page, /^Viewfinder/).waitFor();
  expect(await loaded()).toEqual([]);
  await tap(page, /^Viewfinder/);
  await expect(labels(page)).toHaveText(["4×5 in", "153 mm"]);
  await expect(control(page, "Add lenses")).toBeVisible();
  expect(await loaded()).toEqual(libraries);
});

test("a photo carries its format, lens, time and place", async ({ page, context }) => {
  await context.grantPermissions(["camera", "geolocation"]);
  await context.setGeolocation({ latitude: -1.4558, longitude: -48.5039 });
  await openApp(page, SQUARE, GEOTAGGING);
  const tags = await tagsOfNextPhoto(page);
  expect(tags).toMatchObject({
    meta: { formatId: "6x6", focalMm: 80 },
    FocalLength: 80,
    FocalLengthIn35mmFormat: 44,
    GPSLatitudeRef: "S",
    GPSLongitudeRef: "W",
    latitude: expect.closeTo(-1.4558, 6),
    longitude: expect.closeTo(-48.5039, 6),
  });
  expect(Math.abs(Date.now() - tags.DateTimeOriginal)).toBeLessThan(60000);
});

for (const [way, leave] of [
  ["Back", (page) => tap(page, "Back")],
  ["the browser's back button", (page) => page.goBack()],
]) {
  test(`100 presses give 100 photos though the screen is left by ${way}, and the camera then stops`, async ({
    page,
  }) => {
    await openApp(page, "/");
    await tap(page, /^Viewfinder/);
    await page.getByTestId("frame").waitFor();
    const stream = await page.evaluateHandle(() => document.querySelector("video").srcObject);
    const downloads = await takePhotos(page, 100, () => leave(page));
    expect(new Set(downloads.map((download) => download.suggestedFilename())).size).toBe(100);
    await expect(control(page, "Settings")).toBeVisible();
    await expect(page).toHaveURL("/");
    expect(await stream.evaluate(({ active }) => active)).toBe(false);
  });
}

test("a refused camera says so, and starts once it is allowed", async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, SQUARE);
  await tap(page, "Open settings");
  await expect(page.getByText(/open Site settings from the icon beside the address/)).toBeVisible();
  await context.grantPermissions(["camera"]);
  await tap(page, "Ask again");
  await expect(control(page, "Shutter")).toBeEnabled();
});

for (const [when, permissions] of [
  ["once it is allowed", ["camera"]],
  ["while it is being asked for", null],
]) {
  test(`a camera that never answers ${when} says so`, async ({ page, context }) => {
    if (!permissions) await context.clearPermissions();
    await page.addInitScript(() => (navigator.mediaDevices.getUserMedia = () => new Promise(() => {})));
    await openApp(page, SQUARE);
    await expect(page.getByText("The camera did not start")).toBeVisible();
    await expect(control(page, "Try again")).toBeVisible();
  });
}
