import { expect } from "@playwright/test";
import { openApp, tap, type } from "../../dev/browser/drive";
import { takePhotos, twoFingers } from "../../dev/browser/driveCamera";
import { CHART_COLOURS, CHART_SQUARE, chartVideo } from "../../dev/browser/videos";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { bytesOf, largestGap, pixelsOf, test } from "./filmedTest";

const SIDEWAYS = { width: 1280, height: 960 };
const UPRIGHT = { width: 960, height: 1280 };
// Clear of the frame's own white line, and of the seams between the chart's colours.
const INSET = 4;

/** The share of the camera's picture that an image holds, judged only by how large the chart's square is in it. */
function shareIn({ width, height, at }, camera) {
  const whiteness = (colour) => Math.min(1, Math.max(0, (Math.min(...colour) - 60) / 175));
  const run = (length, colourAt) =>
    Array.from({ length: length - 2 * INSET }, (_, step) => whiteness(colourAt(step + INSET))).reduce(
      (sum, next) => sum + next,
    );
  const square = CHART_SQUARE * Math.min(camera.width, camera.height);
  return [
    (width / run(width, (x) => at(x, height / 2 - INSET))) * (square / camera.width),
    (height / run(height, (y) => at(width / 2 - INSET, y))) * (square / camera.height),
  ];
}

const cornersOf = ({ width, height, at }) =>
  [INSET, height - INSET].flatMap((y) => [INSET, width - INSET].map((x) => at(x, y)));

async function savedAndLive(page) {
  const [download] = await takePhotos(page);
  return [
    await pixelsOf(page, await bytesOf(download)),
    await pixelsOf(page, await page.getByTestId("frame").screenshot()),
  ];
}

async function expectShare(page, camera, expected) {
  for (const image of await savedAndLive(page)) {
    shareIn(image, camera).forEach((share, side) => expect(Math.abs(share / expected[side] - 1)).toBeLessThan(0.01));
    expect(largestGap(cornersOf(image), CHART_COLOURS)).toBeLessThan(25);
  }
}

for (const [camera, query, share, { turn, tooWide } = {}] of [
  [SIDEWAYS, "format=6x6&focal=80", [0.526, 0.701]],
  [SIDEWAYS, "format=4x5&focal=150", [0.601, 0.634]],
  [SIDEWAYS, "format=6x17&focal=120", [1, 0.467], { tooWide: true }],
  [UPRIGHT, "format=6x6&focal=80", [0.701, 0.526]],
  [UPRIGHT, "format=4x5&focal=150", [0.634, 0.601], { turn: true }],
]) {
  test.describe(() => {
    test.use({ filming: { video: () => chartVideo(camera) } });
    test(`${query} shows and saves ${share.join(" × ")} of a ${camera.width}×${camera.height} camera`, async ({
      page,
    }) => {
      await openApp(page, `/viewfinder?${query}`);
      if (turn) await tap(page, "Turn frame");
      await expectShare(page, camera, share);
      await expect(page.getByText("Wider than device")).toHaveCount(tooWide ? 1 : 0);
    });
  });
}

// Wide enough that one pixel of a screenshot is well under 1% of a panoramic frame.
test.use({ viewport: { width: 720, height: 1000 }, filming: { video: () => chartVideo(UPRIGHT) } });

test("mono is neutral, and is saved as it is shown", async ({ page }) => {
  await openApp(page, "/viewfinder");
  await tap(page, "Mono");
  const [saved, live] = (await savedAndLive(page)).map(cornersOf);
  for (const [red, ...others] of [...saved, ...live]) expect(others).toEqual([red, red]);
  expect(largestGap(saved, live)).toBeLessThanOrEqual(3);
  expect(saved[1][0] - saved[2][0]).toBeGreaterThan(30);
});

test("when the shader fails, the plain preview says so, and frames just as truly", async ({ page }) => {
  await page.addInitScript(() => (WebGLRenderingContext.prototype.linkProgram = () => {}));
  await openApp(page, "/viewfinder?format=6x6&focal=80");
  await expect(page.getByText("Plain preview")).toBeVisible();
  await expectShare(page, UPRIGHT, [0.701, 0.526]);
});

test("two fingers change the focal length, which settles on a lens", async ({ page }) => {
  await openApp(page, "/viewfinder?set=field&focal=150", SAMPLE_KIT);
  const fingers = await twoFingers(page, 100);
  const label = page.getByTestId("focal-label");
  const seen = new Set();
  for (let spread = 104; spread < 300 && !/^29\d/.test([...seen].at(-1)); spread += 2) {
    await fingers.spread(spread);
    seen.add(await label.textContent());
  }
  expect(seen.size).toBeGreaterThan(20);
  expect(await page.evaluate(() => JSON.parse(localStorage.getItem("left.viewfinder")).framing.focalMm)).toBe(150);
  await fingers.lift();
  await expect(label).toHaveText("300 mm");
});

test("a camera calibrated by dragging the lines frames by its measured angle", async ({ page }) => {
  await openApp(page, "/viewfinder?format=6x6&focal=80");
  await tap(page, /^Approximate/);
  await type(page, "Width", "80");
  await type(page, "Distance", "200");
  await expect(page.getByTestId("calibrated-equivalent")).toBeVisible();
  const { x, y, width } = await page.getByTestId("live-view").last().boundingBox();
  await page.mouse.move(x + width / 4, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + (width * (1 - CHART_SQUARE)) / 2, y + 50, { steps: 30 });
  await page.mouse.up();
  await tap(page, "Save calibration");
  await tap(page, "Back");
  // The square is a third of the width and 0.4 of its distance, so the width takes in 1.2.
  await expectShare(page, UPRIGHT, [0.7 / 1.2, 0.7 / 1.6]);
});
