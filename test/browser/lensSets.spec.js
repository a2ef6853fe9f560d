import { expect } from "@playwright/test";
import { control, doubleTap, field, openApp, tap, type } from "../../dev/browser/drive";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { test } from "./guardedTest";

const focalsIn = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("lenses")).map(({ focalMm }) => focalMm));
const FOCALS = SAMPLE_KIT.lenses.map(({ focalMm }) => focalMm);

for (const gapMs of [120, 250]) {
  test(`a double tap, ${gapMs} ms apart, adds only the lens that was chosen`, async ({ page }) => {
    await openApp(page, "/lens-set?id=field", SAMPLE_KIT);
    await doubleTap(page, "Add lenses", gapMs);
    await expect(control(page, "Tick the lenses to add")).toBeDisabled();
    await type(page, "Search", "nikkor-w");
    await doubleTap(page, /^135 mm/, gapMs);
    await doubleTap(page, "Add 1 lens", gapMs);
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(page).toHaveURL(/lens-set\?/);
    expect(await focalsIn(page)).toEqual([...FOCALS, 135]);
  });

  test(`a double tap, ${gapMs} ms apart, confirms no Delete`, async ({ page }) => {
    await openApp(page, "/lens-set?id=square", SAMPLE_KIT);
    await doubleTap(page, "Delete set", gapMs);
    await tap(page, "Cancel");
    await tap(page, /^80 mm/);
    await doubleTap(page, "Delete lens", gapMs);
    await expect(page.getByText("Delete this lens?")).toBeVisible();
    expect(await focalsIn(page)).toEqual(FOCALS);
  });
}

test("after a tick, Clear leaves the search ready for the next lens", async ({ page }) => {
  await openApp(page, "/lens-set?id=field", SAMPLE_KIT);
  await tap(page, "Add lenses");
  await type(page, "Search", "ektar 12");
  await tap(page, /^305 mm/);
  await tap(page, "Clear");
  await page.keyboard.type("dagor");
  await expect(field(page, "Search")).toHaveValue("dagor");
  await expect(control(page, "Add 1 lens")).toBeEnabled();
});
