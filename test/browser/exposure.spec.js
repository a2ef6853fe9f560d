import { expect } from "@playwright/test";
import { control, doubleTap, field, openApp, tap, type } from "../../dev/browser/drive";
import { SAMPLE_FILMS } from "../../dev/sampleFilms";
import { SIZES } from "../../dev/screenshots/staging";
import { test } from "./guardedTest";

// A small iPhone's number pad with its Done bar, and its status bar.
const ROOM_ABOVE_KEYBOARD = SIZES.small.height - 260 - 20;
const GAP_UNDER_ANSWER = 10;

const correctedTime = (page) => page.getByTestId("corrected-time").filter({ visible: true });

test("checks 1 and 2: the bellows factor, and short bellows", async ({ page }) => {
  await openApp(page, "/");
  await tap(page, /^Bellows Extension/);
  await type(page, "Focal length", "150");
  await type(page, "Bellows extension", "225");
  await type(page, "Metered time", "1");
  await expect(page.getByTestId(/^(corrected-time|exposure-factor|stops)$/)).toHaveText(["2.25 s", "×2.25", "+1 1/3"]);
  await expect(page.getByText("1.17 stops")).toBeVisible();

  await type(page, "Focal length", "210");
  await type(page, "Bellows extension", "180");
  await expect(page.getByRole("alert")).toHaveText("Extension shorter than focal length");
  await expect(page.getByTestId(/^(corrected-time|exposure-factor|stops)$/)).toHaveCount(0);
});

test("checks 5 and 6: reciprocity with a new profile, which a reload keeps", async ({ page }) => {
  await openApp(page, "/reciprocity");
  await tap(page, "Enter my own");
  await type(page, "Name", "HP5");
  await type(page, "Exponent", "1.31");
  await type(page, "Threshold", "1");
  await tap(page, "Save");
  await type(page, "Metered time", "10");
  await expect(correctedTime(page)).toHaveText("20 s");

  await page.reload();
  await type(page, "Metered time", "0.5");
  await expect(correctedTime(page)).toHaveText("0.5 s");
  await expect(page.getByText(/no correction/i)).toBeVisible();
});

test("bellows, a filter, then reciprocity on HP5, from a fresh install", async ({ page }) => {
  await page.setViewportSize(SIZES.small);
  await openApp(page, "/bellows?focal=150&extension=225&time=4");
  await type(page, "Filter", "4");
  await tap(page, "Correct for reciprocity");
  await tap(page, "HP5 Plus");
  await expect(correctedTime(page)).toHaveText("1:49");
  await tap(page, "Back");
  await expect(correctedTime(page)).toHaveText("36 s");
});

test("reciprocity opens at its top after a film from the foot of the list", async ({ page }) => {
  await page.setViewportSize(SIZES.small);
  await openApp(page, "/reciprocity");
  await tap(page, /^All \d+ films/);
  await tap(page, "Pancro 400");
  await expect(field(page, "Metered time")).toBeInViewport({ ratio: 1 });
});

for (const address of [
  "/bellows?focal=90&extension=310&time=1/125",
  "/bellows?focal=47&extension=1900&time=47",
  "/reciprocity?profile=foma&time=2000",
  "/reciprocity?film=velvia-50&time=8&filter=4",
]) {
  test(`${address} leaves room for a field above a small phone's keyboard`, async ({ page }) => {
    await page.setViewportSize(SIZES.small);
    await openApp(page, address, SAMPLE_FILMS);
    const answer = await page.locator("[aria-live]", { has: correctedTime(page) }).boundingBox();
    const input = await field(page, "Metered time").locator("..").boundingBox();
    expect(answer.y + answer.height + GAP_UNDER_ANSWER + input.height).toBeLessThan(ROOM_ABOVE_KEYBOARD);
  });
}

for (const gapMs of [120, 250]) {
  test(`a double tap of ${gapMs} ms on a film leaves the metered time and the filters`, async ({ page }) => {
    await page.setViewportSize(SIZES.phone);
    await openApp(page, "/reciprocity", SAMPLE_FILMS);
    await tap(page, "15 min");
    // Between them, these rows lie over the field and both rows of chips.
    for (const film of ["Fomapan 100 Classic", "Acros II", "HP5 Plus (Bond)", "FP4 Plus"]) {
      await tap(page, /^Film:/);
      await doubleTap(page, new RegExp(`^${film.replace(/[()]/g, ".")}`), gapMs);
      await expect(control(page, `Film: ${film}`)).toBeVisible();
      await expect(field(page, "Metered time")).toHaveValue("15 min");
      await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
    }
  });
}

test("an exposure lapses on an open screen, and a reload keeps one that was handed over", async ({ page }) => {
  await page.clock.install();
  await openApp(page, "/reciprocity?film=hp5-plus&time=4", SAMPLE_FILMS);
  await tap(page, "Orange");
  await tap(page, /^Bellows or a filter/);
  await type(page, "Focal length", "150");
  await type(page, "Bellows extension", "225");
  await page.reload();
  await tap(page, "Correct for reciprocity");
  await expect(correctedTime(page)).toHaveText("1:49");
  await page.clock.fastForward("31:00");
  await expect(correctedTime(page)).toHaveCount(0);
});
