import { expect } from "@playwright/test";
import { control, doubleTap, field, openApp, tap } from "../../dev/browser/drive";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { test } from "./guardedTest";

const OWN = { id: "own", name: "Own", widthMm: 90, heightMm: 60, group: "medium", createdAt: "2027-01-01T00:00:00Z" };
const STORED = { customFormats: [OWN], lensSets: [{ ...SAMPLE_KIT.lensSets[0], formatId: "own" }] };

const formatsIn = (page) => page.evaluate(() => JSON.parse(localStorage.getItem("customFormats")));

for (const gapMs of [120, 250]) {
  test(`a double tap, ${gapMs} ms apart, goes through no dialog or sheet`, async ({ page }) => {
    await openApp(page, "/settings", STORED);
    await doubleTap(page, "Delete Own", gapMs);
    await doubleTap(page, "Choose and delete", gapMs);
    await expect(page.getByText("Move its sets to")).toBeVisible();
    expect(await formatsIn(page)).toEqual([OWN]);
  });
}

test("a double tap on Back goes back once", async ({ page }) => {
  await openApp(page, "/lens-sets", SAMPLE_KIT);
  await tap(page, /^Field kit/);
  await expect(page).toHaveURL(/lens-set\?/);
  await doubleTap(page, "Back");
  await expect(control(page, "New lens set")).toBeVisible();
});

test("More keys changes the keyboard, and typing carries on where it was", async ({ page }) => {
  await openApp(page, "/conversion?format=4x5");
  const focal = field(page, "Focal length");
  await focal.click({ delay: 100 });
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.type("15");
  await expect(focal).toHaveAttribute("inputmode", "decimal");
  await tap(page, "More keys");
  await expect(focal).not.toHaveAttribute("inputmode", "decimal");
  await page.keyboard.type(" cm", { delay: 30 });
  await expect(focal).toHaveValue("15 cm");
  await expect(page.getByTestId("equivalent")).toHaveText("42 mm");
});
