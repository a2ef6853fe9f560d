import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { test } from "./guardedTest";

// A browser's camera never arrives mirrored or turned as a phone's does, so this runs the same modules on such frames.

const sourceAt = (url) => readFileSync(`.${new URL(url).pathname}.js`, "utf8").replaceAll('from "#', 'from "/src/');

// Runs in the page. The scene is four greys, 0 to 3 in reading order; each answer is their order as the user sees them.
async function throughPhone({ turns, screenTurns, mirror }) {
  const load = (path) => window.eval(`import("/src/${path}")`);
  const [{ createPainter }, { printPlan }, { photos }] = await Promise.all(
    ["device/camera/painter", "capture/printPlan", "device/photos.web"].map(load),
  );
  function turn(image, quarters, flip = 1) {
    const canvas =
      quarters % 2 ? new OffscreenCanvas(image.height, image.width) : new OffscreenCanvas(image.width, image.height);
    const context = canvas.getContext("2d");
    context.setTransform(flip, 0, 0, 1, canvas.width / 2, canvas.height / 2);
    context.rotate((quarters * Math.PI) / 2);
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return canvas;
  }
  const quarterAt = ({ width, height }, at) => [
    ((at % 2) * width) / 2,
    ((at >> 1) * height) / 2,
    width / 2,
    height / 2,
  ];
  const orderIn = (canvas) =>
    [0, 1, 2, 3].map((at) => {
      const [x, y] = quarterAt(canvas, at);
      return Math.round(canvas.getContext("2d").getImageData(x + 12, y + 12, 1, 1).data[0] / 80);
    });

  const scene = turn(new OffscreenCanvas(60, 80).getContext("2d").canvas, turns);
  const context = scene.getContext("2d");
  context.resetTransform();
  for (const at of [0, 1, 2, 3]) {
    context.fillStyle = `rgb(${Array(3).fill(80 * at)})`;
    context.fillRect(...quarterAt(scene, at));
  }

  const gl = new OffscreenCanvas(60, 80).getContext("webgl");
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, turn(scene, turns + screenTurns, -1));
  const whole = { width: 1, height: 1 };
  let readTopLeft;
  const colourFor = (read) => void (readTopLeft = read({ x: 0.25, y: 0.25, width: 0.1, height: 0.1 })[0] / 80);
  createPainter(gl, { arrivesMirrored: true })(texture, { source: whole, mirror, colourFor }, gl.canvas, screenTurns);
  const live = orderIn(turn(gl.canvas, -turns));

  const shot = { width: scene.width, height: scene.height, blob: await scene.convertToBlob() };
  const jpeg = await photos.print(shot, printPlan(shot, { share: whole, aspect: 3 / 4, mirror }));
  return { live, saved: orderIn(turn(await createImageBitmap(new Blob([jpeg])), 0)), readTopLeft };
}

for (const [held, turns, mirror, readTopLeft] of [
  ["upright", 0, "x", 0],
  ["on its left side", 1, "y", 2],
  ["on its right side", 3, "y", 1],
]) {
  test(`a phone held ${held} mirrors a negative left to right, live and saved`, async ({ page }) => {
    await page.route("/src/**", (route) =>
      route.fulfill({ contentType: "text/javascript", body: sourceAt(route.request().url()) }),
    );
    await page.goto("/");
    const seen = (order) => ({ live: order, saved: order, readTopLeft });
    // A tablet's screen may be drawn for any of four positions.
    for (const screenTurns of [0, 1, 2, 3]) {
      expect(await page.evaluate(throughPhone, { turns, screenTurns })).toEqual(seen([0, 1, 2, 3]));
      expect(await page.evaluate(throughPhone, { turns, screenTurns, mirror })).toEqual(seen([1, 0, 3, 2]));
    }
  });
}
