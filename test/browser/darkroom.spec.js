import { expect } from "@playwright/test";
import { control, doubleTap, field, openApp, tap, type } from "../../dev/browser/drive";
import { pressKeys } from "../../dev/browser/pressKeys";
import { fullDarkroom, SAMPLE_DARKROOM } from "../../dev/darkroomData";
import { keyNames } from "../../dev/keyNames";
import { SIZES } from "../../dev/screenshots/staging";
import { test } from "./guardedTest";

const volumes = (page) => page.getByTestId(/^volume-/);

test("Developer splits 1000 ml at 1 : 2 : 100, and still has it after a reload", async ({ page }) => {
  await openApp(page, "/developer");
  for (const [label, text] of Object.entries({ "Total volume": "1000", "Part A": "1", "Part B": "2", Water: "100" }))
    await type(page, label, text);
  await expect(volumes(page)).toHaveText(["9.7 ml", "19.4 ml", "970.9 ml"]);
  await page.reload();
  await expect(volumes(page)).toHaveText(["9.7 ml", "19.4 ml", "970.9 ml"]);
});

test("Developer keeps the volumes in view and the field still, in the room that a keyboard leaves", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 308 });
  await openApp(page, "/developer?a=1&b=2&water=100", fullDarkroom(500));
  const total = field(page, "Total volume");
  await total.clear();
  await total.scrollIntoViewIfNeeded();
  const { y } = await total.boundingBox();
  for (const digit of "10000") {
    await page.keyboard.press(digit, { delay: 50 });
    for (const volume of await volumes(page).all()) await expect(volume).toBeInViewport({ ratio: 0.99 });
    await expect(total).toBeInViewport({ ratio: 0.99 });
    expect((await total.boundingBox()).y).toBe(y);
  }
  await expect(volumes(page)).toHaveText(["97.1 ml", "194.2 ml", "9708.7 ml"]);
});

test("Developer shares out a dilution that is keyed into one part, and updates a recipe once", async ({ page }) => {
  await openApp(page, "/developer", SAMPLE_DARKROOM);
  await tap(page, /^Rodinal stand/);
  await field(page, "Part A").clear();
  await field(page, "Part A").pressSequentially("1+2+100");
  await type(page, "Total volume", "1000");
  await expect(field(page, "Part A")).toHaveValue("1");
  await expect(volumes(page)).toHaveText(["9.7 ml", "19.4 ml", "970.9 ml"]);
  await expect(control(page, "Update recipe")).toHaveAccessibleDescription("“Rodinal stand”");
  await doubleTap(page, "Update recipe");
  await expect(control(page, /^Rodinal stand/)).toContainText("1000 ml at 1+2+100");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("N adjust hands the timer its time at 23 °C", async ({ page }) => {
  await openApp(page, "/time?mode=adjust&base=600&temperature=23");
  await expect(page.getByTestId("adjusted-time")).toHaveText("7:52");
  await tap(page, "Start timer");
  await expect(page.getByTestId("time-left")).toBeVisible();
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    seconds: "472",
    kind: "process",
    detail: "N · 23 °C",
  });
});

test("Time Calculator sums 7:30 + 1:45", async ({ page }) => {
  await openApp(page, "/time");
  await pressKeys(page, "7:30 + 1:45 =");
  await expect(page.getByTestId("time-result")).toHaveText("9:15");
});

test("Time Calculator applies a new profile N+1 of 1.4 to 10:00", async ({ page }) => {
  await openApp(page, "/time");
  await pressKeys(page, "10:00");
  await tap(page, "N adjust");
  await tap(page, "New profile");
  await type(page, "Name", "N+1");
  await type(page, "N+1 factor", "1.4");
  await tap(page, "Save");
  await expect(page.getByTestId("adjusted-time")).toHaveText("14:00");
});

for (const [size, leastKey] of Object.entries({ small: 52, phone: 80 })) {
  test(`Time Calculator fits a ${size} screen with keys of ${leastKey} pt, which an error does not move`, async ({
    page,
  }) => {
    await page.setViewportSize(SIZES[size]);
    await openApp(page, "/time");
    const before = await control(page, "7").boundingBox();
    await pressKeys(page, "10:00:00 + 20:00:00 + 30:00:00 + 1:75:00");
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 0.99 });
    expect(await control(page, "7").boundingBox()).toEqual(before);
    for (const name of keyNames("0123456789:.+−×÷=⌫C")) {
      await expect(control(page, name)).toBeInViewport({ ratio: 0.99 });
      const { width, height } = await control(page, name).boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(leastKey);
    }
  });
}
