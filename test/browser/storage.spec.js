import { expect } from "@playwright/test";
import { openApp, tap, type } from "../../dev/browser/drive";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { test } from "./guardedTest";

async function addSet(page, name) {
  await tap(page, "New lens set");
  await type(page, "Name", name);
  await tap(page, "Create set");
}

test("two tabs follow each other", async ({ page, context }) => {
  const [other, watcher] = [await context.newPage(), await context.newPage()];
  await Promise.all([page, other, watcher].map((tab) => tab.goto("/lens-sets")));
  await addSet(page, "Hills");
  await addSet(other, "Coast");
  await expect(watcher.getByText("Hills")).toBeVisible();
  await expect(watcher.getByText("Coast")).toBeVisible();
});

test("a downloaded backup restores a wiped browser", async ({ page }) => {
  await openApp(page, "/settings", SAMPLE_KIT);
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Back up")]);
  const path = await download.path();
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Restore")]);
  await chooser.setFiles(path);
  await expect(page.getByText("5 lenses", { exact: true })).toBeVisible();
  await tap(page, "Restore");
  await expect(page.getByText("Backup restored")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("2 sets, 5 lenses")).toBeVisible();
});
