import { expect, test } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { control, pick, tap, type } from "../../dev/browser/drive";
import { cameraReady, takePhotos } from "../../dev/browser/driveCamera";
import { serve } from "../../dev/browser/serve";
import { addPages, addServiceWorker } from "../../scripts/buildWeb";
import { watchForFaults } from "./guardedTest";

test.use({ serviceWorkers: "allow" });

/** Visits once, and returns a list that collects every fault and failed request from then on. */
async function install(page, url, address = "/") {
  const faults = watchForFaults(page.context(), url);
  page.on("requestfailed", (request) => faults.push(`Failed: ${request.url()}`));
  page.on("response", (response) => response.ok() || faults.push(`${response.status()}: ${response.url()}`));
  await page.goto(url + address);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return faults;
}

async function convertSquare(page) {
  await tap(page, /^35 mm Conversion/);
  await pick(page, /^Format or camera/, "6x6", /^6×6/);
  await type(page, "Focal length", "80");
  await expect(page.getByTestId("equivalent")).toHaveText("44 mm");
}

/** Installs, stops the server, and uses Convert and Match. Returns the faults, as `install` does. */
async function convertOffline(page, server) {
  const faults = await install(page, server.url);
  server.close();
  await page.reload();
  await convertSquare(page);
  await tap(page, "Match");
  await expect(control(page, /^Save \d lenses/)).toBeEnabled();
  return faults;
}

test("after one visit to Home, everything works with the server stopped", async ({ page }) => {
  const server = await serve();
  const faults = await convertOffline(page, server);
  await tap(page, "Back");
  for (const tool of ["Bellows Extension", "Reciprocity", "Developer", "Time Calculator", "Lens Sets", "Settings"]) {
    await tap(page, new RegExp(`^${tool}`));
    await expect(page.getByRole("heading", { name: tool, exact: true })).toBeVisible();
    await tap(page, "Back");
  }
  await tap(page, /^Negative Camera/);
  await cameraReady(page);
  await tap(page, "Back");
  await tap(page, /^Viewfinder/);
  const [photo] = await takePhotos(page);
  expect(photo.suggestedFilename()).toMatch(/^Swingback-.*\.jpg$/);

  await page.goto(`${server.url}/bellows?focal=150&extension=225&time=1`);
  await expect(page.getByTestId("exposure-factor")).toHaveText("×2.25");
  expect(faults).toEqual([]);
});

test("it opens offline from a host whose answers vary with the request", async ({ page }) => {
  const setHeaders = (response) => {
    response.setHeader("Vary", "Accept, Accept-Encoding, Origin, User-Agent");
    response.setHeader("Cache-Control", "no-store");
  };
  const server = await serve("dist", { setHeaders });
  const faults = await convertOffline(page, server);
  expect(faults).toEqual([]);
});

// The same app under new chunk names and with a mark on its page, with the old chunks gone.
async function publishUpdate(folder) {
  const scripts = `${folder}/_expo/static/js/web`;
  const renamed = (text) => text.replace(/-([\da-f]{32})\.js/g, "-$1-next.js");
  for (const name of readdirSync(scripts)) {
    writeFileSync(`${scripts}/${renamed(name)}`, renamed(readFileSync(`${scripts}/${name}`, "utf8")));
    rmSync(`${scripts}/${name}`);
  }
  const page = renamed(readFileSync(`${folder}/index.html`, "utf8"));
  writeFileSync(`${folder}/index.html`, page.replace("<body", '<body data-release="next"'));
  addPages(folder);
  await addServiceWorker(folder);
}

test("an update leaves an open page alone, and takes over at a later launch", async ({ page, context }, info) => {
  const folder = info.outputPath("site");
  cpSync("dist", folder, { recursive: true });
  const server = await serve(folder, { dev: true });
  const faults = await install(page, server.url);
  const openedAt = await page.evaluate(() => performance.timeOrigin);

  await publishUpdate(folder);
  const registration = await page.evaluateHandle(async () => (await navigator.serviceWorker.ready).update());
  await page.waitForFunction(({ waiting }) => waiting, registration);
  await tap(page, /^Developer/);
  await expect(page.getByTestId("volume-water")).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(openedAt);
  expect(faults).toEqual([]);
  await page.close();
  server.close();

  await expect(async () => {
    const later = await context.newPage();
    try {
      await later.goto(`${server.url}/developer`);
      expect(await later.locator("body").getAttribute("data-release")).toBe("next");
      await expect(later.getByTestId("volume-water")).toBeVisible();
    } finally {
      await later.close();
    }
  }).toPass();
});

test("a build for a sub-path opens at any address, stays there, and works offline", async ({ page }, info) => {
  test.setTimeout(600000);
  execFileSync("node", ["scripts/buildWeb.js", info.outputPath("site/film/tools")], {
    env: { ...process.env, BASE_PATH: "film/tools/" },
  });
  const server = await serve(info.outputPath("site"));
  const faults = await install(page, server.url, "/film/tools/developer/?volume=1000&a=1&b=2&water=100");
  await expect(page.getByTestId("volume-b")).toHaveText("19.4 ml");
  const { manifest } = await (await page.context().newCDPSession(page)).send("Page.getAppManifest");
  expect([manifest.startUrl, manifest.scope]).toEqual(Array(2).fill(`${server.url}/film/tools/`));

  server.close();
  await tap(page, "Back");
  await expect(page).toHaveURL(`${server.url}/film/tools/`);
  await page.reload();
  await convertSquare(page);
  await expect(page).toHaveURL(`${server.url}/film/tools/conversion`);
  expect(faults).toEqual([]);
});

test("it has what a browser needs to install it, and asks to keep its storage", async ({ page, context, baseURL }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await install(page, baseURL, "/settings");
  const { installabilityErrors } = await (await context.newCDPSession(page)).send("Page.getInstallabilityErrors");
  // Playwright's pages are all private ones.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("Settings passes on the browser's offer to install, until it is installed", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText(/in the browser’s menu/)).toBeVisible();
  await page.evaluate(() => {
    const prompt = () => dispatchEvent(new Event("appinstalled"));
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await tap(page, /^Install Swingback/);
  await expect(page.getByText("Install Swingback")).toBeHidden();
});

test("on an iPhone, Settings says how to install", async ({ page }) => {
  await page.addInitScript(() => (navigator.standalone = false));
  await page.goto("/settings");
  await expect(page.getByText(/^Tap Share, then Add to Home Screen/)).toBeVisible();
});
