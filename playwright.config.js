const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./dev/browser/chromium");

const url = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

module.exports = defineConfig({
  testDir: "test/browser",
  outputDir: "build/browser-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: "list",
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    serviceWorkers: "block",
    permissions: ["camera"],
    launchOptions: launchOptions(),
    actionTimeout: 30000,
  },
  webServer: { command: "node dev/browser/serve.js", url },
});
