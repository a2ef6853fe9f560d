import { expect } from "@playwright/test";
import { control, doubleTap, field, openApp, pick, tap, type } from "../../dev/browser/drive";
import { manyLenses } from "../../dev/sampleData";
import { test } from "./guardedTest";

const HEADLINE = /^(equivalent|crop-factor|angle-diagonal)$/;

test("the Pentax 67's 105 mm, before and after a reload", async ({ page }) => {
  await openApp(page, "/");
  await tap(page, /^35 mm Conversion/);
  await pick(page, /^Format or camera/, "Pentax 67", /^Pentax 67/);
  await tap(page, /^105 mm/);
  await expect(page.getByTestId(HEADLINE)).toHaveText(["51 mm", "0.49×", "45.9°"]);
  await page.reload();
  await expect(page.getByTestId(HEADLINE)).toHaveText(["51 mm", "0.49×", "45.9°"]);
});

test("check 3, with the answer and its field above a small phone's keyboard", async ({ page }) => {
  const keyboardTop = 568 - 216;
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, "/conversion?format=6x6&focal=50");
  await type(page, "Focal length", "80");
  await expect(page.getByTestId(HEADLINE)).toHaveText(["44 mm", "0.55×", "52.7°"]);
  // The page has nowhere to scroll until the panels have followed the answer.
  await control(page, "Depth of field").waitFor();
  await field(page, "Focal length").evaluate((input) => input.scrollIntoView());
  const { y, height } = await field(page, "Focal length").boundingBox();
  expect(y + height).toBeLessThan(keyboardTop);
  await expect(page.getByTestId("equivalent")).toBeInViewport({ ratio: 1 });
});

test("a four-lens 4×5 kit is matched and saved in three taps from a fresh install", async ({ page }) => {
  await openApp(page, "/");
  await tap(page, /^35 mm Conversion/);
  await tap(page, "Match");
  await expect(page.getByTestId("match-exact")).toHaveText(["85 mm", "124 mm", "177 mm", "301 mm"]);
  await tap(page, "Save 4 lenses as a set");
  await page.goto("/lens-sets");
  await expect(control(page, /^4×5 kit/)).toContainText("90, 125, 180, 300 mm");
});

for (const gapMs of [120, 250]) {
  test(`a double tap on Match's Save, ${gapMs} ms apart, saves once and opens nothing`, async ({ page }) => {
    await openApp(page, "/conversion?mode=match");
    await doubleTap(page, "Save 4 lenses as a set", gapMs);
    await expect(page.getByText("Saved as 4×5 kit")).toBeVisible();
    await page.waitForTimeout(500);
    await expect(page.getByTestId("compare-list")).toBeVisible();
    await expect(page).toHaveURL(/conversion/);
    expect(await page.evaluate(() => JSON.parse(localStorage.getItem("lensSets")))).toHaveLength(1);
  });
}

for (const [query, testIDs, answers] of [
  ["format=4x5&focal=150&shape=5:4", "equivalent-print", ["38 mm"]],
  ["format=4x5&focal=150&aperture=22&distance=5000", /limit$|^hyperfocal$/, ["3.37 m", "9.69 m", "10.2 m"]],
  ["format=4x5&focal=150&spread=4", "spread-stop", ["f/39"]],
  ["mode=match&from=4x5&format=aps-c&like=210&basis=whole", "match-exact", ["34 mm"]],
]) {
  test(`/conversion?${query} answers with no tap`, async ({ page }) => {
    await openApp(page, `/conversion?${query}`);
    await expect(page.getByTestId(testIDs)).toHaveText(answers);
  });
}

test("typing in the middle of a sheet's field keeps the caret", async ({ page }) => {
  await openApp(page, "/lens-sets");
  await tap(page, "New lens set");
  // The suggested name is selected a moment after the focus, which must not catch the typing half way.
  await field(page, "Name").focus();
  await expect
    .poll(() => field(page, "Name").evaluate((input) => input.selectionEnd - input.selectionStart))
    .toBeGreaterThan(0);
  await type(page, "Name", "kit");
  await page.keyboard.press("Home");
  await page.keyboard.type("Hill ");
  await expect(field(page, "Name")).toHaveValue("Hill kit");
});

test("a 1 MB paste is refused in words", async ({ page }) => {
  await openApp(page, "/conversion");
  await field(page, "Focal length").selectText();
  await page.keyboard.insertText("1".repeat(2 ** 20));
  await expect(page.getByRole("alert")).toHaveText(/too long/);
  await expect(page.getByTestId(HEADLINE)).toHaveCount(0);
});

test("Compare draws only what is near the screen of 1,000 lenses", async ({ page }) => {
  await openApp(page, "/conversion?mode=compare", manyLenses(1000, 1));
  await expect(page.getByText("Lens 1", { exact: true })).toBeVisible();
  expect(await page.getByText(/^Lens \d+$/).count()).toBeLessThan(100);
});

test("an address opened directly goes back to Home, and an unknown one opens Home", async ({ page }) => {
  await openApp(page, "/settings");
  await tap(page, "Back");
  await expect(page.getByRole("heading", { name: "Swingback", exact: true })).toBeVisible();
  // As the service worker answers it.
  await page.route("/nowhere", (route) => route.fulfill({ path: "dist/index.html" }));
  await page.goto("/nowhere");
  await expect(page.getByRole("heading", { name: "Swingback", exact: true })).toBeVisible();
});
