import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { control, openApp, tap, type } from "../../dev/browser/drive";
import { takePhotos, twoFingers } from "../../dev/browser/driveCamera";
import { CHART_COLOURS, CHART_SQUARE, chartVideo } from "../../dev/browser/videos";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { bytesOf, largestGap, pixelsOf, test } from "./filmedTest";

const SIDEWAYS = { width: 1280, height: 960 };
const UPRIGHT = { width: 960, height: 1280 };
// Clear of the frame's own white line, and of the seams between the chart's colours.
const INSET = 4;

const whiteness = (colour) => Math.min(1, Math.max(0, (Math.min(...colour) - 60) / 175));

/** The share of the camera's picture that an image holds, judged only by how large the chart's square is in it. */
function shareIn({ width, height, at }, camera) {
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

/** The film that an image stands for behind a 150 mm lens, in mm, judged only by the size and place of the square. */
function filmIn({ width, height, at }) {
  const white = { area: 0, x: 0, y: 0 };
  for (let y = INSET + 0.5; y < height - INSET; y++) {
    for (let x = INSET + 0.5; x < width - INSET; x++) {
      const weight = whiteness(at(x, y));
      Object.assign(white, { area: white.area + weight, x: white.x + x * weight, y: white.y + y * weight });
    }
  }
  // The short side of a 26 mm 4:3 camera takes in 0.6 × 43.27 ÷ 26.
  const mm = (150 * 0.9985 * CHART_SQUARE) / Math.sqrt(white.area);
  return [width, height, white.y / white.area - height / 2, width / 2 - white.x / white.area].map(
    (length) => length * mm,
  );
}

/** The film's sides, the rise and the shift are each within 1% of their own size. */
function expectMoved(images, shiftMm = -30) {
  for (const image of images) {
    filmIn(image).forEach((mm, index) => expect(Math.abs(mm / [120, 95, 20, shiftMm][index] - 1)).toBeLessThan(0.01));
  }
}

// Runs in the page. A browser turns its camera with the phone, so this feeds the same modules as a phone would.
async function movedOnPhone({ turns, scene, square }) {
  const load = (path) => window.eval(`import("/src/${path}")`);
  const [frames, { createPainter }, { printPlan }, { photos }] = await Promise.all(
    ["photography/framing/frames", "device/camera/painter", "capture/printPlan", "device/photos.web"].map(load),
  );
  function turn(image, quarters, flip = 1) {
    const canvas = new OffscreenCanvas(...(quarters % 2 ? [image.height, image.width] : [image.width, image.height]));
    const context = canvas.getContext("2d");
    context.setTransform(flip, 0, 0, 1, canvas.width / 2, canvas.height / 2);
    context.rotate((quarters * Math.PI) / 2);
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return canvas;
  }
  const chart = new OffscreenCanvas(scene.width, scene.height).getContext("2d", { alpha: false });
  chart.fillStyle = "rgb(40, 40, 40)";
  chart.fillRect(0, 0, scene.width, scene.height);
  chart.fillStyle = "white";
  chart.fillRect((scene.width - square) / 2, (scene.height - square) / 2, square, square);

  const stage = { width: 1170, height: 1800 };
  const ultraWide = { width: 1.997, height: 2.6627 };
  const frame = frames.frameOf(
    frames.filmOf({ widthMm: 120, heightMm: 95 }, false, { riseMm: 20, shiftMm: -30 }),
    150,
    turns,
  );
  const layout = frames.stageLayout({
    reach: frames.reachOf([frame]),
    running: ultraWide,
    widest: ultraWide,
    stage,
    magnified: true,
  });

  const gl = new OffscreenCanvas(stage.width, stage.height).getContext("webgl", { preserveDrawingBuffer: true });
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, turn(chart.canvas, turns, -1));
  createPainter(gl, { arrivesMirrored: true })(texture, { source: layout.source }, stage);
  const { x, y, width, height } = frames.onStage(frame, layout);
  const inside = [x + (stage.width - width) / 2, y + (stage.height - height) / 2, width, height].map(Math.round);
  const live = await turn(await createImageBitmap(turn(gl.canvas, 0), ...inside), -turns).convertToBlob();

  const shot = { ...scene, blob: await chart.canvas.convertToBlob() };
  const saved = await photos.print(
    shot,
    printPlan(shot, { share: frames.framedShare(frame, ultraWide), aspect: 3 / 4, turns }),
  );
  return [saved, new Uint8Array(await live.arrayBuffer())].map((bytes) => [...bytes]);
}

for (const [held, turns] of Object.entries({ upright: 0, "on its left side": 1, "on its right side": 3 })) {
  test(`a phone held ${held} frames rise and shift within 1%, live and saved`, async ({ page }) => {
    await page.route("/src/**", (route) => {
      const source = readFileSync(`.${new URL(route.request().url()).pathname}.js`, "utf8");
      return route.fulfill({ contentType: "text/javascript", body: source.replaceAll('from "#', 'from "/src/') });
    });
    await page.goto("/");
    const scene = turns ? { width: 2400, height: 1800 } : { width: 1800, height: 2400 };
    // An ultra-wide sees the square at half its size.
    const files = await page.evaluate(movedOnPhone, { turns, scene, square: (1800 * CHART_SQUARE) / 2 });
    expectMoved(await Promise.all(files.map((bytes) => pixelsOf(page, Buffer.from(bytes)))));
  });
}

test("an upright browser frames rise and shift within 1%, live and saved", async ({ page }) => {
  await openApp(page, "/viewfinder?format=4x5&focal=150&rise=20&shift=14");
  expectMoved(await savedAndLive(page), 14);
});

test.describe(() => {
  test.use({ filming: { video: () => chartVideo(SIDEWAYS) } });
  test("so does one on its side", async ({ page }) => {
    await openApp(page, "/viewfinder?format=4x5&focal=150&rise=20&shift=-30");
    expectMoved(await savedAndLive(page));
  });
});

test("the frame follows a finger, a tap chooses among all lenses, and the level follows the phone", async ({
  page,
}) => {
  await openApp(page, "/viewfinder?set=field&focal=150", SAMPLE_KIT);
  await tap(page, "All lenses");
  const frame = page.getByTestId("frame");
  const { x, y, width, height } = await frame.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...ups) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: ups.map((up, id) => ({ id, x: x + width / 2, y: y + height / 2 - up })),
    });
  async function dragUp() {
    await touch("touchStart", 0);
    for (let up = 12; up <= 112; up += 20) await touch("touchMove", up);
    await expect(page.getByTestId("movement")).toHaveText(`Rise ${Math.round((100 / height) * 95)} mm`);
  }
  await dragUp();
  await touch("touchEnd");
  expect(Math.abs(y - 100 - (await frame.boundingBox()).y)).toBeLessThan(3);
  await expect(control(page, /^150 mm frame/)).toBeChecked();
  await tap(page, "Centre");
  await dragUp();
  await touch("touchStart", 112, -100);
  await touch("touchEnd");
  await expect(page.getByTestId("movement")).toHaveCount(0);

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(page.getByTestId("focal-label")).toHaveText("300 mm");
  await tap(page, /^90 mm frame/);
  await expect(page.getByTestId("focal-label")).toHaveText("90 mm");

  await expect(page.getByTestId("level")).toHaveCount(0);
  await page.evaluate(() => dispatchEvent(new DeviceOrientationEvent("deviceorientation", { beta: 95, gamma: 0 })));
  await expect(page.getByTestId("level")).toHaveAccessibleName("Level: 5° up");
});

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
  await expect(page.getByLabel("Lines closer")).toBeEnabled();
  const { x, y, width } = await page.getByTestId("live-view").last().boundingBox();
  await page.mouse.move(x + width / 4, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + (width * (1 - CHART_SQUARE)) / 2, y + 50, { steps: 30 });
  await page.mouse.up();
  await tap(page, "Save calibration");
  await tap(page, "Back");
  // Its white letters would be measured as part of the square.
  await expect(page.getByText("Main camera calibrated")).toBeHidden();
  // The square is a third of the width and 0.4 of its distance, so the width takes in 1.2.
  await expectShare(page, UPRIGHT, [0.7 / 1.2, 0.7 / 1.6]);
});
