import { expect } from "@playwright/test";
import { openApp, tap, type } from "../../dev/browser/drive";
import { test } from "./guardedTest";

// 06:00 in Greenwich is 22:00 of the day before in California, and 19:00 in New Zealand.
const STORED = { storageVersion: 2, sheets: [{ id: "mill", notedAt: Date.UTC(2026, 11, 28, 6), size: "4x5" }] };

test("a sheet's day is the local one, also after a flight with the app open", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await openApp(page, "/", STORED);
  for (const [timezoneId, day] of [
    ["America/Los_Angeles", 27],
    ["Pacific/Auckland", 28],
  ]) {
    await session.send("Emulation.setTimezoneOverride", { timezoneId });
    await tap(page, /^Sheets/);
    await type(page, "Search", `dec ${day}`);
    await expect(page.getByText(`Dec ${day}, 2026`)).toBeVisible();
    await tap(page, "Back");
  }
});
