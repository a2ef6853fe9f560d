// npm run screenshots -- [name prefix…] [--size small,phone,tablet] [--scheme light,dark] [--large-text]
const { mkdirSync } = require("node:fs");
const { parseArgs } = require("node:util");
const { chromium } = require("@playwright/test");
const { launchOptions } = require("../browser/chromium");
const { serve } = require("../browser/serve");
const { drawLargeText, reportLargeText } = require("./largeText");
const { SCENES, SIZES, stage } = require("./staging");

const FOLDER = "build/screenshots";
const AT_ONCE = 4;
const SHEET = { width: 2040, height: 1250 };

const { values: flags, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: "string", default: Object.keys(SIZES).join() },
    scheme: { type: "string", default: "light,dark" },
    "large-text": { type: "boolean" },
  },
});

async function saveSheets(browser, name, shots, { width, height }) {
  const perSheet = Math.floor(SHEET.width / (width + 12)) * Math.floor(SHEET.height / (height + 32));
  const page = await browser.newPage({ viewport: SHEET });
  for (let from = 0; from < shots.length; from += perSheet) {
    const figures = shots
      .slice(from, from + perSheet)
      .map(
        ({ title, png }) =>
          `<div>${title}<br><img width=${width} src="data:image/png;base64,${png.toString("base64")}"></div>`,
      );
    await page.setContent(
      `<body style="margin:0"><main style="display:inline-flex;flex-wrap:wrap;gap:12px;padding:6px;background:#888;font:14px sans-serif">${figures.join("")}</main>`,
    );
    const path = `${FOLDER}/sheet-${name}-${from / perSheet + 1}.png`;
    await page.locator("main").screenshot({ path });
    console.log(path);
  }
  await page.close();
}

async function main() {
  mkdirSync(FOLDER, { recursive: true });
  const scenes = SCENES.filter(({ name }) => !prefixes.length || prefixes.some((prefix) => name.startsWith(prefix)));
  const server = await serve();
  const browser = await chromium.launch(launchOptions());
  for (const size of flags.size.split(",")) {
    for (const colorScheme of flags.scheme.split(",")) {
      const variant = `${size}-${colorScheme}${flags["large-text"] ? "-large" : ""}`;
      const options = {
        browser,
        baseURL: server.url,
        viewport: SIZES[size],
        colorScheme,
        deviceScaleFactor: 2,
        onContext: flags["large-text"] && reportLargeText,
      };
      const shoot = (scene) =>
        stage(scene, options, async (page) => {
          if (flags["large-text"]) await drawLargeText(page).then(() => page.waitForTimeout(200));
          return { title: scene.name, png: await page.screenshot({ path: `${FOLDER}/${scene.name}-${variant}.png` }) };
        });
      const shots = [];
      while (shots.length < scenes.length)
        shots.push(...(await Promise.all(scenes.slice(shots.length, shots.length + AT_ONCE).map(shoot))));
      await saveSheets(browser, variant, shots, SIZES[size]);
    }
  }
  await browser.close();
  server.close();
}

main();
