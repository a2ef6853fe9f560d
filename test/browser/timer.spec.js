import { expect } from "@playwright/test";
import { control, doubleTap, tap } from "../../dev/browser/drive";
import { test } from "./guardedTest";

function countSounds() {
  const { start } = AudioBufferSourceNode.prototype;
  window.sounded = 0;
  AudioBufferSourceNode.prototype.start = function () {
    if (this.buffer) window.sounded++;
    start.call(this);
  };
}

test.beforeEach(({ context }) => context.addInitScript(countSounds));

test("a double tap starts it, a tap does not end it, and a hold or the keyboard does", async ({ page }) => {
  await page.goto(`/timer?seconds=900&title=${encodeURIComponent("<b>50% & more</b>")}`);
  await expect(page.getByRole("heading", { name: "<b>50% & more</b>" })).toBeVisible();
  await expect(page.getByText(/^A browser cannot ring/)).toBeInViewport();
  await doubleTap(page, "Start");
  await tap(page, "Hold to end");
  await expect(page.getByText("Shutter open")).toBeVisible();
  expect(await page.evaluate(() => window.sounded)).toBeGreaterThan(0);

  await page.reload();
  await expect(page.getByTestId("time-left")).toHaveText(/^14:/);
  await control(page, "Hold to end").hover();
  await page.mouse.down();
  await expect(page.getByTestId("time-left")).toHaveText("15:00");
  await page.mouse.up();

  await tap(page, "Start");
  await control(page, "Hold to end").press("Enter");
  await tap(page, "End it");
  await expect(control(page, "Start")).toBeVisible();
});

test("a page that has had no tap says that it is silent, and only the bar changes on a tick", async ({
  page,
  context,
}) => {
  await page.goto("/timer?seconds=900");
  await tap(page, "Start");
  await expect(page.getByText("Shutter open")).toBeVisible();
  await page.close();

  const fresh = await context.newPage();
  // Looking at a page counts as a tap on it, so the sounds must have been opened first.
  await Promise.all([fresh.waitForResponse(/\.wav$/), fresh.goto("/bellows?focal=150&extension=225&time=4")]);
  await expect(fresh.getByTestId("running-bar")).toContainText("tap for sound");
  await fresh.getByRole("heading", { name: "Bellows Extension" }).click();
  await expect(fresh.getByTestId("running-bar")).not.toContainText("tap for sound");

  const inTheBar = await fresh.evaluate(
    () =>
      new Promise((resolve) => {
        const bar = document.querySelector("[data-testid=running-bar]");
        const batches = [];
        new MutationObserver((changes) => {
          if (batches.push(changes.every(({ target }) => bar.contains(target))) === 3) resolve(batches.slice(1));
        }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      }),
  );
  expect(inTheBar).toEqual([true, true]);
});

test("a paused process is opened from its bar, and goes on", async ({ page }) => {
  await page.goto("/timer?kind=process&seconds=472");
  await tap(page, "Start");
  await expect(page.getByText(/^Agitate · /)).toBeVisible();
  await tap(page, "Pause");
  await expect(page.getByTestId("time-since")).toHaveText(/ s ago$/);
  await tap(page, "Back");
  await tap(page, /^Open the timer: Develop, paused/);
  await tap(page, "Start");
  await expect(control(page, "Pause")).toBeVisible();
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true });

  test("a waiting process goes on at a tap on the title, the dial or the steps", async ({ page }) => {
    let now = Date.now();
    await page.clock.setFixedTime(now);
    await page.goto("/timer?kind=process&seconds=472");
    await tap(page, "Start");
    for (const [step, y] of Object.entries({ Stop: 30, Fix: 250, Wash: 560 })) {
      await page.clock.setFixedTime((now += 500000));
      await expect(page.getByText(`Next: ${step}`)).toBeVisible();
      await page.touchscreen.tap(195, y);
      await expect(control(page, "Pause")).toBeVisible();
    }
    await page.clock.setFixedTime(now + 725000);
    await page.reload();
    await expect(page.getByTestId("time-since")).toHaveText("Ended 2 min 5 s ago");
  });
});

test("dim red has no green or blue in any pixel, with a sheet or a toast", async ({ page }) => {
  const strongestOther = async () =>
    page.evaluate(
      async (png) => {
        const picture = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
        const canvas = new OffscreenCanvas(picture.width, picture.height).getContext("2d");
        canvas.drawImage(picture, 0, 0);
        const { data } = canvas.getImageData(0, 0, picture.width, picture.height);
        return data.reduce((most, value, at) => (at % 4 === 1 || at % 4 === 2 ? Math.max(most, value) : most), 0);
      },
      (await page.screenshot({ animations: "disabled" })).toString("base64"),
    );
  await page.goto("/timer?kind=process&seconds=472");
  await tap(page, "Dim red");
  await tap(page, "Edit the steps");
  expect(await strongestOther()).toBe(0);
  await tap(page, "Save");
  await expect(page.getByText("Process saved")).toBeVisible();
  expect(await strongestOther()).toBe(0);
  await tap(page, "Start");
  expect(await strongestOther()).toBe(0);
});
