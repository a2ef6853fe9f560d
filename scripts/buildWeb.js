// node scripts/buildWeb.js [folder] builds the web app for any static host.
const { execFileSync } = require("node:child_process");
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { generateSW } = require("workbox-build");
const appConfig = require("../app.config");
const PATHS = require("../src/navigation/paths.json");
const { quickenStart } = require("./quickenStart");

const HASHED_NAME = /[-.][\da-f]{32}\./;
// Workbox looks a file up with the request's headers, and so misses it on a host whose answers vary with Accept.
const LOOK_UP_BY_ADDRESS = `addEventListener("fetch", (event) => {
  const { request } = event;
  if (${HASHED_NAME}.test(new URL(request.url).pathname))
    event.respondWith(caches.match(request.url).then((kept) => kept ?? fetch(request)));
});`;

// A static host knows nothing of the app's addresses, so each gets a copy of the page.
function addPages(folder) {
  const { baseUrl } = appConfig({ config: {} }).experiments;
  const page = readFileSync(join(folder, "index.html"), "utf8").replaceAll('"/install/', `"${baseUrl}/install/`);
  for (const path of Object.values(PATHS)) {
    mkdirSync(join(folder, path), { recursive: true });
    writeFileSync(join(folder, path, "index.html"), page);
  }
}

async function addServiceWorker(folder) {
  const worker = join(folder, "sw.js");
  const { warnings } = await generateSW({
    swDest: worker,
    globDirectory: folder,
    globPatterns: ["**/*"],
    // Workbox's own list leaves out assets/node_modules, where the icon font is.
    globIgnores: ["*/index.html", "metadata.json", "sw.js"],
    // Cached under its own address, a script is compiled once, at installation.
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: "index.html",
    // Home then takes that fallback too, which is looked up by its address alone.
    directoryIndex: null,
    // An update waits until every page has closed, so that an open one keeps all of its chunks.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  // A file that is too large to cache is only a warning to Workbox, but it would break the app offline.
  if (warnings.length) throw new Error(warnings.join("\n"));
  writeFileSync(worker, LOOK_UP_BY_ADDRESS + readFileSync(worker));
}

async function buildWeb(folder = "dist") {
  const flags = ["--platform", "web", "--source-maps", "--output-dir", folder];
  // Exports become plain values, and default imports lazy. Phones keep Expo's default: no test runs their bundles.
  const env = { ...process.env, EXPO_UNSTABLE_LIVE_BINDINGS: "false" };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...flags], { stdio: "inherit", env });
  quickenStart(folder);
  addPages(folder);
  await addServiceWorker(folder);
}

if (require.main === module) buildWeb(process.argv[2]);

module.exports = { addPages, addServiceWorker };
