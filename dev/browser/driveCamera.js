const { control } = require("./drive");

const cameraReady = (page) => control(page, "Shutter").click({ trial: true });

async function pressShutter(page, count) {
  await cameraReady(page);
  await control(page, "Shutter").evaluate((shutter, presses) => {
    for (let press = 0; press < presses; press++) shutter.click();
  }, count);
}

/** Presses the shutter in one quick burst, does `meanwhile`, and returns the downloads once all have begun. */
async function takePhotos(page, count = 1, meanwhile) {
  const downloads = [];
  const all = page.waitForEvent("download", {
    predicate: (download) => downloads.push(download) === count,
    timeout: 100000,
  });
  await pressShutter(page, count);
  await meanwhile?.();
  await all;
  return downloads;
}

/** Puts two fingers on the live view. They can then be moved to a `spread` in points, and lifted. */
async function twoFingers(page, startingSpread) {
  await cameraReady(page);
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await page.getByTestId("live-view").boundingBox();
  const touch = (type, spread) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: spread
        ? [-1, 1].map((side, id) => ({ id, x: x + (width + side * spread) / 2, y: y + height / 2 }))
        : [],
    });
  await touch("touchStart", startingSpread);
  return { spread: (spread) => touch("touchMove", spread), lift: () => touch("touchEnd") };
}

/** Takes WebGL away from the live view, and waits for the plain preview. */
async function loseGraphics(page) {
  await page.evaluate(() =>
    document.querySelector("canvas").getContext("webgl").getExtension("WEBGL_lose_context").loseContext(),
  );
  await page.getByText("Plain preview").waitFor();
}

/** Reloads with the camera in use by something else. */
async function loseCamera(page) {
  await page.addInitScript(() => (navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("In use"))));
  await page.reload();
  await control(page, "Try again").waitFor();
}

module.exports = { cameraReady, loseCamera, loseGraphics, pressShutter, takePhotos, twoFingers };
