const { readdirSync } = require("node:fs");
const { chromium } = require("@playwright/test");
const { launchOptions } = require("../browser/chromium");
const { openApp } = require("../browser/drive");

/**
 * Every state worth looking at; the accessibility test audits the same list. A scene has a name and an address, and
 * may have: stored (values by storage key), act(page), permissions, and video() for the fake camera's file.
 */
const SCENES = readdirSync(`${__dirname}/scenes`).flatMap((file) => require(`./scenes/${file}`));

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const SETTLE_MS = 400;

/** Plays a scene, and hands the settled page to `inspect`. A scene with its own video gets its own browser. */
async function stage(scene, { browser, onContext, ...contextOptions }, inspect) {
  const ownBrowser = scene.video && (await chromium.launch(launchOptions({ video: await scene.video() })));
  const context = await (ownBrowser ?? browser).newContext({
    permissions: scene.permissions ?? ["camera"],
    serviceWorkers: "block",
    reducedMotion: "reduce",
    ...contextOptions,
  });
  try {
    await onContext?.(context);
    const page = await context.newPage();
    await openApp(page, scene.address, scene.stored);
    await page.getByRole("button").first().waitFor();
    await scene.act?.(page);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_MS);
    return await inspect(page);
  } finally {
    await (ownBrowser ?? context).close();
  }
}

module.exports = { SCENES, SIZES, stage };
