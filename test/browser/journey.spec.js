import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { control, doubleTap, openApp, pick, tap, type } from "../../dev/browser/drive";
import { takePhotos } from "../../dev/browser/driveCamera";
import { pressKeys } from "../../dev/browser/pressKeys";
import { test } from "./guardedTest";

test("a day with a 4×5, from a fresh install to a restart, with nothing typed twice", async ({ page }) => {
  const shown = (testID) => expect(page.getByTestId(testID).filter({ visible: true }));
  async function goHomeTo(tool, depth = 1) {
    for (let step = 0; step < depth; step++) await tap(page, "Back");
    await tap(page, tool);
  }

  await openApp(page, "/");
  await tap(page, /^35 mm Conversion/);
  await tap(page, "Match");
  await tap(page, "Save 4 lenses as a set");
  await tap(page, /^See it in the viewfinder/);
  await shown("focal-label").toHaveText("90 mm");
  await page.getByTestId("focal-label").click();
  await shown("focal-label").toHaveText("125 mm");

  await goHomeTo(/^Bellows Extension/, 2);
  await pick(page, /^Choose a lens/, "180", /^180 mm/);
  await type(page, "Bellows extension", "270");
  await type(page, "Metered time", "4");
  await type(page, "Filter", "4");
  await tap(page, "Correct for reciprocity");
  await tap(page, "HP5 Plus");
  await shown("corrected-time").toHaveText("1:49");
  await tap(page, "Note this sheet");
  await type(page, "Holder", "3a");
  await tap(page, "N−1");
  await doubleTap(page, "Save");

  await goHomeTo(/^Developer/, 2);
  await pick(page, /Rodinal/, "pyrocat standard", /^Pyrocat-HD/);
  await tap(page, "Save as a recipe");
  await tap(page, "Save");

  await goHomeTo(/^Time Calculator/);
  await pressKeys(page, "10:00");
  await tap(page, "N adjust");
  await tap(page, /Conventional film/);
  await tap(page, /^N\+1/);
  await shown("adjusted-time").toHaveText("14:00");

  await goHomeTo(/^Negative Camera/);
  const [positive] = await takePhotos(page);
  expect(positive.suggestedFilename()).toMatch(/^Swingback-.*\.jpg$/);

  await page.goto("/");
  await expect(control(page, /^Lens Sets/)).toContainText("1 set, 4 lenses");
  await tap(page, /^Reciprocity/);
  await shown("corrected-time").toHaveText("1:49");
  await goHomeTo(/^Developer/);
  await shown(/^volume-/).toHaveText(["4.9 ml", "4.9 ml", "490.2 ml"]);
  await expect(control(page, /^Edit Pyrocat-HD/)).toBeVisible();
  await goHomeTo(/^Time Calculator/);
  await tap(page, "N adjust");
  await shown("adjusted-time").toHaveText("14:00");

  await goHomeTo(/^Sheets.*1 to develop/);
  await tap(page, "Develop");
  await shown("adjusted-time").toHaveText("7:00");
  await tap(page, "Mix the developer");
  await tap(page, "Start timer");
  await tap(page, "Between steps, wait for: 10 s");
  await tap(page, "Start");
  await expect(control(page, "Pause")).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 3600000);
  await page.reload();
  await tap(page, "Mark 1 sheet developed");
  await tap(page, "Developed");
  await expect(page.getByText(/Pyrocat-HD.*500 ml at 1\+1\+100 · 7:00/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export")]);
  expect(await readFile(await download.path(), "utf8")).toMatch(
    /^\ufeffNoted,.*\r\n.*,sheet,3A,HP5 Plus,4×5,.*,109,.*,420,$/,
  );
});
