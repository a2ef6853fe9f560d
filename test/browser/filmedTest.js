import { readFile } from "node:fs/promises";
import { launchOptions } from "../../dev/browser/chromium";
import { test as base } from "./guardedTest";

/** A test whose camera shows the file that `filming.video()` writes: test.use({ filming: { video } }). */
export const test = base.extend({
  filming: [null, { option: true }],
  context: async ({ playwright, filming, baseURL, viewport, permissions }, run) => {
    const browser = await playwright.chromium.launch(launchOptions({ video: filming.video() }));
    await run(await browser.newContext({ baseURL, viewport, permissions, hasTouch: true }));
    await browser.close();
  },
});

/** The largest difference in any channel between two lists of colours. */
export const largestGap = (colours, others) =>
  Math.max(...colours.flat().map((value, index) => Math.abs(value - others.flat()[index])));

export const bytesOf = async (download) => readFile(await download.path());

/** Decodes a JPEG or PNG to its size and at(x, y), which gives [r, g, b]. */
export async function pixelsOf(page, bytes) {
  const { width, height, url } = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([context.getImageData(0, 0, image.width, image.height).data]));
    await new Promise((resolve) => (reader.onload = resolve));
    return { width: image.width, height: image.height, url: reader.result };
  }, bytes.toString("base64"));
  const data = Buffer.from(url.split(",")[1], "base64");
  const at = (x, y) => [0, 1, 2].map((channel) => data[4 * (Math.floor(y) * width + Math.floor(x)) + channel]);
  return { width, height, at };
}
